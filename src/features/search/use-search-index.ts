import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectLog } from '@entities/entry/log-slice';
import { runIncrementalTask } from '@shared/lib/incremental-task';
import { buildSearchIndex, type SearchIndex } from './search-entries';

/** Null until the first build completes. Building is incremental, so typing is not blocked by a large log. */
export function useSearchIndex(): SearchIndex | null {
    const log = useSelector(selectLog);
    const [index, setIndex] = useState<SearchIndex | null>(null);
    useEffect(() => {
        const controller = new AbortController();
        void runIncrementalTask(buildSearchIndex(log), { signal: controller.signal }).then(
            nextIndex => nextIndex && setIndex(nextIndex)
        );
        return () => controller.abort();
    }, [log]);
    return index;
}
