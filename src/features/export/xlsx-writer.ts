import { utils, writeXLSX, type CellObject, type WorkSheet } from 'xlsx/xlsx.mjs';
import { getEntryTime } from '@entities/entry/entry';
import type { DaySummary } from '@entities/statistics/day-summary';
import { getMinuteOfDay, MINUTES_PER_DAY } from '@shared/dates/wall-time';
import { ENTRY_COLUMNS } from './csv-writer';

// Dates and times are serial numbers, because SheetJS shifts Date cells by the time zone.
const UNIX_EPOCH_SERIAL = 25_569;

// An underscore that would start an OOXML escape, and the characters that SheetJS writes as invalid XML.
const UNSAFE_CHARACTERS = /_(?=x[0-9a-f]{4})|[\ufffe\uffff]/gi;

function createTextCell(text: string): CellObject {
    const escapedText = text.replace(
        UNSAFE_CHARACTERS,
        character => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`
    );
    return { t: 's', v: escapedText };
}

function createDateCell(day: DaySummary): CellObject {
    return { t: 'n', v: day.dayNumber + UNIX_EPOCH_SERIAL, z: 'yyyy-mm-dd' };
}

function listEntryRows(day: DaySummary): CellObject[][] {
    const dateCell = createDateCell(day);
    return day.entries.map(entry => {
        const timeCell: CellObject = { t: 'n', v: getMinuteOfDay(getEntryTime(entry)) / MINUTES_PER_DAY, z: 'hh:mm' };
        const row: CellObject[] = [dateCell, timeCell, { t: 'n', v: entry.rating }];
        if (entry.note !== null) row.push(createTextCell(entry.note));
        return row;
    });
}

function createDailyRow(day: DaySummary): CellObject[] {
    return [createDateCell(day), { t: 'n', v: day.average, z: '0.0' }, { t: 'n', v: day.entries.length }];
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
    const workbook = utils.book_new();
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
    const buffer: ArrayBuffer = writeXLSX(workbook, {
        type: 'array',
        bookType: 'xlsx',
        bookSST: true,
        compression: true,
    });
    return new Uint8Array(buffer);
}
