import * as v from 'valibot';
import type { StorageService } from '@shared/services/types';
import { purchaseStateSchema } from '../access/access-slice';
import { settingsSchema } from '../settings/settings-slice';

// See docs/storage.md. Any change here needs a new FORMAT_VERSION, a migration and a new fixture.

export const FORMAT_VERSION = 1;

const KEY_PREFIX = 'tenmark:';
export const HEAD_KEY = `${KEY_PREFIX}head`;
const CHECKSUM_LENGTH = 32;

type RecordKind = 'index' | 'chunk' | 'quarantine';

export const headVersionSchema = v.pipe(v.string(), v.parseJson(), v.object({ version: v.number() }));

export const headSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(FORMAT_VERSION), index: v.nullable(v.string()) })
);

export const indexSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({
        months: v.record(
            v.string(),
            v.object({ entryCount: v.number(), latestCreatedAt: v.number(), checksums: v.array(v.string()) })
        ),
        settings: settingsSchema,
        access: purchaseStateSchema,
        quarantinedKeys: v.array(v.string()),
    })
);

export type StoredIndex = v.InferOutput<typeof indexSchema>;

export interface Revision {
    readonly checksum: string;
    readonly index: StoredIndex;
}

/** A null `indexChecksum` stands for the initial state. */
export function encodeHead(indexChecksum: string | null): string {
    return JSON.stringify({ version: FORMAT_VERSION, index: indexChecksum });
}

/** Records are content-addressed, so a write never changes a value that the current head refers to. */
export function getRecordKey(kind: RecordKind, checksum: string): string {
    return `${KEY_PREFIX}${kind}:${checksum}`;
}

export function isChunkKey(key: string): boolean {
    return key.startsWith(getRecordKey('chunk', ''));
}

export async function computeChecksum(storage: StorageService, text: string): Promise<string> {
    return (await storage.computeDigest(text)).slice(0, CHECKSUM_LENGTH);
}

/** Every key of the app except HEAD_KEY. */
export async function listRecordKeys(storage: StorageService): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX) && key !== HEAD_KEY);
}

export function listChunkKeys(index: StoredIndex): string[] {
    return Object.values(index.months).flatMap(month =>
        month.checksums.map(checksum => getRecordKey('chunk', checksum))
    );
}

export function listRevisionKeys(revision: Revision | null): string[] {
    if (revision === null) return [];
    const { checksum, index } = revision;
    return [getRecordKey('index', checksum), ...listChunkKeys(index), ...index.quarantinedKeys];
}
