import { parse } from 'papaparse';
import { sumValues } from '@shared/lib/collections';
import { isKnownHeader } from '../mapping/header-words';
import { containsDate } from '../values/date-parser';

// In order of preference for a tie: a comma also occurs in decimals and in notes.
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 32_000;
const SAMPLE_ROW_COUNT = 30;

/** Excel's `sep=;` line. A spreadsheet that saves it again pads it with empty cells. */
const SEPARATOR_DIRECTIVE = /^"?sep=([,;\t|])"?[,;\t ]*\n/i;

/** Rows that split into several cells with a date among them outweigh rows that merely split. */
function scoreRows(rows: readonly string[][]): number {
    const splitRows = rows.filter(cells => cells.length > 1);
    return sumValues(splitRows, cells => (containsDate(cells) ? SAMPLE_ROW_COUNT : 1));
}

// The detection in papaparse takes a two-column semicolon file with decimal commas for comma-separated.
export function detectDelimiter(text: string): string {
    const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
    const directive = SEPARATOR_DIRECTIVE.exec(sample);
    if (directive) return directive[1];

    const candidates = DELIMITERS.map(delimiter => ({
        delimiter,
        rows: parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT }).data,
    }));
    // The earliest known header decides, because later lines can be the inside of a multi-line note.
    for (let rowIndex = 0; rowIndex < SAMPLE_ROW_COUNT; rowIndex++) {
        const candidate = candidates.find(({ rows }) => isKnownHeader(rows[rowIndex] ?? []));
        if (candidate) return candidate.delimiter;
    }
    const scores = candidates.map(({ rows }) => scoreRows(rows));
    return DELIMITERS[scores.indexOf(Math.max(...scores))];
}
