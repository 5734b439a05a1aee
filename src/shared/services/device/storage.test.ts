import AsyncStorage from '@react-native-async-storage/async-storage';
import { getVisibleEntries } from '@test/database-helpers';
import { buildEntry } from '@test/factories';
import { addEntry } from '@entities/entry/log-slice';
import { openDatabase } from '@entities/persistence/open-database';
import { storageService } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const entry = buildEntry('2026-11-01', 7, { note: '散歩 🙂' });

beforeEach(async () => {
    await AsyncStorage.clear();
    await (await openDatabase(storageService)).commitAction(addEntry(entry));
});

test('an entry is read back through AsyncStorage', async () => {
    expect(getVisibleEntries(await openDatabase(storageService))).toEqual([entry]);
});

test('a multiGet error, which AsyncStorage reports as an array, opens recovery', async () => {
    AsyncStorage.multiGet.mockRejectedValueOnce([new Error('Row too big to fit into CursorWindow')]);
    expect((await openDatabase(storageService)).recovery.failure).toBe('unreadable');
});

test('an erase leaves the keys of other libraries', async () => {
    await AsyncStorage.setItem('other', 'value');
    await (await openDatabase(storageService)).eraseState();
    expect(await AsyncStorage.getAllKeys()).toEqual(['other']);
});
