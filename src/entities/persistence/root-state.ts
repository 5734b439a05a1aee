import { combineReducers, createAction, type Action } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { accessSlice, DEFAULT_PURCHASE_STATE, type PurchaseState } from '../access/access-slice';
import { EMPTY_LOG, type Log } from '../entry/log';
import { reduceLog } from '../entry/log-slice';
import { DEFAULT_SETTINGS, settingsSlice, type Settings } from '../settings/settings-slice';

export interface RootState {
    readonly log: Log;
    readonly settings: Settings;
    readonly access: PurchaseState;
}

export const INITIAL_STATE: RootState = { log: EMPTY_LOG, settings: DEFAULT_SETTINGS, access: DEFAULT_PURCHASE_STATE };

export const replaceState = createAction<RootState>('root/replaceState');

const reduceSlices = combineReducers({ log: reduceLog, settings: settingsSlice.reducer, access: accessSlice.reducer });

export function reduceRootState(state: RootState | undefined, action: Action): RootState {
    if (!replaceState.match(action)) return reduceSlices(state, action);
    // Copies only the slices, which drops the `_persist` field of redux-persist.
    const { log, settings, access } = action.payload;
    const nextState = { log, settings, access };
    return state && shallowEqual(state, nextState) ? state : nextState;
}
