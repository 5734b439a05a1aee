import { listIntegers } from '@shared/lib/collections';
import type { CsvRow } from '../file/csv-rows';
import type { CsvTable } from '../file/csv-table';
import type { Columns } from '../mapping/import-mapping';

// A row with more cells than the header has an unquoted delimiter in a value, or a column without a name.

/** Rejoins an unquoted note such as `tired, but fine`. In prose, a space follows the delimiter. */
export function rejoinSplitNotes(table: CsvTable, noteIndex: number | null): CsvTable {
    const { header, columnCount, delimiter } = table;
    if (noteIndex === null || columnCount === header.length) return table;

    const rows = table.rows.map(({ line, cells }) => {
        const maxEndIndex = Math.min(cells.length, noteIndex + 1 + cells.length - header.length);
        let endIndex = noteIndex + 1;
        while (endIndex < maxEndIndex && /^ +\S/.test(cells[endIndex])) endIndex++;
        const note = cells.slice(noteIndex, endIndex).join(delimiter);
        return { line, cells: [...cells.slice(0, noteIndex), note, ...cells.slice(endIndex)] };
    });
    return { ...table, rows };
}

/**
 * An unquoted `6,5` in a comma-separated file would be read as 6. The returned function gives that text for a row
 * where it may have happened. Once one row has a cell too many, shorter rows are suspect too.
 */
export function createSplitRatingFinder(
    { header, columnCount, delimiter, rows }: CsvTable,
    ratingIndex: number
): (row: CsvRow) => string | null {
    function findSplitRating({ cells }: CsvRow): string | null {
        const text = `${cells[ratingIndex]},${cells[ratingIndex + 1]}`.trim();
        return /^\d+,\d\d?$/.test(text) ? text : null;
    }

    const hasSplitRating =
        delimiter === ',' &&
        columnCount > header.length &&
        rows.some(row => row.cells.length > header.length && findSplitRating(row) !== null);
    return hasSplitRating ? findSplitRating : () => null;
}

/** The unmapped columns that have a name or any content. */
export function listUnusedColumns({ header, columnCount, rows }: CsvTable, columns: Columns): number[] {
    return listIntegers(columnCount)
        .filter(index => !Object.values(columns).includes(index))
        .filter(index => header[index] || rows.some(row => row.cells[index]?.trim()));
}
