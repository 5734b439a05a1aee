// Hermes has no Intl.PluralRules, and without it i18next applies English plural rules to every language.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import { createFormatters, type Formatters } from './formatters';
import type { ResolvedLocale } from './resolve-locale';
import { loadTranslations } from './translations';

export interface Localization extends ResolvedLocale, Formatters {
    readonly i18n: I18n;
    readonly t: TFunction;
    /** Joins independent labels. The separator is translated because a middle dot looks like an Arabic zero. */
    readonly joinLabels: (...labels: string[]) => string;
}

export function createLocalization(locale: ResolvedLocale): Localization {
    const formatters = createFormatters(locale);
    const i18n = createInstance();
    // With bundled resources, init completes synchronously.
    void i18n.init({
        lng: locale.language,
        fallbackLng: false,
        resources: { [locale.language]: { translation: loadTranslations(locale.language) } },
        initAsync: false,
        // React and the report renderer escape their own output.
        interpolation: { escapeValue: false },
    });
    i18n.services.formatter?.add('number', formatters.formatInteger);
    return {
        ...locale,
        ...formatters,
        i18n,
        t: i18n.t,
        joinLabels: (...labels) => labels.join(i18n.t('common.separator')),
    };
}
