import { getTrailingRange, type DateRange, type IsoDate } from '@shared/dates/calendar';

export const PRESET_DAY_COUNTS = { week: 7, month: 30, quarter: 90, year: 365 } as const;

export type PeriodPreset = keyof typeof PRESET_DAY_COUNTS;
export const PERIOD_PRESETS = Object.keys(PRESET_DAY_COUNTS) as PeriodPreset[];

/** A preset ends today and moves with it. A custom range is fixed. */
export type Period = PeriodPreset | DateRange;

export function resolvePeriod(period: Period, today: IsoDate): DateRange {
    return typeof period === 'string' ? getTrailingRange(today, PRESET_DAY_COUNTS[period]) : period;
}
