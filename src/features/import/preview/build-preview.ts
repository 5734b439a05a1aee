import type { Log } from '@entities/entry/log';
import type { DateRange, IsoDate } from '@shared/dates/calendar';
import { groupItems } from '@shared/lib/collections';
import { scaleProgress, type IncrementalTask } from '@shared/lib/incremental-task';
import type { CsvRow } from '../file/csv-rows';
import { isDataRow, type CsvTable } from '../file/csv-table';
import { normalizeHeader } from '../mapping/header-words';
import type { ImportMapping } from '../mapping/import-mapping';
import type { DateOrder } from '../values/date-parser';
import { analyzeDateColumn, type DateColumn } from './date-column';
import { separateDuplicates, type Duplicate } from './duplicates';
import type { ImportRow, SkippedRow } from './import-row';
import { analyzeRatingColumn, type RatingWord } from './rating-column';
import { readRows } from './read-rows';
import { listUnusedColumns, rejoinSplitNotes } from './surplus-cells';

/** Every data row of the file is in exactly one of the four row collections. */
export interface PreviewRows {
    readonly newRows: readonly ImportRow[];
    readonly duplicates: readonly Duplicate[];
    readonly skippedRows: readonly SkippedRow[];
    /** Rows of a preset's other categories, such as symptoms. They count as skipped. */
    readonly otherCategoryLines: readonly number[];
    readonly longNoteLines: readonly number[];
    /** The first new row whose note may have absorbed other rows between two stray quotes. */
    readonly embeddedRowsLine: number | null;
    readonly dateRange: DateRange | null;
}

export interface ImportPreview {
    /** The next choice that the user must make before importing. */
    readonly openQuestion: 'dateColumn' | 'ratingColumn' | 'dateOrder' | 'ratingWords' | 'longNotes' | null;
    readonly dateExample: DateColumn['example'];
    readonly dateOrder: DateOrder | null;
    readonly ratingWords: readonly RatingWord[];
    readonly offersFiveLevels: boolean;
    readonly unusedColumnIndexes: readonly number[];
    /** Null until the columns and the date order are known. */
    readonly rows: PreviewRows | null;
}

const EMPTY_PREVIEW = {
    dateExample: null,
    dateOrder: null,
    ratingWords: [],
    offersFiveLevels: false,
    unusedColumnIndexes: [],
    rows: null,
};

function separateMoodRows(
    rows: readonly CsvRow[],
    { columns: { category }, preset }: ImportMapping
): [moodRows: readonly CsvRow[], otherRows: CsvRow[]] {
    if (category === null) return [rows, []];
    const isMoodRow = (row: CsvRow): boolean => row.cells[category]?.trim().toLowerCase() === preset?.moodCategory;
    return [rows.filter(isMoodRow), rows.filter(row => !isMoodRow(row))];
}

function findDateRange(dates: Iterable<IsoDate>): DateRange | null {
    const sortedDates = [...dates].sort();
    return sortedDates.length === 0 ? null : { start: sortedDates[0], end: sortedDates[sortedDates.length - 1] };
}

function hasEmbeddedRow({ note }: ImportRow, delimiter: string): boolean {
    if (!note?.includes('\n')) return false;
    return note
        .split('\n')
        .slice(1)
        .some(line => isDataRow(line.split(delimiter)));
}

export function countSkippedRows({ skippedRows, otherCategoryLines }: PreviewRows): number {
    return skippedRows.length + otherCategoryLines.length;
}

export function* buildPreview(
    fileTable: CsvTable,
    mapping: ImportMapping,
    log: Log,
    today: IsoDate
): IncrementalTask<ImportPreview> {
    const { date: dateIndex, rating: ratingIndex } = mapping.columns;
    if (dateIndex === null) return { ...EMPTY_PREVIEW, openQuestion: 'dateColumn' };
    if (ratingIndex === null) return { ...EMPTY_PREVIEW, openQuestion: 'ratingColumn' };

    const table = rejoinSplitNotes(fileTable, mapping.columns.note);
    const [moodRows, otherRows] = separateMoodRows(table.rows, mapping);
    const dateColumn = yield* scaleProgress(analyzeDateColumn(moodRows, dateIndex), 0, 0.4);
    const { words, fitsFiveLevels } = analyzeRatingColumn(moodRows, ratingIndex);
    const dateOrder = mapping.dateOrder ?? dateColumn.detectedOrder;
    const choices = {
        dateExample: dateColumn.example,
        dateOrder,
        ratingWords: words,
        // A column named `rating` is on the 1–10 scale by definition.
        offersFiveLevels: fitsFiveLevels && normalizeHeader(table.header[ratingIndex] ?? '') !== 'rating',
        unusedColumnIndexes: listUnusedColumns(table, mapping.columns),
    };
    if (dateOrder === null) return { ...choices, rows: null, openQuestion: 'dateOrder' };

    const rowContext = { mapping, dateColumn, dateOrder, ratingIndex, hasWordTable: words.length > 0, today };
    const { validRows, skippedRows, longNoteLines } = yield* scaleProgress(
        readRows({ ...table, rows: moodRows }, rowContext),
        0.4,
        0.7
    );
    const rowsByDate = groupItems(validRows, row => row.date);
    const { newRows, duplicates } = yield* scaleProgress(separateDuplicates(rowsByDate, log), 0.7, 1);
    const rows = {
        newRows,
        duplicates,
        skippedRows,
        otherCategoryLines: otherRows.map(row => row.line),
        longNoteLines,
        embeddedRowsLine: newRows.find(row => hasEmbeddedRow(row, table.delimiter))?.line ?? null,
        dateRange: findDateRange(rowsByDate.keys()),
    };

    if (words.some(word => !mapping.wordRatings.has(word.key))) {
        return { ...choices, rows, openQuestion: 'ratingWords' };
    }
    const needsNotePolicy = longNoteLines.length > 0 && mapping.longNotePolicy === null;
    return { ...choices, rows, openQuestion: needsNotePolicy ? 'longNotes' : null };
}
