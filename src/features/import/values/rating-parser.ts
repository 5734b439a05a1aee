/** The ratings that stand for the five levels of a 1–5 scale. */
export const FIVE_LEVEL_RATINGS = [1, 3, 6, 8, 10] as const;

interface RatingNumber {
    readonly value: number;
    /** The 10 of "7/10", if present. */
    readonly denominator: number | null;
}

const RATING_NUMBER = /^([-+]?\d+(?:[.,]\d+)?)(?:\s*(?:\/|out of)\s*(\d+))?$/i;

/** `text` is a cleaned cell. Null if it is not a number. */
export function parseRatingNumber(text: string): RatingNumber | null {
    const match = RATING_NUMBER.exec(text);
    return match && { value: Number(match[1].replace(',', '.')), denominator: match[2] ? Number(match[2]) : null };
}
