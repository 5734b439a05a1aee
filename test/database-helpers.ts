import { importEntries } from '@entities/entry/log-slice';
import { openDatabase } from '@entities/persistence/open-database';
import { listAllEntries } from './factories';
import { MemoryStorage } from './memory-storage';

export async function createStorageWith(entries) {
    const storage = new MemoryStorage();
    if (entries.length > 0) await (await openDatabase(storage)).commitAction(importEntries(entries));
    return storage;
}

export function getVisibleEntries(database) {
    return listAllEntries(database.store.getState().log);
}

/** The entries that a restart would show. Throws if it would show the recovery screen. */
export async function readStoredEntries(storage) {
    const database = await openDatabase(new MemoryStorage(storage.values));
    if (database.recovery) throw new Error(`Storage needs recovery: failure=${database.recovery.failure}`);
    return getVisibleEntries(database);
}

/** redux-persist logs every failed write outside production. */
export function suppressErrorLogs() {
    const logError = console.error;
    beforeAll(() => {
        console.error = () => {};
    });
    afterAll(() => {
        console.error = logError;
    });
}
