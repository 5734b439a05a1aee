import type { DeviceServices } from '@shared/services/types';
import { updateDevState } from '../dev-state';
import { biometricsStandIn } from './biometrics';
import { fileStandIn } from './files';
import { lifecycleStandIn } from './lifecycle';
import { printStandIn } from './printing';
import { purchaseStandIn } from './purchase';
import { reminderStandIn } from './reminders';
import { storageStandIn } from './storage';

export const browserServices: DeviceServices = {
    storage: storageStandIn,
    files: fileStandIn,
    printing: printStandIn,
    biometrics: biometricsStandIn,
    screenPrivacy: { setProtectionEnabled: async isScreenProtected => updateDevState({ isScreenProtected }) },
    purchase: purchaseStandIn,
    widget: { publishTimeline: async widgetFrames => updateDevState({ widgetFrames }) },
    reminders: reminderStandIn,
    lifecycle: lifecycleStandIn,
};
