import { waitForPaint } from './async';

/** CPU-bound work that yields its progress in [0, 1] wherever it can be suspended. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

interface TaskOptions {
    signal?: AbortSignal;
    onProgress?: (fraction: number) => void;
}

const TIME_SLICE_MS = 30;
const ITEMS_PER_STEP = 200;

export function* visitItems<Item>(
    items: readonly Item[],
    visitItem: (item: Item, index: number) => void
): IncrementalTask<void> {
    for (let index = 0; index < items.length; index++) {
        if (index % ITEMS_PER_STEP === 0) yield index / items.length;
        visitItem(items[index], index);
    }
}

/** Maps the progress of `task` to [`start`, `end`], for use as one stage of a larger task. */
export function* scaleProgress<Result>(
    task: IncrementalTask<Result>,
    start: number,
    end: number
): IncrementalTask<Result> {
    let step = task.next();
    while (!step.done) {
        yield start + step.value * (end - start);
        step = task.next();
    }
    return step.value;
}

/** Runs `task` in time slices so that the UI stays responsive. Resolves to null if `signal` is aborted. */
export async function runIncrementalTask<Result>(
    task: IncrementalTask<Result>,
    { signal, onProgress }: TaskOptions = {}
): Promise<Result | null> {
    let sliceStart = performance.now();
    while (!signal?.aborted) {
        const step = task.next();
        if (step.done) return step.value;
        if (performance.now() - sliceStart >= TIME_SLICE_MS) {
            onProgress?.(step.value);
            await waitForPaint();
            sliceStart = performance.now();
        }
    }
    return null;
}
