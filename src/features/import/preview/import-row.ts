import type { IsoDate, WallTime } from '@shared/dates/calendar';

/** A valid row, with the values as they will be stored. */
export interface ImportRow {
    readonly line: number;
    readonly date: IsoDate;
    readonly time: WallTime;
    readonly rating: number;
    readonly note: string | null;
}

type SkipReason =
    | 'missingDate'
    | 'invalidDate'
    | 'futureDate'
    | 'earlyDate'
    | 'invalidTime'
    | 'missingRating'
    | 'invalidRating'
    | 'otherScale'
    | 'unratedWord'
    | 'splitRating'
    | 'longNote';

export interface RowError {
    readonly reason: SkipReason;
    /** The offending cell. */
    readonly value: string;
}

export interface SkippedRow extends RowError {
    readonly line: number;
}
