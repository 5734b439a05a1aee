import { ignoreError } from '@shared/lib/async';
import type { StorageService } from '@shared/services/types';
import { createDurableStore, createReadOnlyStore, type DurableStore } from './durable-store';
import { loadState } from './load-state';
import { recoverState, saveRecoveredState, type LoadFailure } from './recover-state';
import { StateWriter } from './state-writer';

export interface Recovery {
    readonly failure: LoadFailure;
    /** Saves the readable state and quarantines the rest. Reopen the database afterwards. */
    readonly saveReadableState: () => Promise<void>;
}

export interface Database extends DurableStore {
    /** Set if loading failed. `store` then holds what is readable, and `commitAction` rejects. */
    readonly recovery: Recovery | null;
}

async function openForRecovery(storage: StorageService): Promise<Database> {
    const recovered = await recoverState(storage);
    return {
        store: createReadOnlyStore(recovered.state),
        commitAction: action => Promise.reject(new Error(`Cannot commit ${action.type}: the database is read-only`)),
        eraseState: async () => {
            const writer = StateWriter.createForRecovery(storage, [], []);
            await writer.resetHead();
            await writer.removeAllKeys();
        },
        recovery: { failure: recovered.failure, saveReadableState: () => saveRecoveredState(storage, recovered) },
    };
}

/** Never rejects: a failed load yields a database with `recovery` set. */
export async function openDatabase(storage: StorageService): Promise<Database> {
    const loaded = await loadState(storage).catch(() => null);
    if (loaded === null) return openForRecovery(storage);

    const writer = StateWriter.createForLoadedState(storage, loaded);
    // Completes a deletion that a crash interrupted.
    await writer.removeObsoleteRecords().catch(ignoreError);
    return { ...(await createDurableStore(loaded.state, writer)), recovery: null };
}
