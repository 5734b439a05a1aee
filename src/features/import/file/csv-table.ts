import { MAX_CSV_BYTES, MAX_CSV_ROWS } from '@entities/entry/csv-format';
import type { IncrementalTask } from '@shared/lib/incremental-task';
import { isKnownHeader } from '../mapping/header-words';
import { containsDate } from '../values/date-parser';
import { hasContent, parseRows, type CsvRow } from './csv-rows';
import { decodeText } from './decode-text';
import { detectDelimiter } from './delimiter';
import { ImportError } from './import-error';

export interface CsvTable {
    readonly delimiter: string;
    /** If the file has no header, one empty name per column. */
    readonly header: readonly string[];
    /** Exceeds the header's length if some rows have surplus cells. */
    readonly columnCount: number;
    readonly rows: readonly CsvRow[];
}

const MAX_PREAMBLE_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 200;

function countFilledCells({ cells }: CsvRow): number {
    return cells.filter(hasContent).length;
}

function isNumeric(cell: string): boolean {
    return /^\d+([.,]\d+)?$/.test(cell.trim());
}

export function isDataRow(cells: readonly string[]): boolean {
    return cells.some(isNumeric) && containsDate(cells.slice(0, MAX_COLUMN_COUNT));
}

/** Skips title rows. `header` is undefined if the data starts without one. */
function locateData(rows: readonly CsvRow[]): { header?: CsvRow; dataIndex: number } {
    const preamble = rows
        .slice(0, MAX_PREAMBLE_ROW_COUNT)
        .map(row => ({ ...row, cells: row.cells.slice(0, MAX_COLUMN_COUNT) }));
    const knownHeaderIndex = preamble.findIndex(row => isKnownHeader(row.cells));
    if (knownHeaderIndex >= 0) return { header: preamble[knownHeaderIndex], dataIndex: knownHeaderIndex + 1 };

    const datedIndex = preamble.findIndex(row => countFilledCells(row) > 1 && containsDate(row.cells));
    if (datedIndex < 0) return { header: preamble[0], dataIndex: 1 };
    const headerIndex = preamble
        .slice(0, datedIndex)
        .findLastIndex(row => countFilledCells(row) > 1 && !row.cells.some(isNumeric));
    if (headerIndex >= 0) return { header: preamble[headerIndex], dataIndex: headerIndex + 1 };
    return { dataIndex: preamble.findIndex(row => countFilledCells(row) > 1) };
}

export function assertFileSize(byteCount: number): void {
    if (byteCount > MAX_CSV_BYTES) throw new ImportError('tooLarge');
}

/** Throws ImportError if the file as a whole cannot be used. */
export function* readCsvTable(bytes: Uint8Array): IncrementalTask<CsvTable> {
    assertFileSize(bytes.length);
    const text = decodeText(bytes).trimEnd();
    const delimiter = detectDelimiter(text);
    const allRows = yield* parseRows(text, delimiter, MAX_CSV_ROWS + MAX_PREAMBLE_ROW_COUNT);
    const { header, dataIndex } = locateData(allRows);
    // Data above the header, as in two joined files, is validated like any other row instead of being dropped.
    const rows = allRows
        .slice(0, dataIndex)
        .filter(row => isDataRow(row.cells))
        .concat(allRows.slice(dataIndex));
    if (rows.length === 0) throw new ImportError('empty');
    if (rows.length > MAX_CSV_ROWS) throw new ImportError('tooManyRows');

    const maxCellCount = rows.reduce((count, row) => Math.max(count, row.cells.length), header?.cells.length ?? 0);
    const columnCount = Math.min(maxCellCount, MAX_COLUMN_COUNT);
    const names = header?.cells.map(cell => cell.trim()) ?? new Array<string>(columnCount).fill('');
    return { delimiter, header: names, columnCount, rows };
}
