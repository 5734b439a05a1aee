import { addDays, countDays, getPreviousRange, type DateRange, type IsoDate } from '@shared/dates/calendar';
import { sumValues } from '@shared/lib/collections';
import { computePercent } from '@shared/lib/rounding';
import type { Log } from '../entry/log';
import { averageDays, getDaySummaries, type DaySummary } from './day-summary';
import { computeMovingAverages, MOVING_AVERAGE_DAYS } from './moving-average';
import { getRatingLevel, type RatingLevel } from './rating-level';
import { computeTrend, type Trend } from './trend';

/** A single rating and the latest date on which it occurred. */
interface Extreme {
    readonly rating: number;
    readonly date: IsoDate;
}

interface Extremes {
    readonly minimum: Extreme;
    readonly maximum: Extreme;
}

export interface PeriodStatistics extends Extremes {
    readonly range: DateRange;
    readonly calendarDayCount: number;
    readonly days: readonly DaySummary[];
    readonly entryCount: number;
    readonly coveragePercent: number;
    readonly average: number;
    readonly previousAverage: number | null;
    readonly trend: Trend | null;
    readonly dayCountsByLevel: Readonly<Record<RatingLevel, number>>;
    /** One value per date of `range`. */
    readonly movingAverages: readonly (number | null)[];
}

interface StatisticsOptions {
    /** If false, no value depends on a day before `range.start`. */
    readonly includeEarlierDays: boolean;
}

const MIN_COMPARISON_DAY_COUNT = 2;

/** `days` must be sorted and not empty. */
export function findExtremes(days: readonly DaySummary[]): Extremes {
    const lowestDay = days.reduce((lowest, day) => (day.minimum <= lowest.minimum ? day : lowest));
    const highestDay = days.reduce((highest, day) => (day.maximum >= highest.maximum ? day : highest));
    return {
        minimum: { rating: lowestDay.minimum, date: lowestDay.date },
        maximum: { rating: highestDay.maximum, date: highestDay.date },
    };
}

function countDaysByLevel(days: readonly DaySummary[]): Record<RatingLevel, number> {
    const dayCounts = { low: 0, middle: 0, high: 0 };
    for (const day of days) dayCounts[getRatingLevel(day.average)]++;
    return dayCounts;
}

/** Null if `range` has no entries. */
export function computeStatistics(
    log: Log,
    range: DateRange,
    { includeEarlierDays }: StatisticsOptions = { includeEarlierDays: true }
): PeriodStatistics | null {
    const days = getDaySummaries(log, range);
    const average = averageDays(days);
    if (average === null) return null;

    const windowRange = { start: addDays(range.start, 1 - MOVING_AVERAGE_DAYS), end: range.end };
    const previousDays = includeEarlierDays ? getDaySummaries(log, getPreviousRange(range)) : [];
    const calendarDayCount = countDays(range);
    return {
        range,
        calendarDayCount,
        days,
        entryCount: sumValues(days, day => day.entries.length),
        coveragePercent: computePercent(days.length, calendarDayCount),
        average,
        previousAverage: previousDays.length >= MIN_COMPARISON_DAY_COUNT ? averageDays(previousDays) : null,
        ...findExtremes(days),
        trend: computeTrend(days),
        dayCountsByLevel: countDaysByLevel(days),
        movingAverages: computeMovingAverages(includeEarlierDays ? getDaySummaries(log, windowRange) : days, range),
    };
}
