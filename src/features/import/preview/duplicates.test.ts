import { buildEntry, listAllEntries } from '@test/factories';
import { importCsv, previewCsv } from '@test/import-helpers';
import { createLog } from '@entities/entry/log';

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
