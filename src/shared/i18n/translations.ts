// require() defers the evaluation of a language until it is used.
import type { LanguageTag } from './languages';
import type english from './locales/en.json';

export type Translations = typeof english;

const LOADERS: Readonly<Record<LanguageTag, () => Translations>> = {
    en: () => require('./locales/en.json'),
    cs: () => require('./locales/cs.json'),
    da: () => require('./locales/da.json'),
    de: () => require('./locales/de.json'),
    es: () => require('./locales/es.json'),
    fr: () => require('./locales/fr.json'),
    it: () => require('./locales/it.json'),
    nl: () => require('./locales/nl.json'),
    nb: () => require('./locales/nb.json'),
    pl: () => require('./locales/pl.json'),
    'pt-BR': () => require('./locales/pt-BR.json'),
    fi: () => require('./locales/fi.json'),
    sv: () => require('./locales/sv.json'),
    tr: () => require('./locales/tr.json'),
    ru: () => require('./locales/ru.json'),
    uk: () => require('./locales/uk.json'),
    ar: () => require('./locales/ar.json'),
    ja: () => require('./locales/ja.json'),
    ko: () => require('./locales/ko.json'),
    'zh-Hans': () => require('./locales/zh-Hans.json'),
};

export function loadTranslations(language: LanguageTag): Translations {
    return LOADERS[language]();
}
