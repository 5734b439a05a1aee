import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { createRequiredContext } from '../lib/required-context';
import type { LanguageTag } from './languages';
import { createLocalization, type Localization } from './localization';
import { resolveLocale } from './resolve-locale';

const [LocalizationContext, useLocalization] = createRequiredContext<Localization>('LocalizationProvider');
export { useLocalization };

interface LocalizationProviderProps extends PropsWithChildren {
    language: LanguageTag | 'system';
}

export function LocalizationProvider({ language, children }: LocalizationProviderProps): ReactNode {
    const locales = useLocales();
    const [{ uses24hourClock: uses24HourClock, firstWeekday }] = useCalendars();
    const localization = useMemo(
        () => createLocalization(resolveLocale(language, { locales, uses24HourClock, firstWeekday })),
        [language, locales, uses24HourClock, firstWeekday]
    );
    const direction = localization.isRightToLeft ? 'rtl' : 'ltr';

    return (
        <LocalizationContext value={localization}>
            <I18nextProvider i18n={localization.i18n}>
                {/* A root direction applies immediately, whereas I18nManager.forceRTL needs a restart. */}
                <View className="flex-1" style={{ direction }} dir={direction} lang={localization.language}>
                    {children}
                </View>
            </I18nextProvider>
        </LocalizationContext>
    );
}
