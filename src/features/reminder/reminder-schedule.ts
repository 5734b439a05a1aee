import { addDays, type IsoDate, type WallTime } from '@shared/dates/calendar';
import type { ClockReading } from '@shared/dates/clock';
import { getEpochMs, getTimestampAt, getTimestampDate } from '@shared/dates/time-zone';
import { listIntegers } from '@shared/lib/collections';

// iOS keeps at most 64 pending notifications.
const SCHEDULED_DAY_COUNT = 60;

/** Epoch milliseconds of one notification per day, because a repeating trigger cannot skip a checked-in day. */
export function listReminderTimes(
    time: WallTime,
    checkedInDates: readonly IsoDate[],
    { epochMs, timeZone }: ClockReading
): number[] {
    const today = getTimestampDate(getTimestampAt(epochMs, timeZone));
    return listIntegers(SCHEDULED_DAY_COUNT)
        .map(dayOffset => addDays(today, dayOffset))
        .filter(date => !checkedInDates.includes(date))
        .map(date => getEpochMs(date, time, timeZone))
        .filter(reminderMs => reminderMs > epochMs);
}
