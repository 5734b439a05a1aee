import { FIVE_LEVEL_RATINGS } from '../values/rating-parser';
import type { EntryField } from './header-words';

export type ColumnRole = EntryField | 'minute' | 'noteTitle' | 'category';

/** The export format of another app. Header names are in the form of `normalizeHeader`. */
export interface Preset {
    readonly name: string;
    readonly requiredHeaders: readonly string[];
    /** Overrides the columns that the header words match. */
    readonly columns: Partial<Record<ColumnRole, string>>;
    readonly wordRatings?: ReadonlyMap<string, number>;
    /** Rows with another value in the `category` column are not ratings. */
    readonly moodCategory?: string;
    readonly hasHtmlNotes?: boolean;
}

const DAYLIO_MOODS = ['awful', 'bad', 'meh', 'good', 'rad'];

export const PRESETS: readonly Preset[] = [
    {
        name: 'Daylio',
        requiredHeaders: ['full date', 'weekday', 'mood'],
        columns: { date: 'full date', rating: 'mood', noteTitle: 'note title' },
        wordRatings: new Map(DAYLIO_MOODS.map((mood, index) => [mood, FIVE_LEVEL_RATINGS[index]])),
        hasHtmlNotes: true,
    },
    {
        name: 'Bearable',
        requiredHeaders: ['time of day', 'category', 'rating amount'],
        columns: { time: 'time of day', rating: 'rating amount', category: 'category' },
        moodCategory: 'mood',
    },
    {
        name: 'iMoodJournal',
        requiredHeaders: ['hour', 'minute', 'level'],
        columns: { time: 'hour', minute: 'minute', rating: 'level', note: 'comment' },
    },
];
