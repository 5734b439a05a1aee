import { createEntry, type Entry } from '@entities/entry/entry';
import type { ClockReading } from '@shared/dates/clock';
import { createTimestamp } from '@shared/dates/time-zone';
import { createId } from '@shared/lib/ids';
import { visitItems, type IncrementalTask } from '@shared/lib/incremental-task';
import type { PreviewRows } from './build-preview';

export const DUPLICATE_POLICIES = ['skip', 'replace'] as const;
export type DuplicatePolicy = (typeof DUPLICATE_POLICIES)[number];

interface ImportedEntries {
    readonly addedEntries: Entry[];
    readonly replacedEntries: Entry[];
}

export function* buildEntries(
    { newRows, duplicates }: PreviewRows,
    policy: DuplicatePolicy,
    { epochMs, timeZone }: ClockReading
): IncrementalTask<ImportedEntries> {
    const addedEntries: Entry[] = [];
    yield* visitItems(newRows, ({ date, time, rating, note }) => {
        const recordedAt = createTimestamp(date, time, timeZone);
        addedEntries.push(
            createEntry({ id: createId(), rating, note, recordedAt, source: 'import', createdAt: epochMs })
        );
    });

    // A row without a note never erases a stored note.
    const replacedEntries = (policy === 'replace' ? duplicates : [])
        .filter(({ row, entry }) => row.note !== null && row.note !== entry.note)
        .map(({ row, entry }) => ({ ...entry, note: row.note, updatedAt: epochMs }));
    return { addedEntries, replacedEntries };
}
