import type { DeviceServices } from '../types';
import { biometricsService } from './biometrics';
import { fileService } from './files';
import { lifecycleService } from './lifecycle';
import { printService } from './printing';
import { purchaseService } from './purchase';
import { reminderService } from './reminders';
import { screenPrivacyService } from './screen-privacy';
import { storageService } from './storage';
import { widgetService } from './widget';

export const deviceServices: DeviceServices = {
    storage: storageService,
    files: fileService,
    printing: printService,
    biometrics: biometricsService,
    screenPrivacy: screenPrivacyService,
    purchase: purchaseService,
    widget: widgetService,
    reminders: reminderService,
    lifecycle: lifecycleService,
};
