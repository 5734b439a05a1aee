import { getEntryTime, type Entry } from '@entities/entry/entry';
import { getMonthEntries, type Log } from '@entities/entry/log';
import { getIsoMonth, type IsoMonth } from '@shared/dates/calendar';
import { groupItems } from '@shared/lib/collections';
import { visitIncrementally, type IncrementalTask } from '@shared/lib/incremental-task';
import { memoize } from '@shared/lib/memoize';
import type { ImportRow } from './import-row';

/** The stored entry that each duplicate row matches. */
export type Duplicates = ReadonlyMap<ImportRow, Entry>;

function getSlotKey(time: string, rating: number): string {
    return `${time} ${rating}`;
}

function getExactKey(time: string, rating: number, note: string | null): string {
    return `${time} ${rating} ${note ?? ''}`;
}

/** Pairs rows and entries of one day that have the same key, each at most once. Returns the unpaired rest. */
function matchByKey(
    rows: readonly ImportRow[],
    entries: readonly Entry[],
    getKey: typeof getExactKey,
    duplicates: Map<ImportRow, Entry>
): { rows: ImportRow[]; entries: Entry[] } {
    const entriesByKey = groupItems(entries, entry => getKey(getEntryTime(entry), entry.rating, entry.note));
    const unpairedRows: ImportRow[] = [];
    rows.forEach(row => {
        const entry = entriesByKey.get(getKey(row.time, row.rating, row.note))?.pop();
        if (entry) duplicates.set(row, entry);
        else unpairedRows.push(row);
    });
    return { rows: unpairedRows, entries: unpairedRows.length > 0 ? [...entriesByKey.values()].flat() : [] };
}

/** Matches rows one to one against stored entries of the same date, time and rating, equal notes first. */
export function* findDuplicates(rows: readonly ImportRow[], log: Log): IncrementalTask<Duplicates> {
    const duplicates = new Map<ImportRow, Entry>();
    // Newest first, so that pop() pairs rows with entries in chronological order.
    const getEntriesByDate = memoize((month: IsoMonth) =>
        groupItems([...getMonthEntries(log, month)].reverse(), entry => entry.localDate)
    );

    yield* visitIncrementally([...groupItems(rows, row => row.date)], ([date, dayRows]) => {
        const dayEntries = getEntriesByDate(getIsoMonth(date)).get(date);
        if (!dayEntries) return;
        const unpaired = matchByKey(dayRows, dayEntries, getExactKey, duplicates);
        if (unpaired.entries.length > 0) matchByKey(unpaired.rows, unpaired.entries, getSlotKey, duplicates);
    });
    return duplicates;
}
