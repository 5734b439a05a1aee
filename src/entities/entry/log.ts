import { getIsoMonth, isInRange, type DateRange, type IsoMonth } from '@shared/dates/calendar';
import { groupItems, sumValues } from '@shared/lib/collections';
import { memoizeByReference } from '@shared/lib/memoize';
import type { Entry, EntryReference } from './entry';
import { createBucket, getBucketEntries, type MonthBucket } from './month-bucket';

/** Immutable. A change replaces only the buckets of the months that it touches. */
export type Log = Readonly<Record<IsoMonth, MonthBucket>>;

export const EMPTY_LOG: Log = {};
const NO_ENTRIES: readonly Entry[] = [];

/** Oldest first. */
export const listLoggedMonths = memoizeByReference((log: Log): readonly IsoMonth[] => Object.keys(log).sort());

export function listLoggedMonthsInRange(log: Log, { start, end }: DateRange): IsoMonth[] {
    const firstMonth = getIsoMonth(start);
    const lastMonth = getIsoMonth(end);
    return listLoggedMonths(log).filter(month => month >= firstMonth && month <= lastMonth);
}

export function getMonthEntries(log: Log, month: IsoMonth): readonly Entry[] {
    return month in log ? getBucketEntries(log[month]) : NO_ENTRIES;
}

export function getEntriesInRange(log: Log, range: DateRange): Entry[] {
    return listLoggedMonthsInRange(log, range).flatMap(month =>
        getMonthEntries(log, month).filter(entry => isInRange(entry.localDate, range))
    );
}

export function countEntries(log: Log): number {
    return sumValues(Object.values(log), bucket => bucket.entryCount);
}

export function countEntriesCreatedAfter(log: Log, epochMs: number): number {
    return Object.values(log)
        .filter(bucket => bucket.latestCreatedAt > epochMs)
        .flatMap(bucket => getBucketEntries(bucket).filter(entry => entry.createdAt > epochMs)).length;
}

/** From the first to the last logged date, or null for an empty log. */
export function getLogRange(log: Log): DateRange | null {
    const months = listLoggedMonths(log);
    if (months.length === 0) return null;
    const firstEntries = getMonthEntries(log, months[0]);
    const lastEntries = getMonthEntries(log, months[months.length - 1]);
    return { start: firstEntries[0].localDate, end: lastEntries[lastEntries.length - 1].localDate };
}

/** Inserts `entries`. One whose id already exists in its month replaces the stored entry. */
export function upsertEntries(log: Log, entries: readonly Entry[]): Log {
    const nextLog = { ...log };
    for (const [month, newEntries] of groupItems(entries, entry => getIsoMonth(entry.localDate))) {
        const entriesById = new Map<string, Entry>();
        [...getMonthEntries(log, month), ...newEntries].forEach(entry => entriesById.set(entry.id, entry));
        nextLog[month] = createBucket([...entriesById.values()], log[month]);
    }
    return nextLog;
}

export function removeEntry(log: Log, { id, localDate }: EntryReference): Log {
    const month = getIsoMonth(localDate);
    const remainingEntries = getMonthEntries(log, month).filter(entry => entry.id !== id);
    const nextLog = { ...log };
    if (remainingEntries.length > 0) nextLog[month] = createBucket(remainingEntries, log[month]);
    else delete nextLog[month];
    return nextLog;
}

export function createLog(entries: readonly Entry[]): Log {
    return upsertEntries(EMPTY_LOG, entries);
}
