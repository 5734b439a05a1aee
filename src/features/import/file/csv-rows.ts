import { parse, type ParseResult } from 'papaparse';
import type { IncrementalTask } from '@shared/lib/incremental-task';
import { ImportError } from './import-error';

export interface CsvRow {
    /** The 1-based line of the file on which the row starts. */
    readonly line: number;
    readonly cells: readonly string[];
}

const BATCH_ROW_COUNT = 4000;

function countLineBreaks(text: string): number {
    return text.match(/\n/g)?.length ?? 0;
}

export function hasContent(cell: string): boolean {
    return cell.trim() !== '';
}

/** papaparse recognizes a quoted cell only if the quote directly follows the delimiter. */
function removePaddingBeforeQuotes(text: string, delimiter: string): string {
    if (!text.includes(' "')) return text;
    // Matching each whole quoted cell keeps the search out of its content.
    return text.replace(
        new RegExp(`(^|[\n${delimiter}]) *("[^"]*(?:""[^"]*)*")(?= *(?:[\n${delimiter}]|$))`, 'g'),
        '$1$2'
    );
}

/** An open quote either reaches the end of the file or absorbs rows up to an unrelated quote. */
function findOpenQuoteIndex({ data, errors }: ParseResult<string[]>): number | undefined {
    const error = errors.find(
        ({ code, row = 0 }) => code === 'MissingQuotes' || data[row]?.some(cell => cell.includes('\n'))
    );
    return error?.index;
}

/** Returns the rows that have content. Throws once there are more than `maxRowCount`. */
export function* parseRows(fileText: string, delimiter: string, maxRowCount: number): IncrementalTask<CsvRow[]> {
    const text = removePaddingBeforeQuotes(fileText, delimiter);
    const rows: CsvRow[] = [];
    let line = 1;
    let cursor = 0;
    while (cursor < text.length) {
        // papaparse would strip a leading byte order mark without counting it in meta.cursor.
        while (text[cursor] === '\uFEFF') cursor++;
        const remainingText = text.slice(cursor);
        // Without `newline` papaparse is 100 times slower on Hermes. Fast mode would ignore `preview` while splitting.
        const batch = parse<string[]>(remainingText, {
            delimiter,
            newline: '\n',
            preview: BATCH_ROW_COUNT,
            fastMode: false,
        });
        const openQuoteIndex = findOpenQuoteIndex(batch);
        if (openQuoteIndex !== undefined) {
            throw new ImportError('openQuote', line + countLineBreaks(remainingText.slice(0, openQuoteIndex)));
        }
        const hasMultiLineCells = countLineBreaks(remainingText.slice(0, batch.meta.cursor - 1)) >= batch.data.length;
        for (const cells of batch.data) {
            if (cells.some(hasContent)) rows.push({ line, cells });
            line += hasMultiLineCells ? 1 + countLineBreaks(cells.join('')) : 1;
        }
        if (rows.length > maxRowCount) throw new ImportError('tooManyRows');
        cursor += batch.meta.cursor;
        yield cursor / text.length;
    }
    return rows;
}
