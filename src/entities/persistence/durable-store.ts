import { configureStore, type Action, type Reducer, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { createTaskQueue } from '@shared/lib/async';
import { INITIAL_STATE, reduceRootState, replaceState, type RootState } from './root-state';
import type { StateWriter } from './state-writer';

export interface DurableStore {
    /** Holds only state that has been written. Change it through `commitAction`, not `dispatch`. */
    readonly store: Store<RootState>;
    /** Resolves once the result of `action` is written. On rejection `store` is unchanged. */
    readonly commitAction: (action: Action) => Promise<void>;
    /** Runs after all earlier commits, so none of them can restore data. */
    readonly eraseState: () => Promise<void>;
}

function createStore<State>(reducer: Reducer<State>): Store<State> {
    return configureStore({
        reducer,
        devTools: false,
        // The development checks traverse every action, and an import action holds up to 50,000 entries.
        middleware: getDefaultMiddleware => getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
    });
}

/** Actions go to a staging store that redux-persist writes. The UI's store follows after each successful write. */
export async function createDurableStore(loadedState: RootState, writer: StateWriter): Promise<DurableStore> {
    const enqueueTask = createTaskQueue();
    // persistor.flush() also resolves after a failed write, so the write's own promise is kept.
    let latestWrite = Promise.resolve();
    const persistConfig = {
        key: 'root',
        timeout: 0,
        serialize: false,
        deserialize: false,
        storage: {
            getItem: () => Promise.resolve(loadedState),
            setItem: (_key: string, state: RootState) => {
                latestWrite = writer.writeState(state);
                return latestWrite;
            },
            removeItem: () => writer.removeAllKeys(),
        },
    };

    const store = createStore(reduceRootState);
    const stagingStore = createStore(persistReducer(persistConfig, reduceRootState));
    const persistor = await new Promise<Persistor>(resolve => {
        const instance: Persistor = persistStore(stagingStore, null, () => resolve(instance));
    });

    async function applyAction(action: Action): Promise<void> {
        stagingStore.dispatch(action);
        try {
            await persistor.flush();
            await latestWrite;
        } catch (error) {
            stagingStore.dispatch(replaceState(store.getState()));
            await persistor.flush();
            throw error;
        }
        store.dispatch(replaceState(stagingStore.getState()));
    }

    async function eraseState(): Promise<void> {
        await writer.resetHead();
        await applyAction(replaceState(INITIAL_STATE));
        await writer.removeAllKeys();
    }

    await applyAction(replaceState(loadedState));
    return {
        store,
        commitAction: action => enqueueTask(() => applyAction(action)),
        eraseState: () => enqueueTask(eraseState),
    };
}

export function createReadOnlyStore(state: RootState): Store<RootState> {
    return createStore(() => state);
}
