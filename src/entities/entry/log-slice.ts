import { createAction, type Action } from '@reduxjs/toolkit';
import type { Entry, EntryReference } from './entry';
import { EMPTY_LOG, listLoggedMonths, removeEntry, upsertEntries, type Log } from './log';

export const addEntry = createAction<Entry>('log/addEntry');
export const updateEntry = createAction<{ previous: EntryReference; next: Entry }>('log/updateEntry');
export const deleteEntry = createAction<EntryReference>('log/deleteEntry');
/** Carries new and replaced entries together, so an import applies completely or not at all. */
export const importEntries = createAction<readonly Entry[]>('log/importEntries');

// Not createSlice: Immer drafts would defeat the caches that are keyed by bucket identity.
export function reduceLog(log: Log = EMPTY_LOG, action: Action): Log {
    if (addEntry.match(action)) return upsertEntries(log, [action.payload]);
    if (importEntries.match(action)) return upsertEntries(log, action.payload);
    if (deleteEntry.match(action)) return removeEntry(log, action.payload);
    if (updateEntry.match(action)) {
        const { previous, next } = action.payload;
        return upsertEntries(previous.localDate === next.localDate ? log : removeEntry(log, previous), [next]);
    }
    return log;
}

export function selectLog(state: { log: Log }): Log {
    return state.log;
}

export function selectIsLogEmpty(state: { log: Log }): boolean {
    return listLoggedMonths(state.log).length === 0;
}
