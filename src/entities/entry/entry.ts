import type { IsoDate, WallTime } from '@shared/dates/calendar';
import { getTimestampDate, getTimestampTime, type ZonedTimestamp } from '@shared/dates/time-zone';
import { listIntegers } from '@shared/lib/collections';
import { countCodePoints } from '@shared/lib/text';

export const MIN_RATING = 1;
export const MAX_RATING = 10;
export const RATINGS: readonly number[] = listIntegers(MAX_RATING, MIN_RATING);
export const MAX_NOTE_LENGTH = 500;
/** The time of an entry whose time is unknown. */
export const DEFAULT_ENTRY_TIME: WallTime = '12:00';

export interface Entry {
    readonly id: string;
    readonly rating: number;
    readonly note: string | null;
    readonly recordedAt: ZonedTimestamp;
    readonly localDate: IsoDate;
    readonly source: 'manual' | 'import';
    /** Epoch milliseconds. */
    readonly createdAt: number;
    /** Epoch milliseconds. */
    readonly updatedAt: number;
}

/** Locates an entry without a scan of the whole log. */
export type EntryReference = Pick<Entry, 'id' | 'localDate'>;

export function createEntry(fields: Omit<Entry, 'localDate' | 'updatedAt'>): Entry {
    const { id, rating, note, recordedAt, source, createdAt } = fields;
    const localDate = getTimestampDate(recordedAt);
    return { id, rating, note, recordedAt, localDate, source, createdAt, updatedAt: createdAt };
}

export function getEntryTime(entry: Entry): WallTime {
    return getTimestampTime(entry.recordedAt);
}

export function normalizeNote(text: string): string | null {
    return text.replace(/\r\n?/g, '\n').trim() || null;
}

export function isNoteTooLong(note: string): boolean {
    return note.length > MAX_NOTE_LENGTH && countCodePoints(note) > MAX_NOTE_LENGTH;
}
