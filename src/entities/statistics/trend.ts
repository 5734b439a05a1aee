import { roundQuotient } from '@shared/lib/rounding';
import { getAverageTenths, type DaySummary } from './day-summary';

type TrendDirection = 'improving' | 'stable' | 'declining';

export interface Trend {
    readonly direction: TrendDirection;
    /** Rating points per week, rounded to two decimals. */
    readonly slopePerWeek: number;
    /** The fitted line's change from the first to the last logged day, rounded to one decimal. */
    readonly fittedChange: number;
    /** True if `direction` is stable although the fitted change is a point or more. */
    readonly isSlowChange: boolean;
    readonly hasFewDays: boolean;
}

const STABLE_TENTHS_PER_WEEK = 2;
/** In rating points per week. */
export const STABLE_SLOPE_LIMIT = STABLE_TENTHS_PER_WEEK / 10;
const MIN_RELIABLE_DAY_COUNT = 14;

function classifySlope(weeklyTenthsNumerator: number, denominator: number): TrendDirection {
    if (Math.abs(weeklyTenthsNumerator) <= STABLE_TENTHS_PER_WEEK * denominator) return 'stable';
    return weeklyTenthsNumerator > 0 ? 'improving' : 'declining';
}

/** The least-squares line through the daily averages, or null for fewer than two days. */
export function computeTrend(days: readonly DaySummary[]): Trend | null {
    if (days.length < 2) return null;
    let sumX = 0;
    let sumY = 0;
    let sumXX = 0;
    let sumXY = 0;
    for (const day of days) {
        const x = day.dayNumber - days[0].dayNumber;
        const y = getAverageTenths(day);
        sumX += x;
        sumY += y;
        sumXX += x * x;
        sumXY += x * y;
    }
    // The slope, in tenths per day, stays a fraction of integers so that exactly ±0.2 per week is stable.
    const numerator = days.length * sumXY - sumX * sumY;
    const denominator = days.length * sumXX - sumX * sumX;
    const daySpan = days[days.length - 1].dayNumber - days[0].dayNumber;
    const direction = classifySlope(7 * numerator, denominator);
    const fittedChange = roundQuotient(daySpan * numerator, denominator) / 10;
    return {
        direction,
        slopePerWeek: roundQuotient(70 * numerator, denominator) / 100,
        fittedChange,
        isSlowChange: direction === 'stable' && Math.abs(fittedChange) >= 1,
        hasFewDays: days.length < MIN_RELIABLE_DAY_COUNT,
    };
}
