import { createHash } from 'node:crypto';
import type { StorageService } from '@shared/services/types';

/** `after` applies the operation and still rejects. `crash` also rejects every later operation. */
export type FaultMode = 'before' | 'after' | 'crash';

const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;

/** AsyncStorage at its worst: batches are not atomic, large values cannot be read, and any operation can fail. */
export class MemoryStorage implements StorageService {
    readonly values: Map<string, string>;
    readonly unreadableKeys = new Set<string>();
    capacityBytes = Infinity;
    /** Each key of a batch counts as one operation. */
    operationCount = 0;
    writtenByteCount = 0;
    private fault: { operationIndex: number; mode: FaultMode } | null = null;

    constructor(values: Iterable<[string, string]> = []) {
        this.values = new Map(values);
    }

    scheduleFault(operationOffset: number, mode: FaultMode): void {
        this.fault = { operationIndex: this.operationCount + operationOffset, mode };
    }

    clearFaults(): void {
        this.fault = null;
        this.capacityBytes = Infinity;
        this.unreadableKeys.clear();
    }

    countStoredBytes(): number {
        return [...this.values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
    }

    async getAllKeys(): Promise<string[]> {
        return this.runOperation(() => [...this.values.keys()]);
    }

    async getItem(key: string): Promise<string | null> {
        return this.runOperation(() => {
            const value = this.values.get(key) ?? null;
            if (this.unreadableKeys.has(key) || Buffer.byteLength(value ?? '') > ANDROID_MAX_READ_BYTES) {
                throw new Error(`Cannot read key=${key}`);
            }
            return value;
        });
    }

    async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
        const pairs: [string, string | null][] = [];
        for (const key of keys) pairs.push([key, await this.getItem(key)]);
        return pairs;
    }

    async setItem(key: string, value: string): Promise<void> {
        this.runOperation(() => {
            const byteCount = Buffer.byteLength(value);
            if (this.capacityBytes < Infinity && this.countStoredBytes() + byteCount > this.capacityBytes) {
                throw new Error(`Disk full: capacityBytes=${this.capacityBytes}`);
            }
            this.values.set(key, value);
            this.writtenByteCount += byteCount;
        });
    }

    async multiSet(pairs: [string, string][]): Promise<void> {
        for (const [key, value] of pairs) await this.setItem(key, value);
    }

    async multiRemove(keys: readonly string[]): Promise<void> {
        for (const key of keys) this.runOperation(() => this.values.delete(key));
    }

    async computeDigest(text: string): Promise<string> {
        return createHash('sha256').update(text).digest('hex');
    }

    private runOperation<Result>(operation: () => Result): Result {
        const operationIndex = this.operationCount++;
        const { operationIndex: faultIndex, mode } = this.fault ?? { operationIndex: Infinity };
        const shouldFail = mode === 'crash' ? operationIndex >= faultIndex : operationIndex === faultIndex;
        if (!shouldFail) return operation();
        if (mode === 'after') operation();
        throw new Error(`Injected fault: mode=${mode}, operationIndex=${operationIndex}`);
    }
}
