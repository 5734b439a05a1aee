import { unescapeFormula } from '@entities/entry/csv-format';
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

function readTextCell(cell: string | undefined, isHtml: boolean | undefined): string {
    if (!cell) return '';
    return (isHtml ? convertHtmlToText(cell) : cell).trim();
}

export function readNote(cells: readonly string[], { columns, preset }: ImportMapping): string | null {
    const title = columns.noteTitle === null ? '' : readTextCell(cells[columns.noteTitle], preset?.hasHtmlNotes);
    const body = columns.note === null ? '' : readTextCell(cells[columns.note], preset?.hasHtmlNotes);
    const note = title !== '' && body !== '' ? `${title}\n${body}` : title + body;
    return note === '' ? null : unescapeFormula(note);
}
