/* eslint-disable @typescript-eslint/no-require-imports -- Each root imports modules that throw on the other platform. */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
    const { BrowserRoot }: typeof import('./browser-root') = require('./browser-root');
    registerRootComponent(BrowserRoot);
} else {
    const { PhoneRoot }: typeof import('./phone-root') = require('./phone-root');
    registerRootComponent(PhoneRoot);
}
