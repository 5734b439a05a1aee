import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { importEntries } from '@entities/entry/log-slice';
import { useDatabase } from '@entities/persistence/database-context';
import { readClock } from '@shared/dates/clock';
import { waitForPaint } from '@shared/lib/async';
import { runIncrementalTask } from '@shared/lib/incremental-task';
import { useAsyncAction } from '@shared/lib/use-async-action';
import { useToast } from '@shared/ui/toast';
import { buildEntries, type DuplicatePolicy } from '../preview/build-entries';
import type { PreviewRows } from '../preview/build-preview';

interface ImportCommit {
    readonly startImport: (rows: PreviewRows, policy: DuplicatePolicy) => void;
    readonly isImporting: boolean;
    /** At 1 the write has started, and unmounting no longer cancels the import. */
    readonly progress: number;
}

export function useImportCommit(onImported: () => void): ImportCommit {
    const { t } = useTranslation();
    const { commitAction } = useDatabase();
    const showToast = useToast();
    const [progress, setProgress] = useState(0);
    const controllerRef = useRef<AbortController>(null);
    useEffect(() => () => controllerRef.current?.abort(), []);

    const [startImport, isImporting] = useAsyncAction(
        async (rows: PreviewRows, policy: DuplicatePolicy) => {
            controllerRef.current = new AbortController();
            const { signal } = controllerRef.current;
            setProgress(0);
            const entries = await runIncrementalTask(buildEntries(rows, policy, readClock()), {
                signal,
                onProgress: setProgress,
            });
            if (entries === null) return;

            const { addedEntries, replacedEntries } = entries;
            setProgress(1);
            await waitForPaint();
            await commitAction(importEntries(addedEntries.concat(replacedEntries)));
            const sentences = [t('import.done', { count: addedEntries.length })];
            if (replacedEntries.length > 0) sentences.push(t('import.replaced', { count: replacedEntries.length }));
            showToast(sentences.join(' '), 'success', 'import-done');
            if (!signal.aborted) onImported();
        },
        () => showToast(t('errors.writeFailed'), 'error')
    );

    return { startImport, isImporting, progress };
}
