import { DEFAULT_ENTRY_TIME, MIN_RATING } from '@entities/entry/entry';
import { addDays, MIN_DATE, type IsoDate, type WallTime } from '@shared/dates/calendar';
import { isWallTime } from '@shared/dates/wall-time';
import { memoize } from '@shared/lib/memoize';
import { foldText } from '@shared/lib/text';
import type { ImportMapping } from '../mapping/import-mapping';
import { cleanValue } from '../values/clean-value';
import type { DateOrder } from '../values/date-parser';
import { FIVE_LEVEL_RATINGS, parseRatingNumber } from '../values/rating-parser';
import { normalizeTime, parseTime } from '../values/time-parser';
import type { DateColumn } from './date-column';
import type { RowError } from './import-row';

/** Memoized per file, so that each distinct cell is validated once. */
type FieldReader<Value> = (cell: string) => Value | RowError;

export function createDateReader(
    { readingsByText }: DateColumn,
    order: DateOrder,
    today: IsoDate
): FieldReader<IsoDate> {
    // Entries can be dated tomorrow after travelling west.
    const maxDate = addDays(today, 1);
    return memoize((cell): IsoDate | RowError => {
        const reading = readingsByText.get(cell);
        const date = typeof reading === 'string' ? reading : reading?.[order];
        if (date !== undefined && date >= MIN_DATE && date <= maxDate) return date;

        const value = cleanValue(cell);
        if (date !== undefined) return { reason: date > maxDate ? 'futureDate' : 'earlyDate', value };
        return { reason: value === '' ? 'missingDate' : 'invalidDate', value };
    });
}

export function createTimeReader(): FieldReader<WallTime> {
    // Cells with seconds are mostly distinct, but they normalize to at most 1,440 times.
    const parseNormalizedTime = memoize(parseTime);
    return memoize((cell): WallTime | RowError => {
        if (isWallTime(cell)) return cell;
        const value = cleanValue(cell);
        if (value === '') return DEFAULT_ENTRY_TIME;
        return parseNormalizedTime(normalizeTime(value)) ?? { reason: 'invalidTime', value };
    });
}

export function createRatingReader(
    { ratingScale, wordRatings }: ImportMapping,
    hasWordTable: boolean
): FieldReader<number> {
    return memoize((cell): number | RowError => {
        const value = cleanValue(cell);
        if (value === '') return { reason: 'missingRating', value };

        const number = parseRatingNumber(value);
        if (number === null && hasWordTable) {
            return wordRatings.get(foldText(value)) ?? { reason: 'unratedWord', value };
        }
        if ((number?.denominator ?? ratingScale) !== ratingScale) return { reason: 'otherScale', value };
        // The range check precedes rounding, so 0.5 and 10.4 are invalid.
        if (number === null || number.value < MIN_RATING || number.value > ratingScale) {
            return { reason: 'invalidRating', value };
        }
        const rating = Math.round(number.value);
        return ratingScale === FIVE_LEVEL_RATINGS.length ? FIVE_LEVEL_RATINGS[rating - 1] : rating;
    });
}
