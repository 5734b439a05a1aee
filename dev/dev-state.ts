import type { ReminderContent, WidgetFrame } from '@shared/services/types';
import { createEmitter } from './emitter';

/** The first value of each option is its default. */
export const OUTCOME_OPTIONS = {
    purchase: ['succeed', 'owned', 'cancel', 'fail', 'timeout', 'pending'],
    biometrics: ['succeed', 'fail', 'cancel', 'none', 'no-passcode'],
    notifications: ['grant', 'deny'],
    storage: ['succeed', 'fail-writes', 'fail-reads'],
} as const;

export type OutcomeName = keyof typeof OUTCOME_OPTIONS;
export const OUTCOME_NAMES = Object.keys(OUTCOME_OPTIONS) as OutcomeName[];

type Outcomes = { readonly [Name in OutcomeName]: (typeof OUTCOME_OPTIONS)[Name][number] };

/** The simulated device: how its services respond and what the app has sent to them. */
interface DevState extends Outcomes {
    readonly isOwnedInStore: boolean;
    readonly isScreenProtected: boolean;
    readonly widgetFrames: readonly WidgetFrame[];
    readonly reminderTimesMs: readonly number[];
    readonly reminderContent: ReminderContent | null;
}

let state: DevState = {
    purchase: 'succeed',
    biometrics: 'succeed',
    notifications: 'grant',
    storage: 'succeed',
    isOwnedInStore: false,
    isScreenProtected: false,
    widgetFrames: [],
    reminderTimesMs: [],
    reminderContent: null,
};

export const devStateChanges = createEmitter();

export function getDevState(): DevState {
    return state;
}

export function updateDevState(changes: Partial<DevState>): void {
    state = { ...state, ...changes, ...(changes.purchase === 'owned' && { isOwnedInStore: true }) };
    devStateChanges.emitEvent();
}
