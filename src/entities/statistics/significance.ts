import { sumValues } from '@shared/lib/collections';

export interface SampleGroup<Key> {
    readonly key: Key;
    /** The displayed value. Only the highest and the lowest group can be reported. */
    readonly average: number;
    /** One value per day, because entries of the same day are not independent. */
    readonly samples: readonly number[];
}

export interface Outliers<Key> {
    /** False if fewer than two groups have enough samples. */
    readonly isComparable: boolean;
    readonly better: Key | null;
    readonly worse: Key | null;
}

interface GroupMoments<Key> {
    readonly key: Key;
    readonly average: number;
    readonly count: number;
    readonly sum: number;
    readonly squaredError: number;
}

const MIN_SAMPLE_COUNT = 3;
const MIN_RATING_DIFFERENCE = 0.3;
// The variance of rounding to an integer. Keeps identical ratings from producing an infinite statistic.
const MIN_VARIANCE = 1 / 12;
// Normal quantiles for a 5% error rate, Bonferroni-corrected, by group count. Two groups are a single comparison.
const CRITICAL_Z: Readonly<Record<number, number>> = { 2: 1.645, 3: 2.128, 4: 2.241, 5: 2.326, 6: 2.394, 7: 2.45 };

function computeMoments<Key>({ key, average, samples }: SampleGroup<Key>): GroupMoments<Key> {
    const sum = sumValues(samples, sample => sample);
    const mean = sum / samples.length;
    return {
        key,
        average,
        count: samples.length,
        sum,
        squaredError: sumValues(samples, sample => (sample - mean) ** 2),
    };
}

/** Paulson's normal approximation of the F(1, `degreesOfFreedom`) distribution. */
function convertToZScore(fStatistic: number, degreesOfFreedom: number): number {
    const numeratorTerm = 2 / 9;
    const denominatorTerm = 2 / (9 * degreesOfFreedom);
    const cubeRoot = Math.cbrt(fStatistic);
    return (
        ((1 - denominatorTerm) * cubeRoot - (1 - numeratorTerm)) /
        Math.sqrt(denominatorTerm * cubeRoot ** 2 + numeratorTerm)
    );
}

/** Compares `candidate` with `others` in the direction `sign`. A positive result is significant. */
function computeSignificanceMargin<Key>(
    candidate: GroupMoments<Key>,
    others: readonly GroupMoments<Key>[],
    sign: 1 | -1
): number {
    const otherCount = sumValues(others, group => group.count);
    const difference = candidate.sum / candidate.count - sumValues(others, group => group.sum) / otherCount;
    if (sign * difference < MIN_RATING_DIFFERENCE) return -Infinity;

    const groups = [candidate, ...others];
    const degreesOfFreedom = candidate.count + otherCount - groups.length;
    const variance = Math.max(MIN_VARIANCE, sumValues(groups, group => group.squaredError) / degreesOfFreedom);
    const fStatistic = difference ** 2 / (variance * (1 / candidate.count + 1 / otherCount));
    return convertToZScore(fStatistic, degreesOfFreedom) - CRITICAL_Z[groups.length];
}

/** Reports the highest and the lowest group if each differs from the others by more than chance. */
export function findOutliers<Key>(sampleGroups: readonly SampleGroup<Key>[]): Outliers<Key> {
    const groups = sampleGroups
        .filter(group => group.samples.length >= MIN_SAMPLE_COUNT)
        .map(computeMoments)
        .sort((first, second) => first.average - second.average);
    if (groups.length < 2) return { isComparable: false, better: null, worse: null };

    const lowest = groups[0];
    const highest = groups[groups.length - 1];
    const middleGroups = groups.slice(1, -1);
    let lowMargin = computeSignificanceMargin(lowest, [...middleGroups, highest], -1);
    let highMargin = computeSignificanceMargin(highest, [lowest, ...middleGroups], 1);

    // One outlier shifts the mean of the others, so the weaker candidate is retested without the stronger one.
    if (middleGroups.length > 0 && lowMargin > 0 && highMargin > 0) {
        if (lowMargin > highMargin) highMargin = computeSignificanceMargin(highest, middleGroups, 1);
        else lowMargin = computeSignificanceMargin(lowest, middleGroups, -1);
    }
    return {
        isComparable: true,
        better: highMargin > 0 ? highest.key : null,
        worse: lowMargin > 0 ? lowest.key : null,
    };
}
