import * as fc from 'fast-check';
import { buildEntry, formatEntry, listAllEntries } from '@test/factories';
import { importCsv } from '@test/import-helpers';
import { readFixture } from '@test/read-fixture';
import { normalizeNote } from '@entities/entry/entry';
import { createLog, EMPTY_LOG } from '@entities/entry/log';
import { addDays } from '@shared/dates/calendar';
import { getWallTime } from '@shared/dates/wall-time';
import { listIntegers } from '@shared/lib/collections';
import { writeCsvParts } from './csv-writer';

function writeCsvTexts(entries) {
    return writeCsvParts(entries).map(bytes => Buffer.from(bytes).toString());
}

function reimportEntries(entries) {
    return listAllEntries(writeCsvParts(entries).reduce((log, part) => importCsv(part, { log }), EMPTY_LOG));
}

test('the file has a BOM, CRLF line ends and quoted notes', () => {
    const entries = [buildEntry('2026-01-02 08:05', 7, { note: 'a, "b"\nc' }), buildEntry('2026-01-03 21:00', 10)];
    expect(writeCsvTexts(entries)).toEqual([
        '\uFEFFdate,time,rating,note\r\n2026-01-02,08:05,7,"a, ""b""\nc"\r\n2026-01-03,21:00,10,""\r\n',
    ]);
});

test.each([
    ['=1+1', "'=1+1"],
    ['+49', "'+49"],
    ['- tired', "'- tired"],
    ['@home', "'@home"],
    ["'=1", "''=1"],
    ["'tis", "'tis"],
])('the note %s is written as %s', (note, expectedCell) => {
    expect(writeCsvTexts([buildEntry('2026-01-02', 5, { note })])[0]).toContain(`,5,"${expectedCell}"\r\n`);
});

test('the reference log survives an import and an export byte for byte', () => {
    const original = readFixture('log.csv');
    expect(writeCsvTexts(listAllEntries(importCsv(original)))).toEqual([original.toString()]);
});

test('any log survives an export and an import', () => {
    const noteCharacter = fc.oneof(
        fc.constantFrom(...'"\',;\t\n\r =+-@\0\uFEFF'),
        fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })
    );
    const note = fc.oneof(
        fc.string({ unit: noteCharacter }),
        fc.string({ unit: noteCharacter, minLength: 500, maxLength: 500 }),
        fc.constantFrom('sep=;', 'a\n2026-01-01;5\n2026-01-02;6', 'date,rating')
    );
    const entry = fc
        .tuple(fc.nat(20_000), fc.nat(1439), fc.integer({ min: 1, max: 10 }), note)
        .map(([dayNumber, minute, rating, text]) =>
            buildEntry(`${addDays('1970-01-01', dayNumber)} ${getWallTime(minute)}`, rating, {
                note: normalizeNote(text),
            })
        );

    fc.assert(
        fc.property(fc.array(entry, { minLength: 1 }), unsortedEntries => {
            const entries = listAllEntries(createLog(unsortedEntries));
            expect(reimportEntries(entries).map(formatEntry)).toEqual(entries.map(formatEntry));
        }),
        { seed: 1, numRuns: 400 }
    );
});

describe.each([
    ['more than 50,000 rows', 50_001, null],
    ['more than 5 MB', 3600, '語'.repeat(500)],
])('an export of %s', (_name, entryCount, note) => {
    const entries = listIntegers(entryCount).map(index =>
        buildEntry(addDays('2010-01-01', Math.floor(index / 17)), 5, { note })
    );

    test('is split between two days', () => {
        const [firstDates, secondDates] = writeCsvTexts(entries).map(text => text.match(/^\d{4}-\d\d-\d\d/gm));
        expect(secondDates[0]).toBe(addDays(firstDates.at(-1), 1));
    });

    test('can be imported part by part', () => {
        expect(reimportEntries(entries)).toHaveLength(entryCount);
    });
});
