import {
    allowScreenCaptureAsync,
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacyService } from '../types';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacyService: ScreenPrivacyService = {
    setProtectionEnabled(isEnabled) {
        if (Platform.OS === 'ios') {
            return isEnabled
                ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
                : disableAppSwitcherProtectionAsync();
        }
        // FLAG_SECURE, which also blanks the app switcher.
        return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    },
};
