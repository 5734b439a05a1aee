import type { Entry } from '@entities/entry/entry';
import { countEntries, getMonthEntries, listLoggedMonths, type Log } from '@entities/entry/log';
import { RATING_LEVEL_BOUNDS, type RatingLevel } from '@entities/statistics/rating-level';
import { sumValues } from '@shared/lib/collections';
import type { IncrementalTask } from '@shared/lib/incremental-task';
import { memoizeByReference } from '@shared/lib/memoize';
import { computeMean } from '@shared/lib/rounding';
import { foldText } from '@shared/lib/text';

interface IndexedNote {
    readonly entry: Entry;
    readonly foldedNote: string;
}

/** Both lists are newest first. */
export interface SearchIndex {
    readonly entries: readonly Entry[];
    readonly notes: readonly IndexedNote[];
    /** The mean of single ratings, like `SearchResult.average`, so that the two are comparable. */
    readonly overallAverage: number | null;
}

export interface SearchResult {
    readonly entries: readonly Entry[];
    readonly average: number | null;
}

const indexMonth = memoizeByReference((monthEntries: readonly Entry[]) => {
    const entries = [...monthEntries].reverse();
    const notes = entries.flatMap(entry => (entry.note === null ? [] : { entry, foldedNote: foldText(entry.note) }));
    return { entries, notes, ratingSum: sumValues(entries, entry => entry.rating) };
});

export function* buildSearchIndex(log: Log): IncrementalTask<SearchIndex> {
    const months = [...listLoggedMonths(log)].reverse();
    const monthIndexes = [];
    for (const month of months) {
        monthIndexes.push(indexMonth(getMonthEntries(log, month)));
        yield monthIndexes.length / months.length;
    }
    const ratingSum = sumValues(monthIndexes, index => index.ratingSum);
    return {
        entries: monthIndexes.flatMap(index => index.entries),
        notes: monthIndexes.flatMap(index => index.notes),
        overallAverage: months.length > 0 ? computeMean(ratingSum, countEntries(log)) : null,
    };
}

function filterByLevel(entries: readonly Entry[], level: RatingLevel): Entry[] {
    const { minimum, maximum } = RATING_LEVEL_BOUNDS[level];
    return entries.filter(({ rating }) => rating >= minimum && rating <= maximum);
}

/** A note matches if it contains every word of `query`. Null if there is neither a word nor a `level`. */
export function searchEntries(index: SearchIndex, query: string, level: RatingLevel | null): SearchResult | null {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0 && level === null) return null;

    let notes = index.notes;
    for (const word of words) notes = notes.filter(note => note.foldedNote.includes(word));
    const textMatches = words.length > 0 ? notes.map(note => note.entry) : index.entries;
    const entries = level === null ? textMatches : filterByLevel(textMatches, level);
    const ratingSum = sumValues(entries, entry => entry.rating);
    return { entries, average: entries.length > 0 ? computeMean(ratingSum, entries.length) : null };
}
