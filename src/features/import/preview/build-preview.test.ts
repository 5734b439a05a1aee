import { importCsv, previewCsv } from '@test/import-helpers';
import { formatEntry, listAllEntries } from '@test/factories';

/** The stored value of `field`, or the reason why the row is skipped. */
function readCell(field, cell) {
    const cells = { date: '2025-02-03', time: '', rating: '5', [field]: cell };
    const { newRows, skippedRows } = previewCsv(
        `date;time;rating\n${cells.date};${cells.time};${cells.rating}\n2025-01-01;;5`
    ).rows;
    return skippedRows[0]?.reason ?? newRows[0][field];
}

function previewDates(dates) {
    return previewCsv(`date,rating\n${dates.map(date => `${date},5`).join('\n')}`);
}

test.each([
    '2025-02-13',
    '2025/2/13',
    '2025.02.13',
    '20250213',
    '13.02.2025',
    '13. 2. 2025',
    '13.2.25',
    '13/02/2025',
    '2/13/25',
    '13-02-2025',
    '13th Feb 2025',
    'February 13, 2025',
    '13-Feb-25',
    'Thursday, 13 February 2025',
    'Thu 13/02/2025',
    '13. Februar 2025',
    '13 févr. 2025',
    'jue., 13 de febrero de 2025',
    '13 февраля 2025 г.',
    '2025年2月13日',
    '٢٠٢٥-٠٢-١٣',
    '2025-02-13T23:30:00Z',
    'Feb 13, 2025 at 9:05 PM',
])('the date "%s" is 2025-02-13', cell => {
    expect(readCell('date', cell)).toBe('2025-02-13');
});

test.each([
    ['', 'missingDate'],
    ['2025-02-30', 'invalidDate'],
    ['31.04.2025', 'invalidDate'],
    ['Feb 13', 'invalidDate'],
    ['45701', '2025-02-13'],
    ['2025', 'invalidDate'],
    ['1969-12-31', 'earlyDate'],
    ['1970-01-01', '1970-01-01'],
    ['2026-11-27', '2026-11-27'],
    ['2026-11-28', 'futureDate'],
    ['13.02.99', 'futureDate'],
])('the date "%s" gives %s', (cell, expected) => {
    expect(readCell('date', cell)).toBe(expected);
});

test.each([
    ['', '12:00'],
    ['8:05', '08:05'],
    ['21:05:59', '21:05'],
    ['21:05:44.123+02:00', '21:05'],
    ['9:05:10 PM', '21:05'],
    ['12:10 a.m.', '00:10'],
    ['12:10\u202fPM', '12:10'],
    ['7pm', '19:00'],
    ['8.30', '08:30'],
    ['8h30', '08:30'],
    ['8:30 Uhr', '08:30'],
    ['0830', '08:30'],
    ['24:00', 'invalidTime'],
    ['8:60', 'invalidTime'],
    ['13:00 pm', 'invalidTime'],
    ['0.35', 'invalidTime'],
    ['evening', 'invalidTime'],
])('the time "%s" gives %s', (cell, expected) => {
    expect(readCell('time', cell)).toBe(expected);
});

test.each([
    ['6.5', 7],
    ['6,5', 7],
    ['6.49', 6],
    ['10.0', 10],
    ['7/10', 7],
    ['0.5', 'invalidRating'],
    ['10.4', 'invalidRating'],
    ['-3', 'invalidRating'],
    ['1e1', 'invalidRating'],
    ['3/5', 'otherScale'],
    ['', 'missingRating'],
])('the rating "%s" gives %s', (cell, expected) => {
    expect(readCell('rating', cell)).toBe(expected);
});

test.each([
    '2025. 2. 13. 오후 8:30',
    '2025/02/13 下午 8:30',
    '2025年2月13日(木) 午後8:30',
    '13.02.2025 ÖS 8:30',
    '2025-02-13 PM 8:30',
    '2025/02/13 8:30:12 PM GMT+1',
    '2025/02/13 8:30:12 PM EST',
    '2025-02-13 20:30 GMT+5:30',
    '13.2.2025 klo 20.30',
    '13 Feb 2025, Thu 20:30',
])('the timestamp "%s" is 2025-02-13 20:30', cell => {
    expect(previewCsv(`date;rating\n${cell};5`).rows.newRows).toMatchObject([{ date: '2025-02-13', time: '20:30' }]);
});

