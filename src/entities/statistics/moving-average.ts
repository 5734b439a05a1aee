import { countDays, getDayNumber, type DateRange } from '@shared/dates/calendar';
import { listIntegers } from '@shared/lib/collections';
import { averageDays, type DaySummary } from './day-summary';

export const MOVING_AVERAGE_DAYS = 7;

/** One value per date of `range`, null where the window has no logged day. `days` is sorted and may start earlier. */
export function computeMovingAverages(days: readonly DaySummary[], range: DateRange): (number | null)[] {
    let startIndex = 0;
    let endIndex = 0;
    return listIntegers(countDays(range), getDayNumber(range.start)).map(dayNumber => {
        while (endIndex < days.length && days[endIndex].dayNumber <= dayNumber) endIndex++;
        while (startIndex < endIndex && days[startIndex].dayNumber <= dayNumber - MOVING_AVERAGE_DAYS) startIndex++;
        return averageDays(days.slice(startIndex, endIndex));
    });
}
