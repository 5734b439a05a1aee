import { isNoteTooLong, MAX_NOTE_LENGTH } from '@entities/entry/entry';
import type { IsoDate } from '@shared/dates/calendar';
import { visitItems, type IncrementalTask } from '@shared/lib/incremental-task';
import { truncateCodePoints } from '@shared/lib/text';
import type { CsvRow } from '../file/csv-rows';
import type { CsvTable } from '../file/csv-table';
import type { Columns, ImportMapping } from '../mapping/import-mapping';
import type { DateOrder } from '../values/date-parser';
import type { DateColumn } from './date-column';
import { createDateReader, createRatingReader, createTimeReader } from './field-readers';
import type { ImportRow, RowError, SkippedRow } from './import-row';
import { readNote } from './note-reader';
import { createSplitRatingFinder } from './surplus-cells';

interface RowContext {
    readonly mapping: ImportMapping;
    readonly dateColumn: DateColumn;
    readonly dateOrder: DateOrder;
    readonly ratingIndex: number;
    readonly hasWordTable: boolean;
    readonly today: IsoDate;
}

interface ValidatedRows {
    readonly validRows: ImportRow[];
    readonly skippedRows: SkippedRow[];
    readonly longNoteLines: number[];
}

function getTimeCell(cells: readonly string[], columns: Columns): string {
    const timeCell = columns.time === null ? '' : (cells[columns.time] ?? '').trim();
    if (columns.minute === null || timeCell === '') return timeCell;
    return `${timeCell}:${cells[columns.minute] ?? ''}`;
}

export function* readRows(table: CsvTable, context: RowContext): IncrementalTask<ValidatedRows> {
    const { mapping, dateColumn, ratingIndex } = context;
    const readDate = createDateReader(dateColumn, context.dateOrder, context.today);
    const readTime = createTimeReader();
    const readRating = createRatingReader(mapping, context.hasWordTable);
    const findSplitRating = createSplitRatingFinder(table, ratingIndex);
    const result: ValidatedRows = { validRows: [], skippedRows: [], longNoteLines: [] };

    function readRow(csvRow: CsvRow, rowIndex: number): ImportRow | RowError {
        const { line, cells } = csvRow;
        const dateCell = dateColumn.cells[rowIndex];
        const date = readDate(dateCell[0]);
        if (typeof date === 'object') return date;
        const splitRating = findSplitRating(csvRow);
        if (splitRating !== null) return { reason: 'splitRating', value: splitRating };
        const rating = readRating(cells[ratingIndex] ?? '');
        if (typeof rating === 'object') return rating;
        const time = readTime(getTimeCell(cells, mapping.columns) || dateCell[1]);
        if (typeof time === 'object') return time;

        const note = readNote(cells, mapping);
        if (note === null || !isNoteTooLong(note)) return { line, date, time, rating, note };
        result.longNoteLines.push(line);
        if (mapping.longNotePolicy !== 'shorten') return { reason: 'longNote', value: '' };
        return { line, date, time, rating, note: truncateCodePoints(note, MAX_NOTE_LENGTH).trimEnd() };
    }

    yield* visitItems(table.rows, (csvRow, rowIndex) => {
        const row = readRow(csvRow, rowIndex);
        if ('reason' in row) result.skippedRows.push({ line: csvRow.line, reason: row.reason, value: row.value });
        else result.validRows.push(row);
    });
    return result;
}
