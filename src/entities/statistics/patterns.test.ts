import { alea } from 'seedrandom';
import { buildEntry } from '@test/factories';
import { addDays } from '@shared/dates/calendar';
import { listIntegers } from '@shared/lib/collections';
import { createLog, getLogRange } from '../entry/log';
import { getDaySummaries } from './day-summary';
import { computePatterns } from './patterns';

const MONDAY = '2026-01-05';

function computeForEntries(entries) {
    const log = createLog(entries);
    return computePatterns(getDaySummaries(log, getLogRange(log)));
}

function buildDays(dayCount, buildDayEntries) {
    return listIntegers(dayCount).flatMap(index => buildDayEntries(addDays(MONDAY, index), index));
}

test.each([
    ['00:00', 'night'],
    ['04:59', 'night'],
    ['05:00', 'morning'],
    ['11:59', 'morning'],
    ['12:00', 'afternoon'],
    ['17:00', 'evening'],
    ['23:59', 'evening'],
])('%s is in the %s', (time, expectedBand) => {
    const { groups } = computeForEntries([buildEntry(`${MONDAY} ${time}`, 5)]).timeBands;
    expect(groups.find(group => group.entryCount === 1).key).toBe(expectedBand);
});

test.each([
    [0, null, false],
    [2, 6, true],
    [3, 6, false],
])('a group of %d entries has average %s and hasFewEntries %s', (entryCount, average, hasFewEntries) => {
    const entries = [buildEntry('2026-01-06', 1), ...listIntegers(entryCount).map(() => buildEntry(MONDAY, 6))];
    expect(computeForEntries(entries).weekdays.groups[0]).toEqual({
        key: 'monday',
        entryCount,
        average,
        hasFewEntries,
    });
});

test('low Mondays are reported without making another weekday look better', () => {
    const entries = buildDays(364, (date, index) => buildEntry(date, index % 7 === 0 ? 2 : 6 + (index % 3)));
    expect(computeForEntries(entries).weekdays).toMatchObject({ worse: 'monday', better: null });
});

test('a single week is too little to compare weekdays', () => {
    expect(computeForEntries(buildDays(7, date => buildEntry(date, 5))).weekdays.isComparable).toBe(false);
});

test('a high and a low weekday are both reported', () => {
    const entries = buildDays(70, (date, index) => buildEntry(date, [2, 5, 5, 5, 5, 5, 8][index % 7] + (index % 2)));
    expect(computeForEntries(entries).weekdays).toMatchObject({ worse: 'monday', better: 'sunday' });
});

test('many entries on one bad day are no weekday pattern', () => {
    const entries = buildDays(28, (date, index) =>
        index === 0 ? listIntegers(30).map(() => buildEntry(date, 2)) : buildEntry(date, 5 + (index % 3))
    );
    expect(computeForEntries(entries).weekdays.worse).toBeNull();
});

describe('imported entries at 12:00', () => {
    const patterns = computeForEntries(
        buildDays(30, date => [
            buildEntry(`${date} 12:00`, 10, { source: 'import' }),
            buildEntry(`${date} 08:00`, 5),
            buildEntry(`${date} 20:00`, 5),
        ])
    );

    test('count in the afternoon group', () => {
        expect(patterns.timeBands.groups[2]).toMatchObject({ entryCount: 30, average: 10 });
    });

    test('are counted for the footnote', () => {
        expect(patterns.untimedEntryCount).toBe(30);
    });

    test('do not produce a sentence', () => {
        expect(patterns.timeBands).toMatchObject({ better: null, worse: null });
    });
});

test.each([
    ['weekdays', 30],
    ['weekdays', 90],
    ['timeBands', 30],
    ['timeBands', 90],
])('random ratings give a %s sentence about once in 20 logs of %d days', (kind, dayCount) => {
    const nextRandom = alea(`${kind}-${dayCount}`);
    const pickItem = items => items[Math.floor(nextRandom() * items.length)];
    const buildRandomEntry = date =>
        buildEntry(`${date} ${pickItem(['03:00', '08:00', '14:00', '20:00'])}`, pickItem(listIntegers(10, 1)));

    const patterns = listIntegers(1000).map(
        () =>
            computeForEntries(
                buildDays(dayCount, date => listIntegers(pickItem([1, 1, 2, 3])).map(() => buildRandomEntry(date)))
            )[kind]
    );

    expect(patterns.filter(({ better, worse }) => better || worse).length).toBeLessThanOrEqual(65);
});
