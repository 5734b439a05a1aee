import { memoize } from '@shared/lib/memoize';
import { compareStrings } from '@shared/lib/text';
import type { Entry } from './entry';
import { decodeEntries, encodeEntry } from './entry-codec';

/** One month of entries in stored form. It is decoded on first use, so start-up does not parse the whole log. */
export interface MonthBucket {
    readonly entryCount: number;
    readonly latestCreatedAt: number;
    readonly chunks: readonly string[];
}

// In UTF-16 units of up to 3 UTF-8 bytes each, which keeps every stored value under 256 KB.
const MAX_CHUNK_LENGTH = 64_000;

const decodedEntries = new WeakMap<MonthBucket, readonly Entry[]>();

/** Oldest first. The array keeps its identity for the lifetime of the bucket, so it can key other caches. */
export const getBucketEntries = memoize<MonthBucket, readonly Entry[]>(
    bucket => decodeEntries(bucket.chunks.join('\n')),
    decodedEntries
);

function compareByWallClock(first: Entry, second: Entry): number {
    return compareStrings(first.recordedAt, second.recordedAt);
}

function joinIntoChunks(lines: readonly string[]): string[] {
    const chunks: string[] = [];
    let startIndex = 0;
    let chunkLength = 0;
    lines.forEach((line, index) => {
        if (chunkLength + line.length > MAX_CHUNK_LENGTH) {
            chunks.push(lines.slice(startIndex, index).join('\n'));
            startIndex = index;
            chunkLength = 0;
        }
        chunkLength += line.length + 1;
    });
    return [...chunks, lines.slice(startIndex).join('\n')];
}

/** Reuses the lines of entries that kept their index, which after a check-in is all of them. */
function encodeEntries(entries: readonly Entry[], previousBucket: MonthBucket | undefined): string[] {
    if (!previousBucket) return entries.map(encodeEntry);
    const previousEntries = getBucketEntries(previousBucket);
    const previousLines = previousBucket.chunks.join('\n').split('\n');
    return entries.map((entry, index) =>
        entry === previousEntries[index] ? previousLines[index] : encodeEntry(entry)
    );
}

/** `entries` must not be empty. */
export function createBucket(entries: readonly Entry[], previousBucket: MonthBucket | undefined): MonthBucket {
    const sortedEntries = [...entries].sort(compareByWallClock);
    const bucket = {
        entryCount: entries.length,
        latestCreatedAt: entries.reduce((latest, entry) => Math.max(latest, entry.createdAt), 0),
        chunks: joinIntoChunks(encodeEntries(sortedEntries, previousBucket)),
    };
    decodedEntries.set(bucket, sortedEntries);
    return bucket;
}
