import { groupItems, sumValues } from '@shared/lib/collections';
import { foldText } from '@shared/lib/text';
import type { CsvRow } from '../file/csv-rows';
import { cleanValue } from '../values/clean-value';
import { FIVE_LEVEL_RATINGS, parseRatingNumber } from '../values/rating-parser';

export interface RatingWord {
    /** The folded word, as in `ImportMapping.wordRatings`. */
    readonly key: string;
    readonly label: string;
    readonly rowCount: number;
}

interface RatingColumn {
    /** Most frequent first. Empty unless most of the column is words. */
    readonly words: readonly RatingWord[];
    readonly fitsFiveLevels: boolean;
}

/** With more distinct words the column is free text, not a scale. */
const MAX_WORD_COUNT = 60;

export function analyzeRatingColumn(rows: readonly CsvRow[], columnIndex: number): RatingColumn {
    const values = [...groupItems(rows, row => row.cells[columnIndex] ?? '')]
        .map(([cell, cellRows]) => ({ text: cleanValue(cell), rowCount: cellRows.length }))
        .filter(({ text }) => text !== '');
    const numbers = values.flatMap(({ text }) => parseRatingNumber(text) ?? []);
    const wordValues = values.filter(({ text }) => parseRatingNumber(text) === null);
    const words = [...groupItems(wordValues, ({ text }) => foldText(text))]
        .map(([key, spellings]) => ({
            key,
            label: spellings[0].text,
            rowCount: sumValues(spellings, value => value.rowCount),
        }))
        .sort((first, second) => second.rowCount - first.rowCount);

    const isMostlyWords = 2 * sumValues(words, word => word.rowCount) > sumValues(values, value => value.rowCount);
    return {
        words: isMostlyWords && words.length <= MAX_WORD_COUNT ? words : [],
        fitsFiveLevels: numbers.length > 0 && numbers.every(({ value }) => value <= FIVE_LEVEL_RATINGS.length),
    };
}
