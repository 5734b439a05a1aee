import { memoize } from '../lib/memoize';
import { getDayNumber, MS_PER_DAY, type IsoDate, type WallTime } from './calendar';
import { getMinuteOfDay, getWallTime } from './wall-time';

/** `YYYY-MM-DDTHH:MM:SS±HH:MM`: a wall clock and the UTC offset that applied to it. */
export type ZonedTimestamp = string;

export const MS_PER_MINUTE = 60_000;
// Some Android devices report such an id, and Intl rejects it.
const FIXED_OFFSET_ZONE = /^GMT([+-])(\d\d:\d\d)$/;

const getZoneFormatter = memoize(
    (timeZone: string) =>
        new Intl.DateTimeFormat('en-US', {
            timeZone,
            hour12: false,
            year: 'numeric',
            month: 'numeric',
            day: 'numeric',
            hour: 'numeric',
            minute: 'numeric',
        })
);

// Hermes caches the system zone per process, so offsets come from Intl with an explicit `timeZone`.
function getOffsetMinutes(epochMs: number, timeZone: string): number {
    const fixedOffset = FIXED_OFFSET_ZONE.exec(timeZone);
    if (fixedOffset) return (fixedOffset[1] === '-' ? -1 : 1) * getMinuteOfDay(fixedOffset[2]);

    const [month, day, year, hour, minute] = getZoneFormatter(timeZone).format(epochMs).split(/\D+/).map(Number);
    // Some engines format midnight as hour 24.
    const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wallClockMs / MS_PER_MINUTE - Math.floor(epochMs / MS_PER_MINUTE);
}

function formatOffset(offsetMinutes: number): string {
    return `${offsetMinutes < 0 ? '-' : '+'}${getWallTime(Math.abs(offsetMinutes))}`;
}

const getMidnightOffsetReader = memoize((timeZone: string) =>
    memoize((dayNumber: number) => getOffsetMinutes(dayNumber * MS_PER_DAY, timeZone))
);

/** A wall time that a clock change skipped or repeated takes the offset from before the change. */
function resolveOffsetMinutes(date: IsoDate, time: WallTime, timeZone: string): number {
    const readMidnightOffset = getMidnightOffsetReader(timeZone);
    const dayNumber = getDayNumber(date);
    const earlierOffset = readMidnightOffset(dayNumber - 1);
    const laterOffset = readMidnightOffset(dayNumber + 2);
    if (earlierOffset === laterOffset) return earlierOffset;

    const wallClockMs = Date.parse(`${date}T${time}:00Z`);
    const validOffset = [earlierOffset, laterOffset].find(
        offset => getOffsetMinutes(wallClockMs - offset * MS_PER_MINUTE, timeZone) === offset
    );
    return validOffset ?? earlierOffset;
}

export function getTimestampAt(epochMs: number, timeZone: string): ZonedTimestamp {
    const offsetMinutes = getOffsetMinutes(epochMs, timeZone);
    const wallClock = new Date(epochMs + offsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
    return wallClock + formatOffset(offsetMinutes);
}

/** Keeps `date` and `time` as written, even if that wall time does not exist in `timeZone`. */
export function createTimestamp(date: IsoDate, time: WallTime, timeZone: string): ZonedTimestamp {
    return `${date}T${time}:00${formatOffset(resolveOffsetMinutes(date, time, timeZone))}`;
}

export function getEpochMs(date: IsoDate, time: WallTime, timeZone: string): number {
    return Date.parse(createTimestamp(date, time, timeZone));
}

export function getTimestampDate(timestamp: ZonedTimestamp): IsoDate {
    return timestamp.slice(0, 10);
}

export function getTimestampTime(timestamp: ZonedTimestamp): WallTime {
    return timestamp.slice(11, 16);
}
