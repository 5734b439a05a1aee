import { Platform } from 'react-native';
import { screenPrivacyService } from './screen-privacy';

const mockRecordCall = jest.fn();

jest.mock('expo-screen-capture', () => ({
    preventScreenCaptureAsync: () => mockRecordCall('preventCapture'),
    allowScreenCaptureAsync: () => mockRecordCall('allowCapture'),
    enableAppSwitcherProtectionAsync: () => mockRecordCall('enableBlur'),
    disableAppSwitcherProtectionAsync: () => mockRecordCall('disableBlur'),
}));
jest.mock('@modules/system-sheets', () => ({
    requireSystemSheets: () => ({ setDismissOnBackground: isEnabled => mockRecordCall(`dismissSheets=${isEnabled}`) }),
}));

// The iOS functions throw on Android.
test.each([
    ['ios', true, ['enableBlur', 'dismissSheets=true']],
    ['ios', false, ['disableBlur', 'dismissSheets=false']],
    ['android', true, ['preventCapture']],
    ['android', false, ['allowCapture']],
])('on %s, isEnabled=%s calls only %j', async (platform, isEnabled, expectedCalls) => {
    mockRecordCall.mockClear();
    jest.replaceProperty(Platform, 'OS', platform);
    await screenPrivacyService.setProtectionEnabled(isEnabled);
    expect(mockRecordCall.mock.calls.flat()).toEqual(expectedCalls);
});
