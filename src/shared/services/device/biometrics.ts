import { authenticateAsync, getEnrolledLevelAsync, isEnrolledAsync, SecurityLevel } from 'expo-local-authentication';
import type { AuthenticationResult, BiometricsService } from '../types';

const CANCEL_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];
const NO_PASSCODE_ERRORS = ['passcode_not_set', 'not_enrolled', 'not_available'];

async function classifyError(error: string): Promise<AuthenticationResult> {
    if (CANCEL_ERRORS.includes(error)) return 'cancelled';
    // `noPasscode` opens the app, so the error code alone is not trusted.
    const hasNoPasscode = NO_PASSCODE_ERRORS.includes(error) && (await getEnrolledLevelAsync()) === SecurityLevel.NONE;
    return hasNoPasscode ? 'noPasscode' : 'failed';
}

export const biometricsService: BiometricsService = {
    isEnrolled: () => isEnrolledAsync(),
    async authenticateUser({ prompt, cancel }) {
        try {
            const result = await authenticateAsync({
                promptMessage: prompt,
                cancelLabel: cancel,
                disableDeviceFallback: false,
            });
            return result.success ? 'success' : await classifyError(result.error);
        } catch {
            return 'failed';
        }
    },
};
