export const RATING_LEVELS = ['low', 'middle', 'high'] as const;
export type RatingLevel = (typeof RATING_LEVELS)[number];

/** `colorRating` is the rating whose color represents the level. */
export const RATING_LEVEL_BOUNDS = {
    low: { minimum: 1, maximum: 3, colorRating: 2 },
    middle: { minimum: 4, maximum: 6, colorRating: 5 },
    high: { minimum: 7, maximum: 10, colorRating: 8 },
} as const;

/** An average is rounded to an integer first. */
export function getRatingLevel(rating: number): RatingLevel {
    const roundedRating = Math.round(rating);
    if (roundedRating <= RATING_LEVEL_BOUNDS.low.maximum) return 'low';
    return roundedRating <= RATING_LEVEL_BOUNDS.middle.maximum ? 'middle' : 'high';
}
