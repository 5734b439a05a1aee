import {
    allowScreenCaptureAsync,
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { requireSystemSheets } from '@modules/system-sheets';
import type { ScreenPrivacyService } from '../types';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacyService: ScreenPrivacyService = {
    async setProtectionEnabled(isEnabled) {
        if (Platform.OS === 'android') {
            // FLAG_SECURE, which also blanks the app switcher.
            await (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
            return;
        }
        await (isEnabled ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync());
        // These native modals would otherwise stay above the lock screen with the report in them.
        await requireSystemSheets().setDismissOnBackground(isEnabled);
    },
};
