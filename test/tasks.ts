import type { IncrementalTask } from '@shared/lib/incremental-task';

/** Runs `task` without yielding to the event loop. */
export function completeTask<Result>(task: IncrementalTask<Result>): Result {
    let step = task.next();
    while (!step.done) step = task.next();
    return step.value;
}
