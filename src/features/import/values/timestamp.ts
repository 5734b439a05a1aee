import { cleanValue } from './clean-value';

// Groups: the date up to its last digit, the text between, and the time.
const TIMESTAMP = /^(.*?\d)(\D+)(\d\d?(?::\d.*| ?[ap]\.?m\.?))$/i;
// A dotted time needs a four-digit year before it, because "5. 1.26" is a date.
const DOTTED_TIMESTAMP = /^(.*\d{4}(?:\S*\d)?)(\D* )(\d\d?\.\d\d(?:\.\d\d)?(?: \D*)?)$/;
// Punctuation, day and year units, connecting words and weekdays. Anything else can change the hour.
const NEUTRAL_TEXT = /\(.*\)|[日일]|[грr]\.|\b(at|um|klo?|om|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)\b|^T$|[\s.,à_-]/gi;

/** Separates the time from a date cell. An unknown word stays with the time, which then is invalid. */
export function splitTimestamp(cell: string): [dateText: string, timeText: string] {
    if (!cell.includes(':') && !cell.includes(' ')) return [cell, ''];
    const text = cleanValue(cell);
    const match = TIMESTAMP.exec(text) ?? DOTTED_TIMESTAMP.exec(text);
    return match ? [match[1], match[2].replace(NEUTRAL_TEXT, '') + match[3]] : [text, ''];
}
