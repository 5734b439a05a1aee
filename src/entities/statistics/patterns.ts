import { getWeekdayIndex, type WallTime } from '@shared/dates/calendar';
import { getMinuteOfDay } from '@shared/dates/wall-time';
import { memoize } from '@shared/lib/memoize';
import { computeMean } from '@shared/lib/rounding';
import { DEFAULT_ENTRY_TIME, getEntryTime } from '../entry/entry';
import type { DaySummary } from './day-summary';
import { findOutliers, type Outliers } from './significance';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;
export const TIME_BANDS = ['night', 'morning', 'afternoon', 'evening'] as const;
/** Time band `i` covers the hours from index `i` inclusive to index `i + 1` exclusive. */
export const TIME_BAND_HOURS = [0, 5, 12, 17, 24] as const;
export const MIN_PATTERN_ENTRY_COUNT = 3;

export interface PatternGroup<Key = string> {
    readonly key: Key;
    readonly entryCount: number;
    readonly average: number | null;
    readonly hasFewEntries: boolean;
}

interface Pattern<Key> extends Outliers<Key> {
    readonly groups: readonly PatternGroup<Key>[];
}

export interface Patterns {
    readonly weekdays: Pattern<(typeof WEEKDAYS)[number]>;
    readonly timeBands: Pattern<(typeof TIME_BANDS)[number]>;
    /** Imported entries at DEFAULT_ENTRY_TIME. They count in the groups but not in the time band outliers. */
    readonly untimedEntryCount: number;
}

interface RatingTotal {
    sum: number;
    count: number;
}

interface GroupAccumulator extends RatingTotal {
    readonly dailyMeans: number[];
}

function createAccumulator(): GroupAccumulator {
    return { sum: 0, count: 0, dailyMeans: [] };
}

const getTimeBandIndex = memoize((time: WallTime) =>
    TIME_BAND_HOURS.findLastIndex(hour => hour * 60 <= getMinuteOfDay(time))
);

function buildPattern<Key>(keys: readonly Key[], accumulators: readonly GroupAccumulator[]): Pattern<Key> {
    const groups = accumulators.map(({ sum, count }, index) => ({
        key: keys[index],
        entryCount: count,
        average: count > 0 ? computeMean(sum, count) : null,
        hasFewEntries: count > 0 && count < MIN_PATTERN_ENTRY_COUNT,
    }));
    const sampleGroups = groups.flatMap(({ key, average }, index) =>
        average === null ? [] : [{ key, average, samples: accumulators[index].dailyMeans }]
    );
    return { groups, ...findOutliers(sampleGroups) };
}

export function computePatterns(days: readonly DaySummary[]): Patterns {
    const weekdays = WEEKDAYS.map(createAccumulator);
    const timeBands = TIME_BANDS.map(createAccumulator);
    let untimedEntryCount = 0;

    for (const day of days) {
        const weekday = weekdays[getWeekdayIndex(day.date)];
        weekday.sum += day.ratingSum;
        weekday.count += day.entries.length;
        weekday.dailyMeans.push(day.average);

        const timedTotals = TIME_BANDS.map((): RatingTotal => ({ sum: 0, count: 0 }));
        for (const entry of day.entries) {
            const time = getEntryTime(entry);
            const bandIndex = getTimeBandIndex(time);
            timeBands[bandIndex].sum += entry.rating;
            timeBands[bandIndex].count++;
            if (entry.source === 'import' && time === DEFAULT_ENTRY_TIME) {
                untimedEntryCount++;
            } else {
                timedTotals[bandIndex].sum += entry.rating;
                timedTotals[bandIndex].count++;
            }
        }
        timedTotals.forEach(({ sum, count }, bandIndex) => {
            if (count > 0) timeBands[bandIndex].dailyMeans.push(sum / count);
        });
    }

    return {
        weekdays: buildPattern(WEEKDAYS, weekdays),
        timeBands: buildPattern(TIME_BANDS, timeBands),
        untimedEntryCount,
    };
}
