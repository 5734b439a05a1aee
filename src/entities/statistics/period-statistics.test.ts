import { buildDailyLog, TODAY } from '@test/factories';
import { importCsv } from '@test/import-helpers';
import { readFixture, readJsonFixture } from '@test/read-fixture';
import { addDays } from '@shared/dates/calendar';
import { listIntegers } from '@shared/lib/collections';
import { computePatterns } from './patterns';
import { resolvePeriod } from './period';
import { computeStatistics } from './period-statistics';

const START = '2026-01-01';

function computeForDays(days, { firstIndex = 0, includeEarlierDays = true } = {}) {
    const range = { start: addDays(START, firstIndex), end: addDays(START, days.length - 1) };
    return computeStatistics(buildDailyLog(START, days), range, { includeEarlierDays });
}

function createGap(dayCount) {
    return new Array(dayCount).fill(null);
}

test.each([
    ['week', '7 days'],
    ['month', '30 days'],
    ['quarter', '90 days'],
    ['year', '365 days'],
])('the reference log gives the expected figures for a %s', (preset, name) => {
    const expected = readJsonFixture('log.expected.json')[name];
    const statistics = computeStatistics(importCsv(readFixture('log.csv')), resolvePeriod(preset, TODAY));
    const { weekdays, timeBands } = computePatterns(statistics.days);
    const describeGroup = group => ({ entries: group.entryCount, average: group.average });

    expect({
        ...statistics.range,
        entries: statistics.entryCount,
        daysLogged: statistics.days.length,
        coveragePercent: statistics.coveragePercent,
        average: statistics.average,
        minimum: statistics.minimum.rating,
        maximum: statistics.maximum.rating,
        slopePerWeek: statistics.trend.slopePerWeek,
        fittedChange: statistics.trend.fittedChange,
        trend: statistics.trend.direction,
        averageBefore: statistics.previousAverage,
        lowMiddleHighDays: Object.values(statistics.dayCountsByLevel),
        movingAverageAtStartAndEnd: [statistics.movingAverages[0], statistics.movingAverages.at(-1)],
        mondayToSunday: weekdays.groups.map(describeGroup),
        timeBands: Object.fromEntries(timeBands.groups.map(group => [group.key, describeGroup(group)])),
    }).toEqual({
        ...expected,
        slopePerWeek: Number(expected.slopePerWeek.toLocaleString('en', { maximumFractionDigits: 2 })),
        fittedChange: Number(expected.fittedChange.toLocaleString('en', { maximumFractionDigits: 1 })),
    });
});

test('a period without entries has no statistics', () => {
    expect(computeForDays([5, null, null], { firstIndex: 1 })).toBeNull();
});

test('each logged day counts once in the average', () => {
    expect(computeForDays([[10, 10, 10], null, 2]).average).toBe(6);
});

test('the minimum is a single rating with its latest date', () => {
    expect(computeForDays([[1, 9], 4, [1, 10], 5]).minimum).toEqual({ rating: 1, date: '2026-01-03' });
});

test('a daily average is rounded half up before it is assigned a level', () => {
    expect(computeForDays([[3, 4], [6, 7], 3]).dayCountsByLevel).toEqual({ low: 1, middle: 1, high: 1 });
});

test('the moving average has a gap after seven days without entries', () => {
    expect(computeForDays([4, ...createGap(7), 8]).movingAverages).toEqual([4, 4, 4, 4, 4, 4, 4, null, 8]);
});

test('the period before needs two logged days', () => {
    expect(computeForDays([null, 2, 8, 8], { firstIndex: 2 }).previousAverage).toBeNull();
});

test.each([
    [true, { previousAverage: 2, movingAverages: [4, 5] }],
    [false, { previousAverage: null, movingAverages: [8, 8] }],
])('includeEarlierDays=%s controls all use of earlier days', (includeEarlierDays, expected) => {
    expect(computeForDays([2, 2, 8, 8], { firstIndex: 2, includeEarlierDays })).toMatchObject(expected);
});

describe('trend', () => {
    test.each([
        [5, 6, 35, 'stable'],
        [6, 5, 35, 'stable'],
        [5, 6, 34, 'improving'],
        [6, 5, 34, 'declining'],
        [1, 10, 314, 'improving'],
    ])('from %d to %d in %d days is %s', (first, last, daySpan, expected) => {
        expect(computeForDays([first, ...createGap(daySpan - 1), last]).trend.direction).toBe(expected);
    });

    test('a climb from 1 to 10 over a year is a slow change', () => {
        expect(computeForDays([1, ...createGap(363), 10]).trend).toMatchObject({
            direction: 'stable',
            slopePerWeek: 0.17,
            fittedChange: 9,
            isSlowChange: true,
        });
    });

    test.each([
        [13, true],
        [14, false],
    ])('with %d logged days hasFewDays is %s', (dayCount, expected) => {
        expect(computeForDays(listIntegers(dayCount).map(() => 5)).trend.hasFewDays).toBe(expected);
    });

    test('one logged day has no trend', () => {
        expect(computeForDays([[2, 9]]).trend).toBeNull();
    });
});
