const NON_ASCII = /[\u0080-\uffff]/;
// Latin, Greek and Cyrillic accents, and Arabic vowel marks.
const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u065f]/g;
// Letters that have no Unicode decomposition.
const BASE_LETTERS: Readonly<Record<string, string>> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes differences of case, accents and character width. */
export function foldText(text: string): string {
    if (!NON_ASCII.test(text)) return text.toLowerCase();
    return text
        .normalize('NFKD')
        .replace(COMBINING_MARKS, '')
        .toLowerCase()
        .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter])
        .normalize('NFC');
}

/** By UTF-16 unit, which is chronological for ISO dates and times. */
export function compareStrings(first: string, second: string): number {
    if (first === second) return 0;
    return first < second ? -1 : 1;
}

export function countCodePoints(text: string): number {
    return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
    // A code point is at most two UTF-16 units, so the first slice only bounds the work.
    return Array.from(text.slice(0, maxLength * 2))
        .slice(0, maxLength)
        .join('');
}

export function abbreviateText(text: string, maxLength: number): string {
    const prefix = truncateCodePoints(text, maxLength);
    return prefix === text ? text : `${prefix}…`;
}
