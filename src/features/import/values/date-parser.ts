import { getIsoDate, isIsoDate, UNIX_EPOCH_SERIAL, type IsoDate } from '@shared/dates/calendar';
import { foldText } from '@shared/lib/text';
import { cleanValue } from './clean-value';
import { findMonthNumber } from './month-names';
import { reformatText } from './reformat';
import { splitTimestamp } from './timestamp';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date that means the same in every order, its reading in each order where it is valid, or null. */
export type DateReading = IsoDate | Partial<Record<DateOrder, IsoDate>> | null;

interface DateFormat {
    readonly shape: RegExp;
    /** date-fns patterns for the date's numbers, separated by spaces. */
    readonly pattern: string | Partial<Record<DateOrder, string>>;
}

// A shape selects the patterns, because date-fns alone reads `24` as the year 24 and tries are expensive.
const NUMERIC_FORMATS: readonly DateFormat[] = [
    { shape: /^\d{4}[-./ 年년]+\d\d?[-./ 月월]+\d\d?$/, pattern: 'yyyy M d' },
    { shape: /^(19|20)\d{6}$/, pattern: 'yyyyMMdd' },
    { shape: /^\d\d?[-./ ]+\d\d?[-./ ]+\d{4}$/, pattern: { dayFirst: 'd M yyyy', monthFirst: 'M d yyyy' } },
    { shape: /^\d\d[-./]\d\d?[-./]\d\d$/, pattern: { dayFirst: 'd M yy', monthFirst: 'M d yy', yearFirst: 'yy M d' } },
    { shape: /^\d\d?[-./ ]+\d\d?[-./ ]+\d\d$/, pattern: { dayFirst: 'd M yy', monthFirst: 'M d yy' } },
];

// For a month's number followed by the date's other two numbers.
const MONTH_NAME_FORMATS = [
    { shape: /^\d\d? \d{4}$/, pattern: 'M d yyyy' },
    { shape: /^\d\d? \d\d$/, pattern: 'M d yy' },
    { shape: /^\d{4} \d\d?$/, pattern: 'M yyyy d' },
];

// A date cell that lost its format, from 1982 to 2064.
const SPREADSHEET_SERIAL = /^[345]\d{4}$/;

function parseDate(numbers: string, pattern: string): IsoDate | null {
    return reformatText(numbers, pattern, 'yyyy-MM-dd');
}

function readDateWithMonthName(text: string, numbers: string): IsoDate | null {
    const format = MONTH_NAME_FORMATS.find(({ shape }) => shape.test(numbers));
    if (!format) return null;
    // From the end, because a leading weekday can look like a month, as Spanish "mar." does.
    for (const word of text.split(/[\d\s.,/'-]+/).reverse()) {
        const monthNumber = findMonthNumber(word);
        if (monthNumber !== null) return parseDate(`${monthNumber} ${numbers}`, format.pattern);
    }
    return null;
}

export function readDate(dateText: string): DateReading {
    if (isIsoDate(dateText)) return dateText;

    const text = foldText(cleanValue(dateText));
    if (SPREADSHEET_SERIAL.test(text)) return getIsoDate(Number(text) - UNIX_EPOCH_SERIAL);

    const numbers = text.match(/\d+/g)?.join(' ') ?? '';
    // Drops a weekday name before or after the date.
    const numericText = text.replace(/^\D+|\D+$/g, '');
    const pattern = NUMERIC_FORMATS.find(({ shape }) => shape.test(numericText))?.pattern;
    if (pattern === undefined) return readDateWithMonthName(text, numbers);
    if (typeof pattern === 'string') return parseDate(numbers, pattern);

    const readings = Object.entries(pattern)
        .map(([order, orderPattern]) => [order, parseDate(numbers, orderPattern)])
        .filter(([, date]) => date !== null);
    return readings.length > 0 ? Object.fromEntries(readings) : null;
}

export function containsDate(cells: readonly string[]): boolean {
    return cells.some(cell => readDate(splitTimestamp(cell)[0]) !== null);
}
