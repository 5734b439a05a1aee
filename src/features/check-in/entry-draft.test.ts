import { buildEntry, CLOCK } from '@test/factories';
import {
    applyDraft,
    createCheckInEntry,
    createDraftForDate,
    createDraftForEntry,
    isDraftInFuture,
} from './entry-draft';

const AUCKLAND_CLOCK = { ...CLOCK, timeZone: 'Pacific/Auckland' };
const entry = buildEntry('2026-11-20', 4, { recordedAt: '2026-11-20T23:30:42+01:00' });

test('a check-in takes its date from the current time zone', () => {
    expect(createCheckInEntry('id', 7, '', AUCKLAND_CLOCK)).toMatchObject({
        localDate: '2026-11-27',
        recordedAt: '2026-11-27T07:30:00+13:00',
    });
});

test.each([
    [' a\r\nb ', 'a\nb'],
    [' \n', null],
])('the note %j is stored as %j', (note, expected) => {
    expect(createCheckInEntry('id', 7, note, CLOCK).note).toBe(expected);
});

test('editing the rating in another time zone does not move the entry', () => {
    const next = applyDraft(entry, { ...createDraftForEntry(entry), rating: 9 }, AUCKLAND_CLOCK);
    expect(next).toEqual({ ...entry, rating: 9, updatedAt: CLOCK.epochMs });
});

test('editing the date takes the offset of the new date', () => {
    const next = applyDraft(entry, { ...createDraftForEntry(entry), date: '2026-07-01' }, CLOCK);
    expect(next).toMatchObject({ localDate: '2026-07-01', recordedAt: '2026-07-01T23:30:00+02:00' });
});

test.each([
    ['2026-11-25', '12:00'],
    ['2026-11-26', '19:30'],
])('a new entry for %s starts at %s', (date, expectedTime) => {
    expect(createDraftForDate(date, CLOCK).time).toBe(expectedTime);
});

test.each([
    ['2026-11-26', '19:30', false],
    ['2026-11-26', '19:31', true],
    ['2026-11-27', '00:00', true],
])('isDraftInFuture for %s %s is %s', (date, time, expected) => {
    expect(isDraftInFuture({ date, time }, CLOCK)).toBe(expected);
});
