import { buildEntry, formatEntry, listAllEntries } from '@test/factories';
import { countEntriesCreatedAfter, createLog } from './log';
import { addEntry, deleteEntry, reduceLog, updateEntry } from './log-slice';

const octoberEntry = buildEntry('2026-10-05 09:00', 4);
const novemberEntry = buildEntry('2026-11-05 09:00', 7);
const log = createLog([octoberEntry, novemberEntry]);

test('an added entry is sorted by wall clock, whatever its offset', () => {
    const entry = buildEntry('2026-11-05', 2, { recordedAt: '2026-11-05T08:00:00-08:00' });
    expect(listAllEntries(reduceLog(log, addEntry(entry)))).toEqual([octoberEntry, entry, novemberEntry]);
});

test('adding the same id twice stores one entry', () => {
    expect(listAllEntries(reduceLog(log, addEntry(novemberEntry)))).toHaveLength(2);
});

test('an untouched month keeps its identity', () => {
    expect(reduceLog(log, addEntry(buildEntry('2026-11-06', 5)))['2026-10']).toBe(log['2026-10']);
});

test('an entry moved to another month leaves its old month', () => {
    const next = buildEntry('2026-11-20 10:00', 5, { id: octoberEntry.id });
    const nextLog = reduceLog(log, updateEntry({ previous: octoberEntry, next }));
    expect(listAllEntries(nextLog).map(formatEntry)).toEqual(['2026-11-05 09:00 7', '2026-11-20 10:00 5']);
});

test('deleting the last entry of a month removes the month', () => {
    expect(Object.keys(reduceLog(log, deleteEntry(octoberEntry)))).toEqual(['2026-11']);
});

test('a backdated entry counts as created after an earlier instant', () => {
    const backdatedEntry = buildEntry('2026-10-01', 5, { createdAt: novemberEntry.createdAt + 1 });
    expect(countEntriesCreatedAfter(reduceLog(log, addEntry(backdatedEntry)), novemberEntry.createdAt)).toBe(1);
});
