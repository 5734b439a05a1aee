import { useEffect } from 'react';
import { useServices } from './services-context';

/** Runs `effect` on mount, whenever its identity changes, and on each return to the foreground. */
export function useForegroundEffect(effect: () => void): void {
    const { lifecycle } = useServices();
    useEffect(() => {
        effect();
        return lifecycle.subscribeToState(state => {
            if (state === 'active') effect();
        });
    }, [effect, lifecycle]);
}
