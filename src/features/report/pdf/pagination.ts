import { listIntegers, sumValues } from '@shared/lib/collections';
import type { ReportNote, ReportRow, ReportTable, ValueRow } from '../model/report-tables';
import { LINE_HEIGHT, NOTE_SPACING, ROW_SPACING, TABLE_TITLE_HEIGHT } from './page-layout';
import { wrapText } from './text-metrics';

// Pages are computed here because WebKit neither repeats table headers nor prints CSS page counters.

export interface TableSlice {
    readonly table: ReportTable;
    readonly rows: ReportRow[];
}

interface MeasuredNote {
    readonly note: ReportNote;
    readonly height: number;
}

// A column label can wrap to three lines.
const TABLE_HEADER_HEIGHT = TABLE_TITLE_HEIGHT + 3 * LINE_HEIGHT + ROW_SPACING;
/** A shorter day moves to the next page as a whole instead of being split. */
const MIN_SPLIT_ROW_HEIGHT = 10 * LINE_HEIGHT;

class Paginator {
    readonly pages: TableSlice[][] = [];
    private freeHeight = 0;

    constructor(
        private readonly bodyHeight: number,
        private readonly noteWidth: number
    ) {}

    addRow(table: ReportTable, row: ReportRow): void {
        if (row.kind === 'value' && row.notes.length > 0) this.addRowWithNotes(table, row);
        else this.reserveSpace(table, LINE_HEIGHT + ROW_SPACING).push(row);
    }

    /** Splits `row` between two notes at each page end. Every part repeats the date and the values. */
    private addRowWithNotes(table: ReportTable, row: ValueRow): void {
        const notes = row.notes.flatMap(note => this.measureNote(note));
        const rowHeight = ROW_SPACING + sumValues(notes, ({ height }) => height);
        if (rowHeight < MIN_SPLIT_ROW_HEIGHT) {
            this.reserveSpace(table, rowHeight).push(row);
            return;
        }

        let notesOnPage: ReportNote[] = [];
        for (const { note, height } of notes) {
            if (notesOnPage.length > 0 && height <= this.freeHeight) {
                notesOnPage.push(note);
                this.freeHeight -= height;
            } else {
                notesOnPage = [note];
                this.reserveSpace(table, height + ROW_SPACING).push({ ...row, notes: notesOnPage });
            }
        }
    }

    /** Returns several parts only for a note that is taller than a page, such as one of 200 short lines. */
    private measureNote({ time, text }: ReportNote): MeasuredNote[] {
        const maxLineCount = Math.floor(
            (this.bodyHeight - TABLE_HEADER_HEIGHT - ROW_SPACING - NOTE_SPACING) / LINE_HEIGHT
        );
        const lines = wrapText(text, this.noteWidth);
        return listIntegers(Math.ceil(lines.length / maxLineCount)).map(partIndex => {
            const partLines = lines.slice(partIndex * maxLineCount, (partIndex + 1) * maxLineCount);
            return { note: { time, text: partLines.join('') }, height: partLines.length * LINE_HEIGHT + NOTE_SPACING };
        });
    }

    /** Returns the row list of the slice that has room for `rowHeight`, starting a slice or page if needed. */
    private reserveSpace(table: ReportTable, rowHeight: number): ReportRow[] {
        const currentSlice = this.pages.at(-1)?.at(-1);
        if (currentSlice?.table === table && rowHeight <= this.freeHeight) {
            this.freeHeight -= rowHeight;
            return currentSlice.rows;
        }
        if (TABLE_HEADER_HEIGHT + rowHeight > this.freeHeight) {
            this.pages.push([]);
            this.freeHeight = this.bodyHeight;
        }
        const slice: TableSlice = { table, rows: [] };
        this.pages[this.pages.length - 1].push(slice);
        this.freeHeight -= TABLE_HEADER_HEIGHT + rowHeight;
        return slice.rows;
    }
}

export function paginateTables(tables: readonly ReportTable[], bodyHeight: number, noteWidth: number): TableSlice[][] {
    const paginator = new Paginator(bodyHeight, noteWidth);
    for (const table of tables) table.rows.forEach(row => paginator.addRow(table, row));
    return paginator.pages;
}
