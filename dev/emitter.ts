import type { Unsubscribe } from '@shared/services/types';

interface Emitter<Event> {
    readonly addListener: (listener: (event: Event) => void) => Unsubscribe;
    readonly emitEvent: (event: Event) => void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
    const listeners = new Set<(event: Event) => void>();
    return {
        addListener: listener => {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        emitEvent: event => [...listeners].forEach(listener => listener(event)),
    };
}
