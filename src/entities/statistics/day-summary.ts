import { getDayNumber, isInRange, type DateRange, type IsoDate } from '@shared/dates/calendar';
import { groupItems, sumValues } from '@shared/lib/collections';
import { memoizeByReference } from '@shared/lib/memoize';
import { computeMean, roundQuotient } from '@shared/lib/rounding';
import { MAX_RATING, MIN_RATING, type Entry } from '../entry/entry';
import { getMonthEntries, listLoggedMonthsInRange, type Log } from '../entry/log';

/** Exists only for days with at least one entry. */
export interface DaySummary {
    readonly date: IsoDate;
    readonly dayNumber: number;
    /** Rounded to one decimal, as displayed. */
    readonly average: number;
    readonly ratingSum: number;
    readonly minimum: number;
    readonly maximum: number;
    /** Oldest first. */
    readonly entries: readonly Entry[];
}

function summarizeDay(date: IsoDate, entries: readonly Entry[]): DaySummary {
    let ratingSum = 0;
    let minimum = MAX_RATING;
    let maximum = MIN_RATING;
    entries.forEach(({ rating }) => {
        ratingSum += rating;
        if (rating < minimum) minimum = rating;
        if (rating > maximum) maximum = rating;
    });
    const average = computeMean(ratingSum, entries.length);
    return { date, dayNumber: getDayNumber(date), average, ratingSum, minimum, maximum, entries };
}

const summarizeMonthEntries = memoizeByReference((monthEntries: readonly Entry[]) =>
    [...groupItems(monthEntries, entry => entry.localDate)].map(([date, entries]) => summarizeDay(date, entries))
);

/** Oldest first. */
export function getDaySummaries(log: Log, range: DateRange): DaySummary[] {
    return listLoggedMonthsInRange(log, range)
        .flatMap(month => summarizeMonthEntries(getMonthEntries(log, month)))
        .filter(day => isInRange(day.date, range));
}

export function findDaySummary(log: Log, date: IsoDate): DaySummary | undefined {
    return getDaySummaries(log, { start: date, end: date })[0];
}

export function indexDaysByDate(days: readonly DaySummary[]): ReadonlyMap<IsoDate, DaySummary> {
    return new Map(days.map(day => [day.date, day]));
}

/** The displayed average as an integer, so that sums of averages are exact. */
export function getAverageTenths(day: DaySummary): number {
    return Math.round(day.average * 10);
}

/** The mean of the displayed daily averages, or null if `days` is empty. */
export function averageDays(days: readonly DaySummary[]): number | null {
    return days.length === 0 ? null : roundQuotient(sumValues(days, getAverageTenths), days.length) / 10;
}
