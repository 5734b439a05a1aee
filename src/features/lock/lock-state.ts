import type { LifecycleState } from '@shared/services/types';

interface LockState {
    readonly lifecycleState: LifecycleState;
    readonly isUnlocked: boolean;
    /** False until the first unlock. The app's content is not mounted before that. */
    readonly hasBeenUnlocked: boolean;
    /** When a prompt succeeded while the app was still in the background. */
    readonly backgroundUnlockMs: number | null;
}

type LockEvent =
    | { readonly type: 'lifecycleChanged'; readonly lifecycleState: LifecycleState; readonly epochMs: number }
    | { readonly type: 'authenticated'; readonly epochMs: number };

// Before Android 11 the PIN prompt is a separate activity, and its result arrives just before the app resumes.
const MAX_RESUME_DELAY_MS = 3000;

export function createLockState(isLockEnabled: boolean): LockState {
    return {
        lifecycleState: 'active',
        isUnlocked: !isLockEnabled,
        hasBeenUnlocked: !isLockEnabled,
        backgroundUnlockMs: null,
    };
}

/** Every `background` locks. If the lock's own prompt caused it, the prompt's success follows and unlocks. */
export function reduceLockState(state: LockState, event: LockEvent): LockState {
    if (event.type === 'authenticated') {
        const backgroundUnlockMs = state.lifecycleState === 'background' ? event.epochMs : null;
        return { ...state, isUnlocked: true, hasBeenUnlocked: true, backgroundUnlockMs };
    }

    const { lifecycleState, epochMs } = event;
    const isUnlockExpired =
        state.backgroundUnlockMs !== null && Math.abs(epochMs - state.backgroundUnlockMs) > MAX_RESUME_DELAY_MS;
    const isUnlocked = state.isUnlocked && lifecycleState !== 'background' && !isUnlockExpired;
    return { ...state, lifecycleState, isUnlocked, backgroundUnlockMs: null };
}
