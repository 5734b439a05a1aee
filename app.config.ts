// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { listBlockedPermissions } from './plugins/android-permissions';
import { getNativeStrings } from './plugins/native-strings';
import { APP_IDENTIFIER, APP_NAME, APP_SLUG, APP_VERSION, IOS_WIDGET_NAME } from './src/shared/app-identity';
import { LANGUAGE_TAGS } from './src/shared/i18n/languages';
import { BRAND_ACCENT, PALETTES } from './src/shared/theme/colors';

const englishStrings = getNativeStrings('en');

const config: ExpoConfig = {
    name: APP_NAME,
    slug: APP_SLUG,
    scheme: APP_SLUG,
    version: APP_VERSION,
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    updates: { enabled: false },
    locales: Object.fromEntries(LANGUAGE_TAGS.map(language => [language, getNativeStrings(language)])),
    ios: {
        bundleIdentifier: APP_IDENTIFIER,
        buildNumber: '1',
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
        package: APP_IDENTIFIER,
        versionCode: 1,
        allowBackup: false,
        blockedPermissions: listBlockedPermissions(process.env.APP_VARIANT === 'development'),
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/monochrome-icon.png',
            backgroundColor: PALETTES.light.card,
        },
    },
    plugins: [
        // Mods run in reverse order, so the first plugin sees what all the others have added.
        './plugins/with-push-removed.ts',
        './plugins/with-android-storage.ts',
        './plugins/with-android-widget.ts',
        ['expo-localization', { supportsRTL: true, supportedLocales: LANGUAGE_TAGS }],
        ['expo-local-authentication', { faceIDPermission: englishStrings.ios.NSFaceIDUsageDescription }],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_ACCENT }],
        [
            'expo-splash-screen',
            {
                image: './assets/splash-light.png',
                imageWidth: 160,
                backgroundColor: PALETTES.light.page,
                dark: { image: './assets/splash-dark.png', backgroundColor: PALETTES.dark.page },
            },
        ],
        [
            'expo-widgets',
            {
                bundleIdentifier: `${APP_IDENTIFIER}.widget`,
                groupIdentifier: `group.${APP_IDENTIFIER}`,
                widgets: [
                    {
                        name: IOS_WIDGET_NAME,
                        displayName: englishStrings.android.widget_name,
                        description: englishStrings.android.widget_description,
                        supportedFamilies: ['systemSmall'],
                    },
                ],
            },
        ],
    ],
};

export default config;
