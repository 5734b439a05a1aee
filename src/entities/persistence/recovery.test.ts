import { createStorageWith, getVisibleEntries, readStoredEntries } from '@test/database-helpers';
import { buildEntry } from '@test/factories';
import { addEntry } from '../entry/log-slice';
import { openDatabase } from './open-database';
import { HEAD_KEY } from './stored-format';

const entries = [buildEntry('2026-09-01', 3), buildEntry('2026-10-01', 5), buildEntry('2026-10-02', 6)];

function findKey(storage, text) {
    return [...storage.values].find(([, value]) => value.includes(text))[0];
}

function editValue(storage, text, transform) {
    const key = findKey(storage, text);
    storage.values.set(key, transform(storage.values.get(key)));
}

const OCTOBER = '2026-10-01T';
const INDEX = '"months"';

const CORRUPTIONS = {
    'a truncated chunk': [2, storage => editValue(storage, OCTOBER, value => value.slice(0, -5))],
    'a changed digit': [3, storage => editValue(storage, OCTOBER, value => value.replace(',5,', ',9,'))],
    'a rating out of range': [2, storage => editValue(storage, OCTOBER, value => value.replace(',5,', ',0,'))],
    'an impossible date': [2, storage => editValue(storage, OCTOBER, value => value.replace('10-01T', '02-30T'))],
    'a missing chunk': [1, storage => storage.values.delete(findKey(storage, OCTOBER))],
    'a chunk read error': [1, storage => storage.unreadableKeys.add(findKey(storage, OCTOBER))],
    'a corrupt index': [3, storage => editValue(storage, INDEX, () => '{')],
    'a corrupt head': [3, storage => storage.values.set(HEAD_KEY, '')],
    'a missing head': [3, storage => storage.values.delete(HEAD_KEY)],
    'a newer version': [3, storage => storage.values.set(HEAD_KEY, '{"version":2,"root":"unknown"}')],
};

async function openCorrupted(name) {
    const storage = await createStorageWith(entries);
    CORRUPTIONS[name][1](storage);
    const valuesBefore = new Map(storage.values);
    return { storage, valuesBefore, database: await openDatabase(storage) };
}

describe.each(Object.entries(CORRUPTIONS))('after %s', (name, [readableCount]) => {
    test('the database opens for recovery', async () => {
        const { database } = await openCorrupted(name);
        expect(database.recovery.failure).toBe(name === 'a newer version' ? 'newerVersion' : 'unreadable');
    });

    test('nothing is written, even if a commit is attempted', async () => {
        const { storage, valuesBefore, database } = await openCorrupted(name);
        await expect(database.commitAction(addEntry(buildEntry('2026-11-01', 7)))).rejects.toThrow('read-only');
        expect(storage.values).toEqual(valuesBefore);
    });

    test(`continuing stores the ${readableCount} readable entries`, async () => {
        const { storage, database } = await openCorrupted(name);
        await database.recovery.saveReadableState();
        expect(await readStoredEntries(storage)).toHaveLength(readableCount);
    });

    test('starting afresh removes every key', async () => {
        const { storage, database } = await openCorrupted(name);
        await database.eraseState();
        expect(storage.values.size).toBe(0);
    });
});

test.each([0, 1, 2, 3, 4])('a retry after a read error at operation %d shows the whole log', async offset => {
    const storage = await createStorageWith(entries);
    storage.scheduleFault(offset, 'before');

    expect((await openDatabase(storage)).recovery).not.toBeNull();
    expect(getVisibleEntries(await openDatabase(storage))).toEqual(entries);
});

test('continuing after a read error has passed keeps the whole log', async () => {
    const { storage, database } = await openCorrupted('a chunk read error');
    storage.clearFaults();
    await database.recovery.saveReadableState();
    expect(await readStoredEntries(storage)).toEqual(entries);
});

test('unreadable settings enable the lock', async () => {
    const { database } = await openCorrupted('a corrupt index');
    expect(database.store.getState().settings.lockEnabled).toBe(true);
});

test('a quarantined chunk survives later commits and launches', async () => {
    const { storage, valuesBefore, database } = await openCorrupted('a truncated chunk');
    const corruptKey = findKey(storage, OCTOBER);

    await database.recovery.saveReadableState();
    await (await openDatabase(storage)).commitAction(addEntry(buildEntry('2026-10-03', 7)));
    await openDatabase(storage);

    expect(storage.values.get(corruptKey)).toBe(valuesBefore.get(corruptKey));
});

test('continuing keeps every value of a newer version', async () => {
    const { storage, valuesBefore, database } = await openCorrupted('a newer version');
    await database.recovery.saveReadableState();
    expect([...storage.values.values()]).toEqual(expect.arrayContaining([...valuesBefore.values()]));
});

test('an erase removes quarantined data', async () => {
    const { storage, database } = await openCorrupted('a truncated chunk');
    await database.recovery.saveReadableState();
    await (await openDatabase(storage)).eraseState();
    expect(storage.values.size).toBe(0);
});
