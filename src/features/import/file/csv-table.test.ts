import * as fc from 'fast-check';
import { formatEntry, listAllEntries } from '@test/factories';
import { importCsv, previewCsv } from '@test/import-helpers';
import { LANGUAGE_TAGS } from '@shared/i18n/languages';
import { loadTranslations } from '@shared/i18n/translations';
import { countSkippedRows } from '../preview/build-preview';
import { ImportError } from './import-error';

test.each([
    ['reordered, padded and capitalized columns', ' Note , RATING,Date \n"a, b", 7 , 2025-02-03\n,4,2025-02-14'],
    ['padding before a quoted cell', 'date, rating, note\n2025-02-03, 7, "a, b"\n2025-02-14, 4, ""'],
    ['an unquoted note with the delimiter', 'date,rating,note\n2025-02-03,7,a, b\n2025-02-14,4,,,'],
    ['an unquoted note before other columns', 'date,note,rating\n2025-02-03,a, b,7\n2025-02-14,,4'],
    ['a surplus cell after the note', 'date,rating,note\n2025-02-03,7,"a, b",extra\n2025-02-14,4,,extra'],
    ['data above the header', '2025-02-03,7,"a, b"\ndate,rating,note\n2025-02-14,4,'],
    ['extra columns and short rows', 'id,date,rating,note,sleep\n1,2025-02-03,7,"a, b",8\n2,2025-02-14,4'],
    ['tabs', 'date\trating\tnote\n2025-02-03\t7\ta, b\n2025-02-14\t4\t'],
    ['semicolons and decimal commas', 'date;rating;note\n03.02.2025;6,5;a, b\n14.02.2025;4,0;'],
    ['a separator directive', 'sep=|\ndate|rating|note\n2025-02-03|7|a, b\n2025-02-14|4|'],
    ['mixed line ends', 'date,rating,note\r2025-02-03,7,"a, b"\r\n2025-02-14,4,\n'],
    [
        'a dated title row and empty rows',
        'Exported,2025-03-01\n\n,,\ndate,rating,note\n \n2025-02-03,7,"a, b"\n,,\n2025-02-14,4,\n\n',
    ],
    ['two byte order marks', '\uFEFF\uFEFF"date",rating,note\n2025-02-03,7,"a, b"\n2025-02-14,4,'],
    ['stray quotes', 'date,rating,note\n\'2025-02-03,7","a, b"\n“2025-02-14”,\'4\','],
    ['units in the header', 'Date:,Mood (1-10),Comments\n2025-02-03,7/10,"a, b"\n2025-02-14,4 / 10,'],
])('a file with %s equals the clean file', (_name, content) => {
    expect(listAllEntries(importCsv(content)).map(formatEntry)).toEqual([
        '2025-02-03 12:00 7 a, b',
        '2025-02-14 12:00 4',
    ]);
});

test.each(LANGUAGE_TAGS)('every %s header word matches its own field', language => {
    for (const [field, words] of Object.entries(loadTranslations(language).import.headerWords)) {
        for (const word of words.split(',')) {
            expect([word, previewCsv(`unknown,${word}\n2025-02-03,7`).mapping.columns[field]]).toEqual([word, 1]);
        }
    }
});

test('a column named rating takes priority over other header words', () => {
    expect(previewCsv('date,mood,rating\n2025-02-03,1,7').mapping.columns.rating).toBe(2);
});

test("a language's main header word takes priority over a lesser English one", () => {
    expect(previewCsv('Datum;Stimmung;remark;Notiz\n03.02.2025;7;a;b').mapping.columns.note).toBe(3);
});

test('an invalid first row of a file without a header is reported, not taken for the header', () => {
    const { rows } = previewCsv('2025-02-30,5\n2025-03-01,6', { columns: { date: 0, rating: 1 } });
    expect(rows.skippedRows).toEqual([{ line: 1, reason: 'invalidDate', value: '2025-02-30' }]);
});

test('line numbers stay correct across parser batches and multi-line notes', () => {
    const content = `date,rating,note\n${'2025-02-03,7,"a\nb"\n\n'.repeat(5000)}2025-02-03,11,`;
    expect(previewCsv(content).rows.skippedRows).toEqual([{ line: 15_002, reason: 'invalidRating', value: '11' }]);
});

test('exactly 50,000 rows are accepted', () => {
    expect(previewCsv(`date,rating\n${'2025-02-03,7\n'.repeat(50_000)}`).rows.newRows).toHaveLength(50_000);
});

test.each([
    ['no bytes', '', 'empty'],
    ['only a header', 'date,rating\n\n', 'empty'],
    ['a ZIP signature', Buffer.from('PK\x03\x04\x14\0'), 'archive'],
    ['a PNG signature', Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1'), 'binary'],
    ['zero bytes', Buffer.alloc(100), 'binary'],
    ['UTF-16', Buffer.from('\uFEFFdate,rating', 'utf16le'), 'encoding'],
    ['more than 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), 'tooLarge'],
    ['50,001 rows', `date,rating\n${'2025-02-03,7\n'.repeat(50_001)}`, 'tooManyRows'],
    [
        'an open quote before another quoted cell',
        'date,rating,note\n2025-02-03,7,"open\n2025-02-04,6,"closed"\n',
        'openQuote, line=2',
    ],
    [
        'an open quote after a multi-line note',
        'date,rating,note\n2025-02-03,7,"a\nb"\n2025-02-04,6,"open\n',
        'openQuote, line=4',
    ],
])('a file with %s is rejected', (_name, content, expectedReason) => {
    expect(() => previewCsv(content)).toThrow(`reason=${expectedReason}`);
});

test('any bytes give a preview whose counts add up, or an ImportError', () => {
    const token = fc.constantFrom(
        ...',;\t\n\r" \0\uFEFF',
        ',',
        '\n',
        'date',
        'rating',
        'sep=;',
        '2025-02-03',
        '1/2/25',
        '7',
        '6,5',
        '8:30',
        'May',
        'constructor',
        '__proto__'
    );
    const text = fc.array(token, { maxLength: 60, size: 'max' }).map(tokens => tokens.join(''));
    const content = fc.oneof(
        fc.uint8Array({ size: 'medium' }),
        text,
        text.map(body => `date,rating,note\n${body}`)
    );

    fc.assert(
        fc.property(content, bytes => {
            try {
                const { table, rows, openQuestion } = previewCsv(bytes);
                if (rows === null) return openQuestion !== null;
                return rows.newRows.length + rows.duplicates.length + countSkippedRows(rows) === table.rows.length;
            } catch (error) {
                return error instanceof ImportError;
            }
        }),
        { seed: 1, numRuns: 3000 }
    );
});
