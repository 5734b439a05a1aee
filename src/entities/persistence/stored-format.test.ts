import { getVisibleEntries } from '@test/database-helpers';
import { MemoryStorage } from '@test/memory-storage';
import { readJsonFixture } from '@test/read-fixture';
import { listIntegers } from '@shared/lib/collections';
import { openDatabase } from './open-database';
import { FORMAT_VERSION } from './stored-format';

// The fixtures are frozen. If one fails to open, add a migration instead of editing it.
test.each(listIntegers(FORMAT_VERSION, 1))('the fixture of format version %d opens completely', async version => {
    const { values, expected } = readJsonFixture(`storage/version-${version}.json`);

    const database = await openDatabase(new MemoryStorage(Object.entries(values)));

    const { settings, access } = database.store.getState();
    expect({ recovery: database.recovery, entries: getVisibleEntries(database), settings, access }).toMatchObject({
        recovery: null,
        ...expected,
    });
});
