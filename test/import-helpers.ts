import { EMPTY_LOG, upsertEntries, type Log } from '@entities/entry/log';
import { readCsvTable } from '@features/import/file/csv-table';
import { detectMapping, type ImportMapping } from '@features/import/mapping/import-mapping';
import { buildEntries, type DuplicatePolicy } from '@features/import/preview/build-entries';
import { buildPreview } from '@features/import/preview/build-preview';
import { CLOCK, TODAY } from './factories';
import { completeTask } from './tasks';

interface ImportOptions extends Partial<Omit<ImportMapping, 'columns' | 'wordRatings'>> {
    log?: Log;
    policy?: DuplicatePolicy;
    columns?: Partial<ImportMapping['columns']>;
    wordRatings?: Record<string, number | null>;
}

/** `options` are the user's choices on the preview screen. */
export function previewCsv(
    content: string | Uint8Array,
    { log = EMPTY_LOG, columns, wordRatings = {}, ...choices }: ImportOptions = {}
) {
    const table = completeTask(readCsvTable(Uint8Array.from(Buffer.from(content))));
    const detected = detectMapping(table.header);
    const mapping = {
        ...detected,
        ...choices,
        columns: { ...detected.columns, ...columns },
        wordRatings: new Map([...detected.wordRatings, ...Object.entries(wordRatings)]),
    };
    return { table, mapping, ...completeTask(buildPreview(table, mapping, log, TODAY)) };
}

export function importCsv(content: string | Uint8Array, options: ImportOptions = {}): Log {
    const { openQuestion, rows } = previewCsv(content, options);
    if (openQuestion !== null) throw new Error(`Import is blocked: openQuestion=${openQuestion}`);
    const { addedEntries, replacedEntries } = completeTask(buildEntries(rows, options.policy ?? 'skip', CLOCK));
    return upsertEntries(options.log ?? EMPTY_LOG, addedEntries.concat(replacedEntries));
}
