import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { biometricsService } from './biometrics';

jest.mock('expo-local-authentication', () => ({
    authenticateAsync: jest.fn(),
    getEnrolledLevelAsync: jest.fn(),
    SecurityLevel: { NONE: 0 },
}));

const LABELS = { prompt: 'Prompt', cancel: 'Cancel' };

test('the prompt allows the passcode fallback', async () => {
    authenticateAsync.mockResolvedValue({ success: true });
    expect(await biometricsService.authenticateUser(LABELS)).toBe('success');
    expect(authenticateAsync).toHaveBeenCalledWith(expect.objectContaining({ disableDeviceFallback: false }));
});

test.each([
    ['user_cancel', 3, 'cancelled'],
    ['system_cancel', 3, 'cancelled'],
    ['authentication_failed', 3, 'failed'],
    ['lockout', 0, 'failed'],
    ['unknown: -1004, User interaction is required.', 0, 'failed'],
    ['not_enrolled', 1, 'failed'],
    ['not_enrolled', 0, 'noPasscode'],
    ['passcode_not_set', 0, 'noPasscode'],
])('the error "%s" at security level %d gives %s', async (error, securityLevel, expected) => {
    authenticateAsync.mockResolvedValue({ success: false, error });
    getEnrolledLevelAsync.mockResolvedValue(securityLevel);
    expect(await biometricsService.authenticateUser(LABELS)).toBe(expected);
});

test('a native exception counts as a failure', async () => {
    authenticateAsync.mockRejectedValue(new Error('Missing activity'));
    expect(await biometricsService.authenticateUser(LABELS)).toBe('failed');
});
