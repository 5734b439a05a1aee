import { strFromU8, unzipSync } from 'fflate';
import { buildEntry } from '@test/factories';
import { createLog, getLogRange } from '@entities/entry/log';
import { getDaySummaries } from '@entities/statistics/day-summary';
import { writeWorkbook } from './xlsx-writer';

// The browser tests read whole workbooks with another library. These tests check the XML that it does not expose.
function readPart(path, note) {
    const log = createLog([buildEntry('2026-01-02 17:00', 7, { note })]);
    return strFromU8(unzipSync(writeWorkbook(getDaySummaries(log, getLogRange(log))))[path]);
}

test.each([
    ['a control character', 'a\u0001b', 'a_x0001_b'],
    ['a literal escape sequence', '_x000D_', '_x005F_x000D_'],
    ['a character that XML forbids', 'a\uffff', 'a_xFFFF_'],
])('a note with %s is escaped as OOXML requires', (_name, note, expectedText) => {
    expect(readPart('xl/sharedStrings.xml', note)).toContain(`<t>${expectedText}</t>`);
});

test('a note that looks like a formula is a string cell', () => {
    expect(readPart('xl/worksheets/sheet1.xml', '=1+1')).toMatch(/<c r="D2" t="s"><v>\d+<\/v><\/c>/);
});

test.each([
    ['sheet1', 'A1:D2'],
    ['sheet2', 'A1:C2'],
])('%s has a filter over %s', (sheetName, expectedRange) => {
    expect(readPart(`xl/worksheets/${sheetName}.xml`, null)).toContain(`<autoFilter ref="${expectedRange}"/>`);
});

// Excel gives a formula the format of its range, so an integer format would display an average of 5.6 as 6.
test.each([
    ['rating', 'sheet1', 7],
    ['count', 'sheet2', 1],
])('a %s has no number format', (_name, sheetName, expectedValue) => {
    expect(readPart(`xl/worksheets/${sheetName}.xml`, null)).toContain(`<c r="C2"><v>${expectedValue}</v></c>`);
});

test('a time has full precision, so a lookup finds it equal to the typed time', () => {
    expect(readPart('xl/worksheets/sheet1.xml', null)).toContain(`<v>${17 / 24}</v>`);
});
