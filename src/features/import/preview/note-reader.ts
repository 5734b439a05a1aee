import { unescapeFormula } from '@entities/entry/csv-format';
import type { CsvTable } from '../file/csv-table';
import type { ImportMapping } from '../mapping/import-mapping';

const HTML_ENTITIES: Readonly<Record<string, string>> = {
    '&amp;': '&',
    '&lt;': '<',
    '&gt;': '>',
    '&quot;': '"',
    '&#39;': "'",
    '&nbsp;': ' ',
};

function convertHtmlToText(html: string): string {
    return html
        .replace(/<br\s*\/?>|<\/(li|p|div)>/gi, '\n')
        .replace(/<\/?[a-z][^<>]*>/gi, '')
        .replace(/&#?\w+;/g, entity => HTML_ENTITIES[entity] ?? entity);
}

export function createNoteReader(
    { header, delimiter }: CsvTable,
    { columns, preset }: ImportMapping
): (cells: readonly string[]) => string | null {
    function readCell(cells: readonly string[], columnIndex: number): string {
        // Cells beyond the last column are the rest of an unquoted note that contains the delimiter.
        const hasOverflow = cells.length > header.length && columnIndex === header.length - 1;
        const cell = hasOverflow
            ? cells.slice(columnIndex, cells.findLastIndex(text => text.trim() !== '') + 1).join(delimiter)
            : cells[columnIndex];
        if (!cell) return '';
        return (preset?.hasHtmlNotes ? convertHtmlToText(cell) : cell).trim();
    }

    return cells => {
        const title = columns.noteTitle === null ? '' : readCell(cells, columns.noteTitle);
        const body = columns.note === null ? '' : readCell(cells, columns.note);
        const note = title !== '' && body !== '' ? `${title}\n${body}` : title + body;
        return note === '' ? null : unescapeFormula(note);
    };
}
