import * as v from 'valibot';
import type { StorageService } from '@shared/services/types';
import type { Log } from '../entry/log';
import { INITIAL_STATE, type RootState } from './root-state';
import {
    computeChecksum,
    getRecordKey,
    HEAD_KEY,
    headSchema,
    indexSchema,
    listChunkKeys,
    listRecordKeys,
    type Revision,
    type StoredIndex,
} from './stored-format';

export interface LoadedState {
    readonly state: RootState;
    readonly revision: Revision | null;
    readonly recordKeys: readonly string[];
}

async function verifyRecord(storage: StorageService, checksum: string, value: string | null): Promise<string> {
    if (value === null || (await computeChecksum(storage, value)) !== checksum) {
        throw new Error(`Record with checksum=${checksum} is missing or corrupt`);
    }
    return value;
}

/** Follows `headText` to its index. Rejects if either is unreadable. */
export async function readRevision(storage: StorageService, headText: string | null): Promise<Revision | null> {
    const checksum = v.parse(headSchema, headText).index;
    if (checksum === null) return null;
    const indexText = await verifyRecord(storage, checksum, await storage.getItem(getRecordKey('index', checksum)));
    return { checksum, index: v.parse(indexSchema, indexText) };
}

async function readLog(storage: StorageService, index: StoredIndex): Promise<Log> {
    const chunkKeys = listChunkKeys(index);
    const valuesByKey = new Map(chunkKeys.length > 0 ? await storage.multiGet(chunkKeys) : []);

    function verifyChunk(checksum: string): Promise<string> {
        return verifyRecord(storage, checksum, valuesByKey.get(getRecordKey('chunk', checksum)) ?? null);
    }

    const buckets = Object.entries(index.months).map(async ([month, { checksums, ...metadata }]) => {
        const chunks = await Promise.all(checksums.map(verifyChunk));
        return [month, { ...metadata, chunks }] as const;
    });
    return Object.fromEntries(await Promise.all(buckets));
}

/** Never writes. Rejects unless every stored byte of the current revision is verified. */
export async function loadState(storage: StorageService): Promise<LoadedState> {
    const [headText, recordKeys] = await Promise.all([storage.getItem(HEAD_KEY), listRecordKeys(storage)]);
    const isFreshInstall = headText === null && recordKeys.length === 0;
    const revision = isFreshInstall ? null : await readRevision(storage, headText);
    if (revision === null) return { state: INITIAL_STATE, revision, recordKeys };

    const { settings, access } = revision.index;
    return { state: { log: await readLog(storage, revision.index), settings, access }, revision, recordKeys };
}
