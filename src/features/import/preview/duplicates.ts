import { getEntryTime, type Entry } from '@entities/entry/entry';
import { getMonthEntries, type Log } from '@entities/entry/log';
import { getIsoMonth } from '@shared/dates/calendar';
import { groupItems } from '@shared/lib/collections';
import type { IncrementalTask } from '@shared/lib/incremental-task';
import type { ImportRow } from './import-row';

export interface Duplicate {
    readonly row: ImportRow;
    readonly entry: Entry;
}

interface Unmatched {
    readonly rows: readonly ImportRow[];
    readonly entries: readonly Entry[];
}

function getSlotKey(date: string, time: string, rating: number): string {
    return `${date} ${time} ${rating}`;
}

function getExactKey(date: string, time: string, rating: number, note: string | null): string {
    return `${getSlotKey(date, time, rating)} ${note ?? ''}`;
}

function isExactMatch(row: ImportRow, entry: Entry | undefined): boolean {
    return (
        row.rating === entry?.rating &&
        row.note === entry.note &&
        row.date === entry.localDate &&
        row.time === getEntryTime(entry)
    );
}

/** A reimported export lists the stored entries in their own order, which needs no keys. */
function matchCommonPrefix({ rows, entries }: Unmatched, duplicates: Duplicate[]): Unmatched {
    let index = 0;
    while (index < rows.length && isExactMatch(rows[index], entries[index])) {
        duplicates.push({ row: rows[index], entry: entries[index] });
        index++;
    }
    return { rows: rows.slice(index), entries: entries.slice(index) };
}

function matchByKey({ rows, entries }: Unmatched, getKey: typeof getExactKey, duplicates: Duplicate[]): Unmatched {
    if (rows.length === 0 || entries.length === 0) return { rows, entries };
    // Reversed, so that pop() returns the oldest entry of a key.
    const entriesByKey = groupItems([...entries].reverse(), entry =>
        getKey(entry.localDate, getEntryTime(entry), entry.rating, entry.note)
    );
    const unmatchedRows: ImportRow[] = [];
    rows.forEach(row => {
        const entry = entriesByKey.get(getKey(row.date, row.time, row.rating, row.note))?.pop();
        if (entry) duplicates.push({ row, entry });
        else unmatchedRows.push(row);
    });
    return { rows: unmatchedRows, entries: [...entriesByKey.values()].flat().reverse() };
}

/** Matches rows one to one against stored entries of the same date, time and rating, equal notes first. */
export function* separateDuplicates(
    rows: readonly ImportRow[],
    log: Log
): IncrementalTask<{ newRows: ImportRow[]; duplicates: Duplicate[] }> {
    const newRows: ImportRow[] = [];
    const duplicates: Duplicate[] = [];
    for (const [month, monthRows] of groupItems(rows, row => getIsoMonth(row.date))) {
        let unmatched = matchCommonPrefix({ rows: monthRows, entries: getMonthEntries(log, month) }, duplicates);
        unmatched = matchByKey(unmatched, getExactKey, duplicates);
        unmatched = matchByKey(unmatched, getSlotKey, duplicates);
        unmatched.rows.forEach(row => newRows.push(row));
        yield (newRows.length + duplicates.length) / rows.length;
    }
    return { newRows, duplicates };
}
