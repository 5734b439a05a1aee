import type { DateOrder } from '../values/date-parser';
import { matchHeaderWords, normalizeHeader } from './header-words';
import { PRESETS, type ColumnRole, type Preset } from './presets';

export type Columns = Readonly<Record<ColumnRole, number | null>>;

/** How a table's cells become entries. It is detected from the header and then edited by the user. */
export interface ImportMapping {
    readonly preset: Preset | null;
    readonly columns: Columns;
    /** Null uses the order that the file's dates determine, if they do. */
    readonly dateOrder: DateOrder | null;
    readonly ratingScale: 5 | 10;
    /** Keyed by folded word. Null skips the word's rows. */
    readonly wordRatings: ReadonlyMap<string, number | null>;
    readonly longNotePolicy: 'shorten' | 'skip' | null;
}

export function detectMapping(header: readonly string[]): ImportMapping {
    const names = header.map(normalizeHeader);
    const preset = PRESETS.find(({ requiredHeaders }) => requiredHeaders.every(name => names.includes(name))) ?? null;
    const presetColumns = Object.entries(preset?.columns ?? {})
        .filter(([, name]) => names.includes(name))
        .map(([role, name]) => [role, names.indexOf(name)]);
    return {
        preset,
        columns: {
            minute: null,
            noteTitle: null,
            category: null,
            ...matchHeaderWords(header),
            ...Object.fromEntries(presetColumns),
        },
        dateOrder: null,
        ratingScale: 10,
        wordRatings: preset?.wordRatings ?? new Map(),
        longNotePolicy: null,
    };
}

/** Also resets the choices that were made for the role's previous column. */
export function assignColumn(mapping: ImportMapping, role: ColumnRole, columnIndex: number | null): ImportMapping {
    return {
        ...mapping,
        columns: { ...mapping.columns, [role]: columnIndex },
        dateOrder: role === 'date' ? null : mapping.dateOrder,
        ratingScale: role === 'rating' ? 10 : mapping.ratingScale,
    };
}
