import { createStorageWith, getVisibleEntries, readStoredEntries, suppressErrorLogs } from '@test/database-helpers';
import { buildEntry } from '@test/factories';
import { MemoryStorage } from '@test/memory-storage';
import { addDays } from '@shared/dates/calendar';
import { listIntegers } from '@shared/lib/collections';
import { cachePurchaseState } from '../access/access-slice';
import { addEntry, deleteEntry, importEntries, updateEntry } from '../entry/log-slice';
import { updateSettings } from '../settings/settings-slice';
import { openDatabase } from './open-database';
import { INITIAL_STATE } from './root-state';
import { isChunkKey } from './stored-format';

suppressErrorLogs();

const storedEntries = [buildEntry('2026-09-01', 3, { note: 'private note' }), buildEntry('2026-10-01', 5)];
const newEntry = buildEntry('2026-10-02', 8);
const importedEntries = [buildEntry('2026-07-01', 1), buildEntry('2026-09-09', 2), buildEntry('2026-11-01', 9)];
const movedEntry = buildEntry('2026-10-20', 3, { id: storedEntries[0].id });

const OPERATIONS = [
    ['the first save', [], database => database.commitAction(addEntry(newEntry))],
    ['a save', storedEntries, database => database.commitAction(addEntry(newEntry))],
    [
        'a move between months',
        storedEntries,
        database => database.commitAction(updateEntry({ previous: storedEntries[0], next: movedEntry })),
    ],
    ['a deletion', storedEntries, database => database.commitAction(deleteEntry(storedEntries[0]))],
    ['an import', storedEntries, database => database.commitAction(importEntries(importedEntries))],
    ['an erase', storedEntries, database => database.eraseState()],
];

describe.each(OPERATIONS)('%s', (_name, oldEntries, runOperation) => {
    /** Repeats the operation with a fault at each of its storage operations in turn. */
    async function runWithEveryFault(mode) {
        const referenceStorage = await createStorageWith(oldEntries);
        const reference = await openDatabase(referenceStorage);
        const firstOperationIndex = referenceStorage.operationCount;
        await runOperation(reference);

        const runs = [];
        for (const offset of listIntegers(referenceStorage.operationCount - firstOperationIndex)) {
            const storage = await createStorageWith(oldEntries);
            const database = await openDatabase(storage);
            storage.scheduleFault(offset, mode);
            const [{ status }] = await Promise.allSettled([runOperation(database)]);
            runs.push({ storage, database, isConfirmed: status === 'fulfilled' });
        }
        expect(runs.length).toBeGreaterThan(2);
        return { runs, newEntries: getVisibleEntries(reference) };
    }

    test.each(['crash', 'before', 'after'])('leaves the old or the new log after any "%s" fault', async mode => {
        const { runs, newEntries } = await runWithEveryFault(mode);
        for (const { storage, isConfirmed } of runs) {
            expect(isConfirmed ? [newEntries] : [oldEntries, newEntries]).toContainEqual(
                await readStoredEntries(storage)
            );
        }
    });

    test.each(['before', 'after'])('can be retried after any "%s" fault', async mode => {
        const { runs, newEntries } = await runWithEveryFault(mode);
        for (const { storage, database } of runs) {
            await runOperation(database);
            expect(await readStoredEntries(storage)).toEqual(newEntries);
        }
    });
});

test('opening a fresh install writes nothing', async () => {
    const storage = new MemoryStorage();
    await openDatabase(storage);
    expect(storage.values.size).toBe(0);
});

test('a commit that changes nothing keeps the visible state object', async () => {
    const { store, commitAction } = await openDatabase(await createStorageWith(storedEntries));
    const stateBefore = store.getState();
    await commitAction(cachePurchaseState({ fullAccess: false, transactionId: null, verifiedAt: 1 }));
    expect(store.getState()).toBe(stateBefore);
});

test('an entry is not visible before its write completes', async () => {
    const storage = await createStorageWith(storedEntries);
    const database = await openDatabase(storage);
    const visibleDuringWrites = [];
    const setItem = storage.setItem.bind(storage);
    storage.setItem = (key, value) => {
        visibleDuringWrites.push(getVisibleEntries(database).length);
        return setItem(key, value);
    };

    await database.commitAction(addEntry(newEntry));

    expect(visibleDuringWrites).toEqual([2, 2, 2]);
});

test('a rejected entry is not written by the next commit', async () => {
    const storage = await createStorageWith(storedEntries);
    const database = await openDatabase(storage);
    storage.scheduleFault(0, 'before');

    await expect(database.commitAction(addEntry(newEntry))).rejects.toThrow('Injected fault');
    await database.commitAction(updateSettings({ language: 'de' }));

    expect(await readStoredEntries(storage)).toEqual(storedEntries);
});

test('an import that fills the disk frees its space again', async () => {
    const storage = await createStorageWith(storedEntries);
    const database = await openDatabase(storage);
    const byteCount = storage.countStoredBytes();
    storage.capacityBytes = byteCount + 250;

    await expect(database.commitAction(importEntries(importedEntries))).rejects.toThrow('Disk full');

    expect(storage.countStoredBytes()).toBe(byteCount);
});

test('concurrent commits are all stored', async () => {
    const storage = new MemoryStorage();
    const database = await openDatabase(storage);
    await Promise.all(importedEntries.map(entry => database.commitAction(addEntry(entry))));
    expect(await readStoredEntries(storage)).toEqual(importedEntries);
});

test('a save writes only the chunk of its month', async () => {
    const storage = await createStorageWith(storedEntries);
    const database = await openDatabase(storage);
    const setItem = jest.spyOn(storage, 'setItem');

    await database.commitAction(addEntry(newEntry));

    expect(setItem.mock.calls.filter(([key]) => isChunkKey(key))).toEqual([
        [expect.any(String), expect.stringContaining(newEntry.id)],
    ]);
});

test('the note of a deleted entry leaves storage', async () => {
    const storage = await createStorageWith(storedEntries);
    await (await openDatabase(storage)).commitAction(deleteEntry(storedEntries[0]));
    expect([...storage.values.values()].join()).not.toContain('private note');
});

test('no value exceeds 256 KB in a month of long multi-byte notes', async () => {
    const storage = await createStorageWith(
        listIntegers(2000).map(() => buildEntry('2026-10-01', 5, { note: '語'.repeat(500) }))
    );
    expect(Math.max(...[...storage.values.values()].map(value => Buffer.byteLength(value)))).toBeLessThan(256_000);
});

test('50,000 entries are read back within the value size limit of Android', async () => {
    const entries = listIntegers(50_000).map(index =>
        buildEntry(addDays('2017-01-01', Math.floor(index / 14)), (index % 10) + 1)
    );
    expect(JSON.stringify(await readStoredEntries(await createStorageWith(entries)))).toBe(JSON.stringify(entries));
});

test('an erase also removes a write that was in flight', async () => {
    const storage = await createStorageWith(storedEntries);
    const database = await openDatabase(storage);

    await Promise.all([database.commitAction(addEntry(newEntry)), database.eraseState()]);

    expect({ state: database.store.getState(), keyCount: storage.values.size }).toEqual({
        state: INITIAL_STATE,
        keyCount: 0,
    });
});

test('the next launch completes an erase that crashed', async () => {
    const storage = await createStorageWith(storedEntries);
    const database = await openDatabase(storage);
    storage.scheduleFault(1, 'crash');
    await expect(database.eraseState()).rejects.toThrow('Injected fault');
    storage.clearFaults();

    await openDatabase(storage);

    expect([...storage.values.keys()]).toEqual(['tenmark:head']);
});
