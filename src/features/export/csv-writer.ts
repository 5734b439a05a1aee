import { escapeFormula, MAX_CSV_BYTES, MAX_CSV_ROWS } from '@entities/entry/csv-format';
import { getEntryTime, type Entry } from '@entities/entry/entry';

export const ENTRY_COLUMNS = ['date', 'time', 'rating', 'note'];

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

function formatRow(entry: Entry): string {
    const note = entry.note === null ? '' : escapeFormula(entry.note).replaceAll('"', '""');
    return `${entry.localDate},${getEntryTime(entry)},${entry.rating},"${note}"`;
}

function encodeCsv(entries: readonly Entry[]): Uint8Array<ArrayBuffer> {
    const header = BYTE_ORDER_MARK + ENTRY_COLUMNS.join(',') + LINE_END;
    return new TextEncoder().encode(header + entries.map(formatRow).join(LINE_END) + LINE_END);
}

/** A day boundary near the middle. Falls inside a day only if all entries are of that day. */
function findSplitIndex(entries: readonly Entry[]): number {
    const middleIndex = Math.floor(entries.length / 2);
    const middleDate = entries[middleIndex].localDate;
    const dayStartIndex = entries.findIndex(entry => entry.localDate === middleDate);
    if (dayStartIndex > 0) return dayStartIndex;
    const nextDayIndex = entries.findIndex(entry => entry.localDate > middleDate);
    return nextDayIndex > 0 ? nextDayIndex : middleIndex;
}

/** One file, or several if one would exceed the import limits. `entries` is oldest first and not empty. */
export function writeCsvParts(entries: readonly Entry[]): Uint8Array<ArrayBuffer>[] {
    if (entries.length <= MAX_CSV_ROWS) {
        const bytes = encodeCsv(entries);
        if (bytes.length <= MAX_CSV_BYTES) return [bytes];
    }
    const splitIndex = findSplitIndex(entries);
    return [...writeCsvParts(entries.slice(0, splitIndex)), ...writeCsvParts(entries.slice(splitIndex))];
}
