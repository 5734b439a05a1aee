import { listReminderTimes } from './reminder-schedule';

function listInstants(now, { time = '20:00', timeZone = 'Europe/Berlin', checkedInDates = [] } = {}) {
    return listReminderTimes(time, checkedInDates, { epochMs: Date.parse(now), timeZone }).map(
        epochMs => `${new Date(epochMs).toISOString().slice(0, 16)}Z`
    );
}

test('the first reminder is today if its time is still ahead', () => {
    expect(listInstants('2026-11-26T19:59+01:00')[0]).toBe('2026-11-26T19:00Z');
});

test('the first reminder is tomorrow once its time has passed', () => {
    expect(listInstants('2026-11-26T20:00+01:00')[0]).toBe('2026-11-27T19:00Z');
});

test('a day that is checked in has no reminder', () => {
    expect(listInstants('2026-11-26T08:00+01:00', { checkedInDates: ['2026-11-26'] })[0]).toBe('2026-11-27T19:00Z');
});

test('a check-in before midnight does not silence a reminder just after midnight', () => {
    expect(listInstants('2026-11-26T23:59+01:00', { time: '00:05', checkedInDates: ['2026-11-26'] })[0]).toBe(
        '2026-11-26T23:05Z'
    );
});

test('the wall time is kept across a clock change', () => {
    expect(listInstants('2026-10-24T08:00+02:00').slice(0, 2)).toEqual(['2026-10-24T18:00Z', '2026-10-25T19:00Z']);
});

test('a skipped wall time fires once, after the clock change', () => {
    expect(listInstants('2026-03-28T08:00+01:00', { time: '02:30' }).slice(0, 2)).toEqual([
        '2026-03-29T01:30Z',
        '2026-03-30T00:30Z',
    ]);
});

test('the wall time follows a new time zone', () => {
    expect(listInstants('2026-11-26T08:00+01:00', { timeZone: 'America/Los_Angeles' })[0]).toBe('2026-11-27T04:00Z');
});

test('the schedule covers 60 days, within the iOS limit of 64', () => {
    expect(listInstants('2026-11-26T08:00+01:00')).toHaveLength(60);
});
