// Rules that the CSV export and import share, so that every export can be imported.

export const MAX_CSV_MEGABYTES = 5;
export const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * 1024 * 1024;
export const MAX_CSV_ROWS = 50_000;

const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

/** Prevents a spreadsheet from evaluating `note`. `unescapeFormula` is the exact inverse. */
export function escapeFormula(note: string): string {
    return FORMULA_PREFIX.test(note) ? `'${note}` : note;
}

export function unescapeFormula(cell: string): string {
    return cell.startsWith("'") && FORMULA_PREFIX.test(cell) ? cell.slice(1) : cell;
}
