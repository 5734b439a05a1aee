import { createContext, useContext, type Context } from 'react';

export function createRequiredContext<Value>(providerName: string): [Context<Value | null>, () => Value] {
    const context = createContext<Value | null>(null);
    function useRequiredContext(): Value {
        const value = useContext(context);
        if (value === null) throw new Error(`Missing <${providerName}> ancestor`);
        return value;
    }
    return [context, useRequiredContext];
}
