import { createDateFormatter } from '@shared/i18n/formatters';
import { LANGUAGE_TAGS, type LanguageTag } from '@shared/i18n/languages';
import { listIntegers } from '@shared/lib/collections';
import { memoize } from '@shared/lib/memoize';
import { foldText } from '@shared/lib/text';

const MIN_NAME_LENGTH = 3;
// The form next to a day differs from the standalone form in Slavic languages and in Finnish.
const NAME_STYLES: Intl.DateTimeFormatOptions[] = [
    { month: 'long' },
    { month: 'short' },
    { day: 'numeric', month: 'long' },
];

const listMonthWords = memoize((language: LanguageTag) => {
    const formatters = NAME_STYLES.map(style => createDateFormatter(language, style));
    return listIntegers(12).map(monthIndex =>
        formatters.flatMap(formatter => foldText(formatter.format(Date.UTC(2024, monthIndex, 1))).split(' '))
    );
});

/** The month number of a folded name or abbreviation, in the first of the app's languages where it is unique. */
export function findMonthNumber(word: string): number | null {
    if (word.length < MIN_NAME_LENGTH) return null;
    for (const language of LANGUAGE_TAGS) {
        const monthNumbers = listMonthWords(language).flatMap((names, index) =>
            names.some(name => name.startsWith(word)) ? index + 1 : []
        );
        if (monthNumbers.length === 1) return monthNumbers[0];
    }
    return null;
}
