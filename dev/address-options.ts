import { selectIsLogEmpty, importEntries } from '@entities/entry/log-slice';
import { openDatabase } from '@entities/persistence/open-database';
import { readClock } from '@shared/dates/clock';
import type { StorageService } from '@shared/services/types';
import { devStateChanges, getDevState, OUTCOME_NAMES, OUTCOME_OPTIONS, updateDevState } from './dev-state';
import { generateSampleEntries } from './sample-log';

const OWNERSHIP_KEY = 'dev-store-ownership';

async function fillEmptyLog(storage: StorageService, entryCount: number, seed: number | undefined): Promise<void> {
    const database = await openDatabase(storage);
    if (database.recovery !== null || !selectIsLogEmpty(database.store.getState())) return;
    await database.commitAction(importEntries(generateSampleEntries(entryCount, readClock(), seed)));
}

/** Applies the query parameters that docs/development.md lists. */
export async function applyAddressOptions(storage: StorageService): Promise<void> {
    updateDevState({ isOwnedInStore: localStorage.getItem(OWNERSHIP_KEY) === 'true' });
    devStateChanges.addListener(() => localStorage.setItem(OWNERSHIP_KEY, String(getDevState().isOwnedInStore)));

    const parameters = new URLSearchParams(location.search);
    const sampleCount = Math.floor(Number(parameters.get('sample')));
    if (sampleCount > 0) await fillEmptyLog(storage, sampleCount, Number(parameters.get('seed')) || undefined);

    for (const name of OUTCOME_NAMES) {
        const outcome = OUTCOME_OPTIONS[name].find(option => option === parameters.get(name));
        if (outcome) updateDevState({ [name]: outcome });
    }
}
