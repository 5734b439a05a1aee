import { utils, writeXLSX, type CellObject, type WorkSheet } from 'xlsx/xlsx.mjs';
import { getEntryTime } from '@entities/entry/entry';
import type { DaySummary } from '@entities/statistics/day-summary';
import { UNIX_EPOCH_SERIAL } from '@shared/dates/calendar';
import { getMinuteOfDay, MINUTES_PER_DAY } from '@shared/dates/wall-time';
import { ENTRY_COLUMNS } from './csv-writer';

const DATE_FORMAT = 'yyyy-mm-dd';
const TIME_FORMAT = 'hh:mm';
const AVERAGE_FORMAT = '0.0';
// SheetJS would number these from 60, but ids below 164 are reserved and some readers then see plain numbers.
const FORMAT_TABLE = { 0: 'General', 164: DATE_FORMAT, 165: TIME_FORMAT, 166: AVERAGE_FORMAT };

// An underscore that would start an OOXML escape, and the characters that SheetJS writes as invalid XML.
const UNSAFE_CHARACTERS = /_(?=x[0-9a-f]{4})|[\ufffe\uffff]/gi;

function createTextCell(text: string): CellObject {
    const escapedText = text.replace(
        UNSAFE_CHARACTERS,
        character => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`
    );
    return { t: 's', v: escapedText };
}

/** A serial number, because SheetJS shifts Date cells by the time zone. */
function createDateCell(day: DaySummary): CellObject {
    return { t: 'n', v: day.dayNumber + UNIX_EPOCH_SERIAL, z: DATE_FORMAT };
}

function listEntryRows(day: DaySummary): CellObject[][] {
    const dateCell = createDateCell(day);
    return day.entries.map(entry => {
        const timeCell: CellObject = {
            t: 'n',
            v: getMinuteOfDay(getEntryTime(entry)) / MINUTES_PER_DAY,
            z: TIME_FORMAT,
        };
        const row: CellObject[] = [dateCell, timeCell, { t: 'n', v: entry.rating }];
        if (entry.note !== null) row.push(createTextCell(entry.note));
        return row;
    });
}

function createDailyRow(day: DaySummary): CellObject[] {
    return [createDateCell(day), { t: 'n', v: day.average, z: AVERAGE_FORMAT }, { t: 'n', v: day.entries.length }];
}

/** A dense worksheet: an array of rows that also carries the sheet's properties. */
function createSheet(columns: string[], columnWidths: number[], rows: CellObject[][]): WorkSheet {
    const ref = utils.encode_range({ s: { r: 0, c: 0 }, e: { r: rows.length, c: columns.length - 1 } });
    return Object.assign([columns.map(createTextCell)].concat(rows), {
        '!ref': ref,
        '!autofilter': { ref },
        '!cols': columnWidths.map(characterCount => ({ wch: characterCount })),
    });
}

export function writeWorkbook(days: readonly DaySummary[]): Uint8Array<ArrayBuffer> {
    const workbook = { ...utils.book_new(), SSF: FORMAT_TABLE };
    utils.book_append_sheet(
        workbook,
        createSheet(ENTRY_COLUMNS, [12, 9, 9, 70], days.flatMap(listEntryRows)),
        'Entries'
    );
    utils.book_append_sheet(
        workbook,
        createSheet(['date', 'average', 'count'], [12, 11, 9], days.map(createDailyRow)),
        'Daily'
    );
    // Without Node, `buffer` returns a Uint8Array directly, whereas `array` converts through a binary string.
    return writeXLSX(workbook, { type: 'buffer', bookType: 'xlsx', bookSST: true, compression: true });
}
