import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

/**
 * Converts a date or a time, never both, between date-fns patterns. Null if `text` is invalid.
 * Parsing them apart keeps a wall time that a clock change skipped on its real date.
 */
export function reformatText(text: string, inputPattern: string, outputPattern: 'yyyy-MM-dd' | 'HH:mm'): string | null {
    // No zone changes its clocks on this day, and two-digit years resolve to within 50 years of it: 2000 to 2099.
    const date = parse(text, inputPattern, new Date(2050, 0, 15));
    return Number.isNaN(date.getTime()) ? null : lightFormat(date, outputPattern);
}
