import type { IsoDate } from '@shared/dates/calendar';
import { visitItems, type IncrementalTask } from '@shared/lib/incremental-task';
import { memoize } from '@shared/lib/memoize';
import type { CsvRow } from '../file/csv-rows';
import { DATE_ORDERS, readDate, type DateOrder, type DateReading } from '../values/date-parser';
import { splitTimestamp } from '../values/timestamp';

interface OrderDependentDate {
    readonly text: string;
    readonly readings: Partial<Record<DateOrder, IsoDate>>;
}

export interface DateColumn {
    /** The date and time part of each row's date cell, in row order. */
    readonly cells: readonly (readonly [dateText: string, timeText: string])[];
    readonly readingsByText: ReadonlyMap<string, DateReading>;
    /** Null if no date depends on the order. */
    readonly example: OrderDependentDate | null;
    /** Null if the dates do not determine the order. */
    readonly detectedOrder: DateOrder | null;
}

function isAmbiguous({ readings }: OrderDependentDate, orders: readonly DateOrder[]): boolean {
    return new Set(orders.map(order => readings[order]).filter(Boolean)).size > 1;
}

function detectDateOrder(dates: readonly OrderDependentDate[]): DateOrder | null {
    // A leading two-digit year is plausible only in the dashed ISO style. Otherwise it is offered but not assumed.
    const hasDashes = dates.some(({ text }) => text.includes('-'));
    const validOrders = DATE_ORDERS.filter(
        order => (hasDashes || order !== 'yearFirst') && dates.every(({ readings }) => order in readings)
    );
    // DD.MM.YYYY is a specified format, so a dotted file is never taken as month first without asking.
    if (dates.every(({ text }) => /\d\.\s*\d+\./.test(text))) {
        return validOrders.includes('dayFirst') ? 'dayFirst' : null;
    }
    return dates.some(date => isAmbiguous(date, validOrders)) ? null : (validOrders[0] ?? null);
}

/** Parses each distinct date once. */
export function* analyzeDateColumn(rows: readonly CsvRow[], columnIndex: number): IncrementalTask<DateColumn> {
    const cells: [string, string][] = [];
    const readingsByText = new Map<string, DateReading>();
    const orderDependentDates: OrderDependentDate[] = [];

    const analyzeCell = memoize((cell: string) => {
        const parts = splitTimestamp(cell);
        const text = parts[0];
        if (!readingsByText.has(text)) {
            const reading = readDate(text);
            readingsByText.set(text, reading);
            if (reading !== null && typeof reading === 'object') orderDependentDates.push({ text, readings: reading });
        }
        return parts;
    });
    yield* visitItems(rows, row => cells.push(analyzeCell(row.cells[columnIndex] ?? '')));

    return {
        cells,
        readingsByText,
        example: orderDependentDates.find(date => isAmbiguous(date, DATE_ORDERS)) ?? orderDependentDates[0] ?? null,
        detectedOrder: detectDateOrder(orderDependentDates),
    };
}
