import { sumValues } from '@shared/lib/collections';
import { memoize } from '@shared/lib/memoize';
import { TABLE_FONT_SIZE } from './page-layout';

// The renderer cannot be asked for text sizes, so these are upper bounds in em for the common system fonts.
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
    [/[ ijlI.,:;']/, 0.34],
    [/[frt!()-]/, 0.42],
    [/[mwMW@%æœÆŒжмфшщыю]/, 1.05],
    [/[a-z0-9ß-ÿ]/, 0.64],
    [/[ЖМФШЩЫЮЉЊ]/, 1.1],
    [/[\u0021-\u017f\u0370-\u045f]/, 0.85],
    [/[\u0600-\u06ff\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/, 1.05],
    // Tamil, Malayalam and Myanmar.
    [/[\u0b80-\u0bff\u0d00-\u0d7f\u1000-\u109f]/, 2.5],
    // Multi-em dashes, Javanese, Arabic phrase ligatures and cuneiform.
    [/[\u2e3a\u2e3b\ua980-\ua9df\ufdf0-\ufdff\u{12000}-\u{1254f}]/u, 11],
];
const DEFAULT_CHARACTER_WIDTH = 1.5;

const getCharacterWidth = memoize((character: string) => {
    const emWidth = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;
    return emWidth * TABLE_FONT_SIZE;
});

/**
 * Wraps `text` at `maxWidth` as CSS `overflow-wrap: break-word` would with the widest glyphs.
 * The renderer needs at most this many lines. Joining the lines restores `text`.
 */
export function wrapText(text: string, maxWidth: number): string[] {
    const lines = [''];
    let lineWidth = 0;

    function appendText(part: string, partWidth: number): void {
        if (lineWidth > 0 && lineWidth + partWidth > maxWidth) {
            lines.push('');
            lineWidth = 0;
        }
        lines[lines.length - 1] += part;
        lineWidth += partWidth;
    }

    for (const word of text.match(/\S+\s?|\s/g) ?? []) {
        const characters = Array.from(word.trimEnd());
        const wordWidth = sumValues(characters, getCharacterWidth) + getCharacterWidth(' ');
        if (wordWidth <= maxWidth) {
            appendText(word, wordWidth);
        } else {
            // An overlong word starts on a new line and then breaks anywhere.
            if (lineWidth > 0) lineWidth = Infinity;
            for (const character of word) appendText(character, getCharacterWidth(character));
        }
        if (/[\n\u2028\u2029]$/.test(word)) lineWidth = Infinity;
    }
    return lines;
}
