import {
    getIsoMonth,
    getMonthRange,
    intersectRanges,
    listMonths,
    type DateRange,
    type IsoMonth,
} from '@shared/dates/calendar';
import { groupItems } from '@shared/lib/collections';
import { averageDays, type DaySummary } from './day-summary';

export interface MonthSummary {
    readonly month: IsoMonth;
    /** The part of the month that lies inside the summarized range. */
    readonly range: DateRange;
    readonly days: readonly DaySummary[];
    readonly average: number | null;
}

/** One summary for every month of `range`, including months without entries. */
export function summarizeMonths(days: readonly DaySummary[], range: DateRange): MonthSummary[] {
    const daysByMonth = groupItems(days, day => getIsoMonth(day.date));
    return listMonths(range).map(month => {
        const monthDays = daysByMonth.get(month) ?? [];
        return {
            month,
            range: intersectRanges(getMonthRange(month), range),
            days: monthDays,
            average: averageDays(monthDays),
        };
    });
}
