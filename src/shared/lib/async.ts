export class TimeoutError extends Error {}

export async function awaitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_, reject) => {
        timer = setTimeout(() => reject(new TimeoutError(`No result within timeoutMs=${timeoutMs}`)), timeoutMs);
    });
    try {
        return await Promise.race([promise, timeout]);
    } finally {
        clearTimeout(timer);
    }
}

/** Rejection handler for best-effort work that a later event repeats. */
export function ignoreError(): void {}

type EnqueueTask = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Runs tasks one at a time, in order. A rejected task does not stop the later ones. */
export function createTaskQueue(): EnqueueTask {
    let tail: Promise<unknown> = Promise.resolve();
    return task => {
        const result = tail.then(task);
        tail = result.catch(ignoreError);
        return result;
    };
}

/** Lets pending updates reach the screen before synchronous work blocks the thread. */
export function waitForPaint(): Promise<void> {
    return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
