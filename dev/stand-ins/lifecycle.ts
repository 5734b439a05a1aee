import { lifecycleService } from '@shared/services/device/lifecycle';
import type { LifecycleService, LifecycleState } from '@shared/services/types';
import { updateDevState } from '../dev-state';
import { createEmitter } from '../emitter';

const stateChanges = createEmitter<LifecycleState>();
export const incomingLinks = createEmitter();

// Hiding the browser tab counts as going to the background.
lifecycleService.subscribeToState(stateChanges.emitEvent);

export function simulateBackground(): void {
    (['inactive', 'background', 'active'] as const).forEach(stateChanges.emitEvent);
}

export const lifecycleStandIn: LifecycleService = {
    subscribeToState: stateChanges.addListener,
    subscribeToLinks: incomingLinks.addListener,
    /** Simulates a user who allows notifications and returns. */
    async openSystemSettings() {
        updateDevState({ notifications: 'grant' });
        simulateBackground();
    },
};
