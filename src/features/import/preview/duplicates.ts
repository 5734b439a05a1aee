import { getEntryTime, type Entry } from '@entities/entry/entry';
import { getMonthEntries, type Log } from '@entities/entry/log';
import { getIsoMonth, type IsoDate, type IsoMonth, type WallTime } from '@shared/dates/calendar';
import { groupItems } from '@shared/lib/collections';
import { visitItems, type IncrementalTask } from '@shared/lib/incremental-task';
import { memoize } from '@shared/lib/memoize';
import { compareStrings } from '@shared/lib/text';
import type { ImportRow } from './import-row';

export interface Duplicate {
    readonly row: ImportRow;
    readonly entry: Entry;
}

/** The rows and stored entries of one date that can still be matched. */
interface Unmatched {
    readonly rows: readonly ImportRow[];
    /** Oldest first. */
    readonly entries: readonly Entry[];
}

type Content = Pick<Entry, 'rating' | 'note'>;

function getSlotKey(time: WallTime, { rating }: Content): string {
    return `${time} ${rating}`;
}

function getExactKey(time: WallTime, content: Content): string {
    return `${getSlotKey(time, content)} ${content.note ?? ''}`;
}

function compareByTime(first: ImportRow, second: ImportRow): number {
    return compareStrings(first.time, second.time);
}

/**
 * A merge by time, which builds no keys: a row is matched if it equals the next entry.
 * Returns only the entries of the minutes where a row differs.
 */
function matchInOrder({ rows, entries }: Unmatched, duplicates: Duplicate[]): Unmatched {
    const entryTimes = entries.map(getEntryTime);
    const unmatchedRows: ImportRow[] = [];
    const unmatchedEntries: Entry[] = [];
    let entryIndex = 0;
    [...rows].sort(compareByTime).forEach(row => {
        while (entryIndex < entries.length && entryTimes[entryIndex] < row.time) entryIndex++;
        const entry = entries[entryIndex];
        if (entryTimes[entryIndex] === row.time && entry.rating === row.rating && entry.note === row.note) {
            duplicates.push({ row, entry });
            entryIndex++;
        } else {
            unmatchedRows.push(row);
            while (entryTimes[entryIndex] === row.time) unmatchedEntries.push(entries[entryIndex++]);
        }
    });
    return { rows: unmatchedRows, entries: unmatchedEntries };
}

function matchByKey({ rows, entries }: Unmatched, getKey: typeof getSlotKey, duplicates: Duplicate[]): Unmatched {
    // Reversed, so that pop() returns the oldest entry of a key.
    const entriesByKey = groupItems([...entries].reverse(), entry => getKey(getEntryTime(entry), entry));
    const unmatchedRows: ImportRow[] = [];
    const unmatchedEntries = new Set(entries);
    rows.forEach(row => {
        const entry = entriesByKey.get(getKey(row.time, row))?.pop();
        if (entry) {
            duplicates.push({ row, entry });
            unmatchedEntries.delete(entry);
        } else {
            unmatchedRows.push(row);
        }
    });
    return { rows: unmatchedRows, entries: [...unmatchedEntries] };
}

/** Matches rows one to one against stored entries of the same date, time and rating, equal notes first. */
export function* separateDuplicates(
    rowsByDate: ReadonlyMap<IsoDate, readonly ImportRow[]>,
    log: Log
): IncrementalTask<{ newRows: ImportRow[]; duplicates: Duplicate[] }> {
    const newRows: ImportRow[] = [];
    const duplicates: Duplicate[] = [];
    const getEntriesByDate = memoize((month: IsoMonth) =>
        groupItems(getMonthEntries(log, month), entry => entry.localDate)
    );
    yield* visitItems([...rowsByDate], ([date, rows]) => {
        let unmatched: Unmatched = { rows, entries: getEntriesByDate(getIsoMonth(date)).get(date) ?? [] };
        if (unmatched.entries.length > 0) unmatched = matchInOrder(unmatched, duplicates);
        if (unmatched.entries.length > 0) unmatched = matchByKey(unmatched, getExactKey, duplicates);
        if (unmatched.entries.length > 0) unmatched = matchByKey(unmatched, getSlotKey, duplicates);
        unmatched.rows.forEach(row => newRows.push(row));
    });
    return { newRows, duplicates };
}
