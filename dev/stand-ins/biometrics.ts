import type { BiometricsService } from '@shared/services/types';
import { getDevState } from '../dev-state';

// With `none` the passcode fallback succeeds.
const RESULTS = {
    succeed: 'success',
    fail: 'failed',
    cancel: 'cancelled',
    none: 'success',
    'no-passcode': 'noPasscode',
} as const;

export const biometricsStandIn: BiometricsService = {
    isEnrolled: async () => !['none', 'no-passcode'].includes(getDevState().biometrics),
    authenticateUser: async () => RESULTS[getDevState().biometrics],
};
