export interface LanguageInfo {
    readonly nativeName: string;
    /** Decides the first weekday if the device reports neither a weekday nor a region for this language. */
    readonly defaultRegion: string;
    /** Set for scripts that Manrope lacks. */
    readonly usesSystemFont?: boolean;
    readonly isRightToLeft?: boolean;
}

const LANGUAGES = {
    en: { nativeName: 'English', defaultRegion: 'US' },
    cs: { nativeName: 'Čeština', defaultRegion: 'CZ' },
    da: { nativeName: 'Dansk', defaultRegion: 'DK' },
    de: { nativeName: 'Deutsch', defaultRegion: 'DE' },
    es: { nativeName: 'Español', defaultRegion: 'ES' },
    fr: { nativeName: 'Français', defaultRegion: 'FR' },
    it: { nativeName: 'Italiano', defaultRegion: 'IT' },
    nl: { nativeName: 'Nederlands', defaultRegion: 'NL' },
    nb: { nativeName: 'Norsk bokmål', defaultRegion: 'NO' },
    pl: { nativeName: 'Polski', defaultRegion: 'PL' },
    'pt-BR': { nativeName: 'Português (Brasil)', defaultRegion: 'BR' },
    fi: { nativeName: 'Suomi', defaultRegion: 'FI' },
    sv: { nativeName: 'Svenska', defaultRegion: 'SE' },
    tr: { nativeName: 'Türkçe', defaultRegion: 'TR' },
    ru: { nativeName: 'Русский', defaultRegion: 'RU' },
    uk: { nativeName: 'Українська', defaultRegion: 'UA' },
    ar: { nativeName: 'العربية', defaultRegion: 'EG', usesSystemFont: true, isRightToLeft: true },
    ja: { nativeName: '日本語', defaultRegion: 'JP', usesSystemFont: true },
    ko: { nativeName: '한국어', defaultRegion: 'KR', usesSystemFont: true },
    'zh-Hans': { nativeName: '简体中文', defaultRegion: 'CN', usesSystemFont: true },
} satisfies Record<string, LanguageInfo>;

export type LanguageTag = keyof typeof LANGUAGES;
export const LANGUAGE_TAGS = Object.keys(LANGUAGES) as LanguageTag[];

export function getLanguageInfo(language: LanguageTag): LanguageInfo {
    return LANGUAGES[language];
}
