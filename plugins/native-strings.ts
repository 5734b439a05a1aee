import type { LanguageTag } from '../src/shared/i18n/languages';
import { loadTranslations } from '../src/shared/i18n/translations';

interface NativeStrings {
    ios: { NSFaceIDUsageDescription: string };
    android: { widget_name: string; widget_description: string };
}

/** The texts that the system shows without running the app. */
export function getNativeStrings(language: LanguageTag): NativeStrings {
    const { native } = loadTranslations(language);
    return {
        ios: { NSFaceIDUsageDescription: native.faceIdUsage },
        android: { widget_name: native.widgetName, widget_description: native.widgetDescription },
    };
}
