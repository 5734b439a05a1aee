import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import { storageService } from '@shared/services/device/storage';
import type { StorageService } from '@shared/services/types';
import { getDevState } from '../dev-state';

function runOperation<Value>(
    failureMode: 'fail-reads' | 'fail-writes',
    operation: () => Promise<Value>
): Promise<Value> {
    if (getDevState().storage === failureMode) {
        return Promise.reject(new Error(`Simulated failure: storage=${failureMode}`));
    }
    return operation();
}

/** IndexedDB, because AsyncStorage uses localStorage in a browser, which holds only about 5 MB. */
export const storageStandIn: StorageService = {
    getAllKeys: () => runOperation('fail-reads', () => keys<string>()),
    getItem: key => runOperation('fail-reads', async () => (await get<string>(key)) ?? null),
    multiGet: requestedKeys =>
        runOperation('fail-reads', async () => {
            const values = await getMany<string>([...requestedKeys]);
            return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
        }),
    setItem: (key, value) => runOperation('fail-writes', () => set(key, value)),
    multiSet: pairs => runOperation('fail-writes', () => setMany(pairs)),
    multiRemove: removedKeys => runOperation('fail-writes', () => delMany([...removedKeys])),
    computeDigest: storageService.computeDigest,
};
