import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@entities/entry/entry';
import { addEntry, deleteEntry, updateEntry } from '@entities/entry/log-slice';
import { useDatabase } from '@entities/persistence/database-context';
import type { IsoDate } from '@shared/dates/calendar';
import { readClock } from '@shared/dates/clock';
import { createId } from '@shared/lib/ids';
import { useAsyncAction } from '@shared/lib/use-async-action';
import { useToast } from '@shared/ui/toast';
import {
    applyDraft,
    areDraftsEqual,
    createCheckInEntry,
    createDraftForDate,
    createDraftForEntry,
    hasSameWallClock,
    isDraftInFuture,
    type EntryDraft,
} from './entry-draft';

/** An existing entry, or the date of a new one. */
export type EditorTarget = { readonly entry: Entry } | { readonly date: IsoDate };

export interface EntryEditor {
    readonly draft: EntryDraft;
    readonly isNew: boolean;
    readonly isInFuture: boolean;
    readonly hasUnsavedChanges: boolean;
    readonly hasSaveFailed: boolean;
    readonly isSaving: boolean;
    readonly isDeleting: boolean;
    /** True once the entry is saved or deleted. */
    readonly isFinished: boolean;
    readonly updateDraft: (changes: Partial<EntryDraft>) => void;
    readonly saveDraft: () => void;
    readonly removeEntry: () => void;
}

export function useEntryEditor(target: EditorTarget): EntryEditor {
    const { t } = useTranslation();
    const { commitAction } = useDatabase();
    const showToast = useToast();
    const entry = 'entry' in target ? target.entry : null;
    const [initialDraft] = useState(() =>
        'entry' in target ? createDraftForEntry(target.entry) : createDraftForDate(target.date, readClock())
    );
    const [draft, setDraft] = useState(initialDraft);
    const [isFinished, setIsFinished] = useState(false);
    const [hasSaveFailed, setHasSaveFailed] = useState(false);

    // An entry that is ahead of the clock after travelling west stays editable as long as it is not moved.
    const isMoved = entry === null || !hasSameWallClock(draft, initialDraft);
    const isInFuture = isMoved && isDraftInFuture(draft, readClock());

    const [saveDraft, isSaving] = useAsyncAction(
        async () => {
            const { rating } = draft;
            if (rating === null || isInFuture || isFinished) return;
            setHasSaveFailed(false);
            const clock = readClock();
            const next = applyDraft(
                entry ?? createCheckInEntry(createId(), rating, draft.note, clock),
                { ...draft, rating },
                clock
            );
            await commitAction(entry ? updateEntry({ previous: entry, next }) : addEntry(next));
            setIsFinished(true);
            showToast(t('checkIn.saved'), 'success');
        },
        () => setHasSaveFailed(true)
    );

    const [removeEntry, isDeleting] = useAsyncAction(
        async () => {
            if (entry === null) return;
            await commitAction(deleteEntry(entry));
            setIsFinished(true);
            showToast(t('editEntry.deleted'), 'success');
        },
        () => showToast(t('errors.writeFailed'), 'error')
    );

    return {
        draft,
        isNew: entry === null,
        isInFuture,
        hasUnsavedChanges: !isFinished && !areDraftsEqual(draft, initialDraft),
        hasSaveFailed,
        isSaving,
        isDeleting,
        isFinished,
        updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
        saveDraft,
        removeEntry,
    };
}
