import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectLog } from '@entities/entry/log-slice';
import { waitForPaint } from '@shared/lib/async';
import { runIncrementalTask } from '@shared/lib/incremental-task';
import { buildSearchIndex, type SearchIndex } from './search-entries';

/** Null until the first build completes. Building starts after the screen is drawn and does not block typing. */
export function useSearchIndex(): SearchIndex | null {
    const log = useSelector(selectLog);
    const [index, setIndex] = useState<SearchIndex | null>(null);
    useEffect(() => {
        const controller = new AbortController();
        void waitForPaint()
            .then(() => runIncrementalTask(buildSearchIndex(log), { signal: controller.signal }))
            .then(nextIndex => nextIndex && setIndex(nextIndex));
        return () => controller.abort();
    }, [log]);
    return index;
}
