const MAX_VALUE_LENGTH = 80;
const SURROUNDING_QUOTES = /^[\s"'`‘’“”„]+|[\s"'`‘’“”„]+$/g;
const INVISIBLE_MARKS = /[\u061c\u200b\u200e\u200f]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Normalizes a date, time or rating cell: no padding, no stray quotes and only ASCII digits. */
export function cleanValue(cell: string): string {
    return cell
        .trim()
        .slice(0, MAX_VALUE_LENGTH)
        .normalize('NFKC')
        .replace(INVISIBLE_MARKS, '')
        .replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
        .replace(SURROUNDING_QUOTES, '');
}
