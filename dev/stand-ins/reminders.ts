import type { ReminderService } from '@shared/services/types';
import { getDevState, updateDevState } from '../dev-state';
import { createEmitter } from '../emitter';

export const reminderTaps = createEmitter();

async function hasPermission(): Promise<boolean> {
    return getDevState().notifications === 'grant';
}

export const reminderStandIn: ReminderService = {
    hasPermission,
    requestPermission: hasPermission,
    scheduleReminders: async (reminderTimesMs, reminderContent) => updateDevState({ reminderTimesMs, reminderContent }),
    cancelReminders: async () => updateDevState({ reminderTimesMs: [], reminderContent: null }),
    subscribeToTaps: reminderTaps.addListener,
};
