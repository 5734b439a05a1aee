import { useRef, useState } from 'react';

/** Returns a runner for `action` and whether it is running. Calls during a run are ignored, so a double tap runs once. */
export function useAsyncAction<Arguments extends unknown[]>(
    action: (...actionArguments: Arguments) => Promise<void>,
    onError: () => void
): [run: (...actionArguments: Arguments) => void, isRunning: boolean] {
    const [isRunning, setIsRunning] = useState(false);
    // State alone is too late for two taps that arrive before the next render.
    const isRunningRef = useRef(false);

    function runAction(...actionArguments: Arguments): void {
        if (isRunningRef.current) return;
        isRunningRef.current = true;
        setIsRunning(true);
        action(...actionArguments)
            .catch(onError)
            .finally(() => {
                isRunningRef.current = false;
                setIsRunning(false);
            });
    }

    return [runAction, isRunning];
}
