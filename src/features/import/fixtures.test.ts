import { formatEntry, listAllEntries } from '@test/factories';
import { importCsv, previewCsv } from '@test/import-helpers';
import { readFixture, readJsonFixture } from '@test/read-fixture';

const ANSWERS = {
    'either-date-order.csv': { question: 'dateOrder', choices: { dateOrder: 'dayFirst' } },
    'timestamps.csv': { question: 'ratingColumn', choices: { columns: { rating: 1, note: 2 } } },
    'no-header-five-levels.csv': {
        question: 'dateColumn',
        choices: { columns: { date: 0, rating: 1 }, ratingScale: 5 },
    },
    'daylio.csv': { question: 'ratingWords', choices: { wordRatings: { cosy: 7 } } },
};

const acceptedCases = Object.entries(readJsonFixture('import/expected.json')).filter(
    ([, expected]) => !expected.refused
);

describe.each(acceptedCases)('%s', (fileName, expected) => {
    const bytes = readFixture(`import/${fileName}`);
    const { question = null, choices } = ANSWERS[fileName] ?? {};

    test(`has the open question ${question}`, () => {
        expect(previewCsv(bytes).openQuestion).toBe(question);
    });

    test('gives the expected entries', () => {
        expect(listAllEntries(importCsv(bytes, choices)).map(formatEntry)).toEqual(expected.entries);
    });

    test('skips the expected lines', () => {
        const { skippedRows, otherCategoryLines } = previewCsv(bytes, choices).rows;
        expect([...skippedRows.map(row => row.line), ...otherCategoryLines]).toEqual(expected.skippedLines ?? []);
    });

    test('consists of duplicates on a second import', () => {
        const { newRows, duplicates } = previewCsv(bytes, { ...choices, log: importCsv(bytes, choices) }).rows;
        expect([newRows.length, duplicates.length]).toEqual([0, expected.entries.length]);
    });
});

test.each([
    ['open-quote.csv', 'reason=openQuote, line=3'],
    ['not-utf8.csv', 'reason=encoding'],
])('%s is rejected with %s', (fileName, expectedMessage) => {
    expect(() => previewCsv(readFixture(`import/${fileName}`))).toThrow(expectedMessage);
});