test.each([
    ['2025-02-13 evening 8:30', 'invalidTime'],
    ['Jan 5 10am', 'invalidDate'],
])('the timestamp "%s" is skipped as %s instead of being misread', (cell, expectedReason) => {
    expect(readCell('date', cell)).toBe(expectedReason);
});

test('slashed dates with two-digit years can be read year first', () => {
    expect(previewCsv('date,rating\n26/01/05,5', { dateOrder: 'yearFirst' }).rows.newRows[0].date).toBe('2026-01-05');
});

test('one split rating makes a row without surplus cells suspect too', () => {
    const { skippedRows } = previewCsv('date,rating,note\n2025-02-03,6,5\n2025-02-04,7,5,ok').rows;
    expect(skippedRows.map(row => row.value)).toEqual(['6,5', '7,5']);
});

test('a surplus cell is named as a column that is not imported', () => {
    expect(previewCsv('date,rating\n2025-02-03,6,new medication').unusedColumnIndexes).toEqual([2]);
});

test('rows between two stray quotes are pointed out', () => {
    const { rows } = previewCsv('date,rating,note\n2025-02-03,6,"tired\n2025-02-04,4,new TV 55"');
    expect(rows.embeddedRowsLine).toBe(2);
});

test('a wall time that the process time zone skipped is kept', () => {
    expect(previewCsv('date,rating\n2025-09-07 00:30,5').rows.newRows).toMatchObject([
        { date: '2025-09-07', time: '00:30' },
    ]);
});

test('an unquoted decimal comma in a comma-separated file is not read as its integer part', () => {
    expect(previewCsv('date,rating\n2025-02-03,6,5').rows.skippedRows).toEqual([
        { line: 2, reason: 'splitRating', value: '6,5' },
    ]);
});

test.each([
    [['03/02/2025', '13/02/2025'], 'dayFirst'],
    [['03/02/2025', '02/13/2025'], 'monthFirst'],
    [['03.02.2025', '04.02.2025'], 'dayFirst'],
    [['02/02/2025'], 'dayFirst'],
    [['03/02/2025', '04/02/2025'], null],
    [['13/02/2025', '02/13/2025'], null],
    [['03.02.2025', '02.13.2025'], null],
    [['25-02-03', '25-02-04'], null],
])('the dates %j determine the order %s', (dates, expectedOrder) => {
    expect(previewDates(dates).dateOrder).toBe(expectedOrder);
});

test('no row is interpreted while the date order is open', () => {
    expect(previewDates(['03/02/2025'])).toMatchObject({ openQuestion: 'dateOrder', rows: null });
});

test.each([
    ['mood', 5, true],
    ['mood', 6, false],
    ['rating', 5, false],
])('for a column "%s" with maximum %d, offersFiveLevels is %s', (name, maximum, expected) => {
    expect(previewCsv(`date,${name}\n2025-02-03,${maximum}`).offersFiveLevels).toBe(expected);
});

test('values up to 5 are not rescaled unless the user chooses it', () => {
    expect(previewCsv('date,mood\n2025-02-03,5').rows.newRows[0].rating).toBe(5);
});

test('word ratings are counted regardless of case', () => {
    expect(previewCsv('date,mood\n2025-02-03,low\n2025-02-04,Fine\n2025-02-05,fine ').ratingWords).toEqual([
        { key: 'fine', label: 'Fine', rowCount: 2 },
        { key: 'low', label: 'low', rowCount: 1 },
    ]);
});

test('the rows of a word can be skipped', () => {
    const log = importCsv('date,mood\n2025-02-03,low\n2025-02-04,n/a', { wordRatings: { low: 2, 'n/a': null } });
    expect(listAllEntries(log).map(formatEntry)).toEqual(['2025-02-03 12:00 2']);
});

describe('a note of 501 code points', () => {
    const content = `date,rating,note\n2025-02-03,5,${'🙂'.repeat(500)}\n2025-02-04,5,${'🙂'.repeat(501)}`;

    test('waits for a choice', () => {
        expect(previewCsv(content)).toMatchObject({ openQuestion: 'longNotes', rows: { longNoteLines: [3] } });
    });

    test('can be shortened', () => {
        expect(previewCsv(content, { longNotePolicy: 'shorten' }).rows.newRows[1].note).toBe('🙂'.repeat(500));
    });

    test('can be skipped', () => {
        expect(previewCsv(content, { longNotePolicy: 'skip' })).toMatchObject({
            openQuestion: null,
            rows: { skippedRows: [{ line: 3, reason: 'longNote' }] },
        });
    });
});
