import * as fc from 'fast-check';
import { buildEntry, listAllEntries } from '@test/factories';
import { importCsv, previewCsv } from '@test/import-helpers';
import { completeTask } from '@test/tasks';
import { getEntryTime } from '@entities/entry/entry';
import { createLog } from '@entities/entry/log';
import { groupItems } from '@shared/lib/collections';
import { separateDuplicates } from './duplicates';

function buildCsv(notes) {
    return `date,time,rating,note\n${notes.map(note => `2025-02-03,08:00,7,${note}`).join('\n')}`;
}

/** All entries share one date, time and rating. A stored entry's id is its original note. */
function importNotes(storedNotes, fileNotes, policy) {
    const log = createLog(storedNotes.map(note => buildEntry('2025-02-03 08:00', 7, { id: note, note })));
    return listAllEntries(importCsv(buildCsv(fileNotes), { log, policy })).map(
        entry => `${entry.source === 'import' ? 'new' : entry.id}:${entry.note}`
    );
}

test('rows are never duplicates of each other', () => {
    expect(importNotes([], ['a', 'a'], 'skip')).toEqual(['new:a', 'new:a']);
});

test('a stored entry matches only one row', () => {
    expect(importNotes(['a'], ['a', 'a'], 'skip')).toEqual(['a:a', 'new:a']);
});

test('an equal note is matched before an earlier row', () => {
    expect(importNotes(['b'], ['a', 'b'], 'replace')).toEqual(['b:b', 'new:a']);
});

test('skip keeps the stored note', () => {
    expect(importNotes(['a'], ['b'], 'skip')).toEqual(['a:a']);
});

test('replace changes the note and keeps the id', () => {
    expect(importNotes(['a'], ['b'], 'replace')).toEqual(['a:b']);
});

test('replace does not erase a note', () => {
    expect(importNotes(['a'], [''], 'replace')).toEqual(['a:a']);
});

test('seconds and offset of a stored entry are ignored', () => {
    const log = createLog([buildEntry('2025-02-03', 7, { recordedAt: '2025-02-03T08:00:41-08:00' })]);
    expect(previewCsv(buildCsv(['']), { log }).rows.duplicates.length).toBe(1);
});

test('another rating in the same minute is no duplicate', () => {
    const log = createLog([buildEntry('2025-02-03 08:00', 6)]);
    expect(previewCsv(buildCsv(['']), { log }).rows.duplicates.length).toBe(0);
});

/** The matching rule without any index: each row takes the oldest free entry, equal notes first. */
function matchByScanning(rows, entries) {
    const entriesByRow = new Map();
    for (const needsEqualNote of [true, false]) {
        for (const row of rows.filter(candidate => !entriesByRow.get(candidate))) {
            const isMatch = entry =>
                ![...entriesByRow.values()].includes(entry) &&
                entry.localDate === row.date &&
                getEntryTime(entry) === row.time &&
                entry.rating === row.rating &&
                (!needsEqualNote || entry.note === row.note);
            entriesByRow.set(row, entries.find(isMatch));
        }
    }
    return rows.map(row => entriesByRow.get(row)?.id ?? 'new');
}

test('rows in any order match the same entries as a scan of the log', () => {
    const values = fc.record({
        date: fc.constantFrom('2025-01-31', '2025-02-01', '2025-02-10'),
        time: fc.constantFrom('00:00', '00:01', '23:59'),
        rating: fc.constantFrom(1, 10),
        note: fc.constantFrom(null, 'a', '0 a'),
    });
    const valueLists = fc.array(values, { size: 'medium', maxLength: 40 });

    fc.assert(
        fc.property(valueLists, valueLists, (storedValues, fileValues) => {
            const log = createLog(
                storedValues.map(({ date, time, rating, note }, index) =>
                    buildEntry(`${date} ${time}`, rating, { id: `entry-${index}`, note })
                )
            );
            const rows = fileValues.map((row, line) => ({ ...row, line }));
            const rowsByDate = groupItems(rows, row => row.date);

            const { newRows, duplicates } = completeTask(separateDuplicates(rowsByDate, log));

            const outcomes = [...newRows.map(row => ({ row, entry: { id: 'new' } })), ...duplicates]
                .sort((first, second) => first.row.line - second.row.line)
                .map(({ entry }) => entry.id);
            expect(outcomes).toEqual(matchByScanning(rows, listAllEntries(log)));
        }),
        { seed: 1, numRuns: 500 }
    );
});
