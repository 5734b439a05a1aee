import { createEntry, DEFAULT_ENTRY_TIME, getEntryTime, normalizeNote, type Entry } from '@entities/entry/entry';
import type { IsoDate, WallTime } from '@shared/dates/calendar';
import type { ClockReading } from '@shared/dates/clock';
import { createTimestamp, getTimestampAt, getTimestampDate, getTimestampTime } from '@shared/dates/time-zone';

export interface EntryDraft {
    readonly rating: number | null;
    readonly note: string;
    readonly date: IsoDate;
    readonly time: WallTime;
}

type RatedDraft = EntryDraft & { readonly rating: number };

export function createDraftForEntry(entry: Entry): EntryDraft {
    return { rating: entry.rating, note: entry.note ?? '', date: entry.localDate, time: getEntryTime(entry) };
}

export function createDraftForDate(date: IsoDate, { epochMs, timeZone }: ClockReading): EntryDraft {
    const now = getTimestampAt(epochMs, timeZone);
    return {
        rating: null,
        note: '',
        date,
        time: date === getTimestampDate(now) ? getTimestampTime(now) : DEFAULT_ENTRY_TIME,
    };
}

export function hasSameWallClock(first: EntryDraft, second: EntryDraft): boolean {
    return first.date === second.date && first.time === second.time;
}

export function areDraftsEqual(first: EntryDraft, second: EntryDraft): boolean {
    return first.rating === second.rating && first.note === second.note && hasSameWallClock(first, second);
}

export function isDraftInFuture({ date, time }: EntryDraft, { epochMs, timeZone }: ClockReading): boolean {
    const now = getTimestampAt(epochMs, timeZone);
    return `${date} ${time}` > `${getTimestampDate(now)} ${getTimestampTime(now)}`;
}

export function createCheckInEntry(
    id: string,
    rating: number,
    note: string,
    { epochMs, timeZone }: ClockReading
): Entry {
    const recordedAt = getTimestampAt(epochMs, timeZone);
    return createEntry({ id, rating, note: normalizeNote(note), recordedAt, source: 'manual', createdAt: epochMs });
}

/** `recordedAt` changes only if the draft's date or time differs, so an edit after travel does not move the entry. */
export function applyDraft(entry: Entry, draft: RatedDraft, { epochMs, timeZone }: ClockReading): Entry {
    const isMoved = !hasSameWallClock(createDraftForEntry(entry), draft);
    return {
        ...entry,
        rating: draft.rating,
        note: normalizeNote(draft.note),
        recordedAt: isMoved ? createTimestamp(draft.date, draft.time, timeZone) : entry.recordedAt,
        localDate: draft.date,
        updatedAt: epochMs,
    };
}
