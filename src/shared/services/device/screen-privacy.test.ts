import { Platform } from 'react-native';
import { screenPrivacyService } from './screen-privacy';

const mockRecordCall = jest.fn();

jest.mock('expo-screen-capture', () => ({
    preventScreenCaptureAsync: () => mockRecordCall('preventCapture'),
    allowScreenCaptureAsync: () => mockRecordCall('allowCapture'),
    enableAppSwitcherProtectionAsync: () => mockRecordCall('enableBlur'),
    disableAppSwitcherProtectionAsync: () => mockRecordCall('disableBlur'),
}));

// The blur functions throw on Android.
test.each([
    ['ios', true, 'enableBlur'],
    ['ios', false, 'disableBlur'],
    ['android', true, 'preventCapture'],
    ['android', false, 'allowCapture'],
])('on %s, isEnabled=%s calls only %s', async (platform, isEnabled, expectedCall) => {
    mockRecordCall.mockClear();
    jest.replaceProperty(Platform, 'OS', platform);
    await screenPrivacyService.setProtectionEnabled(isEnabled);
    expect(mockRecordCall.mock.calls).toEqual([[expectedCall]]);
});
