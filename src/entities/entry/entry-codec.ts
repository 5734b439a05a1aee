import * as v from 'valibot';
import { isIsoDate } from '@shared/dates/calendar';
import { getTimestampDate } from '@shared/dates/time-zone';
import { MAX_RATING, MIN_RATING, type Entry } from './entry';

const SOURCES = ['manual', 'import'] as const;

const rowSchema = v.strictTuple([
    v.pipe(v.string(), v.nonEmpty()), // id
    v.pipe(
        v.string(),
        v.isoTimestamp(),
        v.check(timestamp => isIsoDate(getTimestampDate(timestamp)))
    ), // recordedAt
    v.pipe(v.number(), v.integer(), v.minValue(MIN_RATING), v.maxValue(MAX_RATING)), // rating
    v.nullable(v.string()), // note
    v.picklist([0, 1]), // index into SOURCES
    v.number(), // createdAt
    v.number(), // updatedAt - createdAt
]);
const lineSchema = v.pipe(v.string(), v.parseJson(), rowSchema);

type EntryRow = v.InferOutput<typeof rowSchema>;

/** One line of JSON. JSON escapes line breaks, so the result contains none. */
export function encodeEntry({ id, recordedAt, rating, note, source, createdAt, updatedAt }: Entry): string {
    const row = [id, recordedAt, rating, note, SOURCES.indexOf(source), createdAt, updatedAt - createdAt];
    return JSON.stringify(row);
}

function convertRowToEntry(row: EntryRow): Entry {
    // Indexed instead of destructured, which allocates an iterator per row without a JIT.
    return {
        id: row[0],
        rating: row[2],
        note: row[3],
        recordedAt: row[1],
        localDate: getTimestampDate(row[1]),
        source: SOURCES[row[4]],
        createdAt: row[5],
        updatedAt: row[5] + row[6],
    };
}

/** Does not validate: the checksum of `chunk` must have been verified. */
export function decodeEntries(chunk: string): Entry[] {
    const rows: EntryRow[] = JSON.parse(`[${chunk.replaceAll('\n', ',')}]`);
    return rows.map(convertRowToEntry);
}

/** Decodes the valid lines of a possibly corrupt chunk and drops the others. */
export function decodeValidEntries(chunk: string): Entry[] {
    return chunk.split('\n').flatMap(line => {
        const row = v.safeParse(lineSchema, line);
        return row.success ? convertRowToEntry(row.output) : [];
    });
}
