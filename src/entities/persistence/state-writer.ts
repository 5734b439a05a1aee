import { ignoreError } from '@shared/lib/async';
import type { StorageService } from '@shared/services/types';
import type { LoadedState } from './load-state';
import { INITIAL_STATE, type RootState } from './root-state';
import {
    computeChecksum,
    encodeHead,
    getRecordKey,
    HEAD_KEY,
    listRecordKeys,
    listRevisionKeys,
    type Revision,
    type StoredIndex,
} from './stored-format';

interface PreparedRevision {
    readonly revision: Revision;
    readonly newRecords: [key: string, value: string][];
}

/**
 * Writes copy-on-write revisions: first the new records, then the head, then the removal of obsolete records.
 * A crash therefore leaves the old or the new state. Calls must not overlap.
 */
export class StateWriter {
    /** Null if storage holds no complete, readable state. */
    private state: RootState | null = null;
    private months: StoredIndex['months'] = {};
    private quarantinedKeys: string[] = [];
    /** Keys that the stored head may refer to. A rejected head write can still have reached the disk. */
    private referencedKeys: Set<string>;
    private storedKeys: Set<string>;
    private needsInitialHead = false;

    private constructor(
        private readonly storage: StorageService,
        recordKeys: readonly string[]
    ) {
        this.storedKeys = new Set(recordKeys);
        this.referencedKeys = new Set(recordKeys);
    }

    static createForLoadedState(storage: StorageService, { state, revision, recordKeys }: LoadedState): StateWriter {
        const writer = new StateWriter(storage, recordKeys);
        writer.setCurrentRevision(state, revision);
        return writer;
    }

    static createForRecovery(storage: StorageService, recordKeys: string[], quarantinedKeys: string[]): StateWriter {
        const writer = new StateWriter(storage, recordKeys);
        writer.quarantinedKeys = quarantinedKeys;
        return writer;
    }

    async writeState({ log, settings, access }: RootState): Promise<void> {
        if (log === this.state?.log && settings === this.state.settings && access === this.state.access) return;
        const state = { log, settings, access };
        const { revision, newRecords } = await this.prepareRevision(state);
        try {
            // Records without a head count as corruption, so the first write starts with an empty head.
            if (this.needsInitialHead) await this.storage.setItem(HEAD_KEY, encodeHead(null));
            newRecords.forEach(([key]) => this.storedKeys.add(key));
            await this.storage.multiSet(newRecords);
            newRecords.forEach(([key]) => this.referencedKeys.add(key));
            await this.storage.setItem(HEAD_KEY, encodeHead(revision.checksum));
            this.setCurrentRevision(state, revision);
        } finally {
            await this.removeObsoleteRecords().catch(ignoreError);
        }
    }

    async removeObsoleteRecords(): Promise<void> {
        const obsoleteKeys = [...this.storedKeys].filter(key => !this.referencedKeys.has(key));
        if (obsoleteKeys.length === 0) return;
        await this.storage.multiRemove(obsoleteKeys);
        obsoleteKeys.forEach(key => this.storedKeys.delete(key));
    }

    /** Atomically makes INITIAL_STATE current. `removeAllKeys` then deletes the data. */
    async resetHead(): Promise<void> {
        await this.storage.setItem(HEAD_KEY, encodeHead(null));
        this.setCurrentRevision(INITIAL_STATE, null);
    }

    // Not AsyncStorage.clear(), which on iOS recreates the directory without its backup exclusion.
    async removeAllKeys(): Promise<void> {
        this.storedKeys = new Set(await listRecordKeys(this.storage));
        await this.removeObsoleteRecords();
        await this.storage.multiRemove([HEAD_KEY]);
    }

    private setCurrentRevision(state: RootState, revision: Revision | null): void {
        this.state = state;
        this.months = revision?.index.months ?? {};
        this.quarantinedKeys = revision?.index.quarantinedKeys ?? [];
        this.referencedKeys = new Set(listRevisionKeys(revision));
        this.needsInitialHead = revision === null;
    }

    private async prepareRevision({ log, settings, access }: RootState): Promise<PreparedRevision> {
        const months: StoredIndex['months'] = {};
        const newRecords: PreparedRevision['newRecords'] = [];
        for (const [month, bucket] of Object.entries(log)) {
            if (bucket === this.state?.log[month]) {
                months[month] = this.months[month];
                continue;
            }
            const checksums = await Promise.all(bucket.chunks.map(chunk => computeChecksum(this.storage, chunk)));
            months[month] = { entryCount: bucket.entryCount, latestCreatedAt: bucket.latestCreatedAt, checksums };
            checksums.forEach((checksum, chunkIndex) => {
                const isStored = this.months[month]?.checksums.includes(checksum);
                if (!isStored) newRecords.push([getRecordKey('chunk', checksum), bucket.chunks[chunkIndex]]);
            });
        }

        const index = { months, settings, access, quarantinedKeys: this.quarantinedKeys };
        const indexText = JSON.stringify(index);
        const checksum = await computeChecksum(this.storage, indexText);
        newRecords.push([getRecordKey('index', checksum), indexText]);
        return { revision: { checksum, index }, newRecords };
    }
}
