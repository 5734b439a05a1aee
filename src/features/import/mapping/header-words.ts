import { LANGUAGE_TAGS } from '@shared/i18n/languages';
import { loadTranslations } from '@shared/i18n/translations';
import { memoize } from '@shared/lib/memoize';
import { foldText } from '@shared/lib/text';
import { cleanValue } from '../values/clean-value';

export type EntryField = 'date' | 'time' | 'rating' | 'note';

/** "Mood (1-10):" and "mood" have the same normal form. */
export function normalizeHeader(cell: string): string {
    return foldText(cleanValue(cell))
        .replace(/[([].*$/, '')
        .replace(/[\s_:?*#/-]+/g, ' ')
        .trim();
}

/** By priority: each language's first word, then each one's second. The specification's own name is first of all. */
const listHeaderWords = memoize((field: EntryField) =>
    LANGUAGE_TAGS.map(language => loadTranslations(language).import.headerWords[field].split(','))
        .flatMap(words => words.map((word, rank) => ({ word: normalizeHeader(word), rank })))
        .sort((first, second) => first.rank - second.rank)
        .map(({ word }) => word)
);

/** The column index of each field, matched against the header words of all languages. */
export function matchHeaderWords(header: readonly string[]): Record<EntryField, number | null> {
    const unusedNames: (string | null)[] = header.map(normalizeHeader);

    function takeColumn(field: EntryField): number | null {
        const word = listHeaderWords(field).find(candidate => unusedNames.includes(candidate));
        if (word === undefined) return null;
        const columnIndex = unusedNames.indexOf(word);
        unusedNames[columnIndex] = null;
        return columnIndex;
    }

    return {
        date: takeColumn('date'),
        time: takeColumn('time'),
        note: takeColumn('note'),
        rating: takeColumn('rating'),
    };
}

export function isKnownHeader(cells: readonly string[]): boolean {
    const { date, rating } = matchHeaderWords(cells);
    return date !== null && rating !== null;
}
