import * as v from 'valibot';
import type { StorageService } from '@shared/services/types';
import type { Entry } from '../entry/entry';
import { decodeValidEntries } from '../entry/entry-codec';
import { countEntries, createLog } from '../entry/log';
import { loadState, readRevision } from './load-state';
import { INITIAL_STATE, type RootState } from './root-state';
import { StateWriter } from './state-writer';
import {
    computeChecksum,
    FORMAT_VERSION,
    getRecordKey,
    HEAD_KEY,
    headVersionSchema,
    isChunkKey,
    listChunkKeys,
    listRecordKeys,
    type StoredIndex,
} from './stored-format';

export type LoadFailure = 'unreadable' | 'newerVersion';

interface RecoveredState {
    readonly failure: LoadFailure;
    readonly state: RootState;
    /** Chunks whose complete content is in `state`. They need no quarantine. */
    readonly intactKeys: ReadonlySet<string>;
}

const INITIAL_INDEX: StoredIndex = {
    months: {},
    settings: INITIAL_STATE.settings,
    access: INITIAL_STATE.access,
    quarantinedKeys: [],
};

function classifyFailure(headText: string | null): LoadFailure {
    const head = v.safeParse(headVersionSchema, headText);
    return head.success && head.output.version > FORMAT_VERSION ? 'newerVersion' : 'unreadable';
}

/** Without an index, obsolete chunks are read too, so an id can occur more than once. */
function keepLatestVersions(entries: readonly Entry[]): Entry[] {
    const entriesById = new Map<string, Entry>();
    for (const entry of entries) {
        const other = entriesById.get(entry.id);
        if (!other || other.updatedAt < entry.updatedAt) entriesById.set(entry.id, entry);
    }
    return [...entriesById.values()];
}

/** Collects what is readable after `loadState` has rejected. Never writes and never rejects. */
export async function recoverState(storage: StorageService): Promise<RecoveredState> {
    const headText = await storage.getItem(HEAD_KEY).catch(() => null);
    const failure = classifyFailure(headText);
    const index = await readRevision(storage, headText).then(
        revision => revision?.index ?? INITIAL_INDEX,
        () => null
    );
    const chunkKeys = index ? listChunkKeys(index) : (await listRecordKeys(storage).catch(() => [])).filter(isChunkKey);

    const entries: Entry[] = [];
    const intactKeys = new Set<string>();
    for (const key of chunkKeys) {
        const chunk = (await storage.getItem(key).catch(() => null)) ?? '';
        const checksum = await computeChecksum(storage, chunk).catch(() => '');
        entries.push(...decodeValidEntries(chunk));
        if (failure === 'unreadable' && key === getRecordKey('chunk', checksum)) intactKeys.add(key);
    }

    const state = {
        log: createLog(keepLatestVersions(entries)),
        // Fails closed: unreadable settings may have had the lock enabled.
        settings: index?.settings ?? { ...INITIAL_STATE.settings, lockEnabled: true },
        access: index?.access ?? INITIAL_STATE.access,
    };
    return { failure, state, intactKeys };
}

/** Makes the recovered state current. The old head and all records that are not intact stay in storage. */
export async function saveRecoveredState(storage: StorageService, earlierAttempt: RecoveredState): Promise<void> {
    // A read error can have passed since `earlierAttempt`, and readable entries must not be quarantined.
    if (await loadState(storage).catch(() => null)) return;
    const latestAttempt = await recoverState(storage);
    const isImproved = countEntries(latestAttempt.state.log) > countEntries(earlierAttempt.state.log);
    const recovered = isImproved ? latestAttempt : earlierAttempt;
    const headText = await storage.getItem(HEAD_KEY);
    if (headText !== null) {
        await storage.setItem(getRecordKey('quarantine', await computeChecksum(storage, headText)), headText);
    }
    const recordKeys = await listRecordKeys(storage);
    const quarantinedKeys = recordKeys.filter(key => !recovered.intactKeys.has(key));
    await StateWriter.createForRecovery(storage, recordKeys, quarantinedKeys).writeState(recovered.state);
}
