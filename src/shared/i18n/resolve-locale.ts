import type { PaperSize } from '../services/types';
import { getLanguageInfo, LANGUAGE_TAGS, type LanguageTag } from './languages';

interface DeviceLocale {
    readonly languageCode: string | null;
    readonly languageScriptCode?: string | null;
    readonly regionCode: string | null;
}

export interface DevicePreferences {
    /** In order of preference. */
    readonly locales: readonly DeviceLocale[];
    readonly uses24HourClock: boolean | null;
    /** As in expo-localization: Sunday is 1. */
    readonly firstWeekday: number | null;
}

export interface ResolvedLocale {
    readonly language: LanguageTag;
    /** The BCP 47 tag for Intl, with the device's region where the device uses `language`. */
    readonly formatLocale: string;
    /** Null leaves the choice to `formatLocale`. */
    readonly uses24HourClock: boolean | null;
    /** Monday is 0. */
    readonly firstWeekdayIndex: number;
    readonly paperSize: PaperSize;
    readonly isRightToLeft: boolean;
}

const A4: PaperSize = { width: 595, height: 842 };
const LETTER: PaperSize = { width: 612, height: 792 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const SUNDAY_REGIONS = 'BR CA CO HK IL IN JP KR MX PE PH PT SA SG TW US VE ZA'.split(' ');
const SATURDAY_REGIONS = 'BH DZ EG IQ JO KW LY OM QA SD SY'.split(' ');
const TRADITIONAL_CHINESE_REGIONS = ['HK', 'MO', 'TW'];

function getLanguageCode({ languageCode }: DeviceLocale): string | null {
    return languageCode === 'no' || languageCode === 'nn' ? 'nb' : languageCode;
}

function isTraditionalChinese({ languageCode, languageScriptCode, regionCode }: DeviceLocale): boolean {
    if (languageCode !== 'zh') return false;
    return languageScriptCode ? languageScriptCode === 'Hant' : TRADITIONAL_CHINESE_REGIONS.includes(regionCode ?? '');
}

function matchLanguage(locale: DeviceLocale): LanguageTag | undefined {
    if (isTraditionalChinese(locale)) return undefined;
    return LANGUAGE_TAGS.find(tag => tag.split('-')[0] === getLanguageCode(locale));
}

function getRegionalFirstWeekdayIndex(region: string): number {
    if (SUNDAY_REGIONS.includes(region)) return 6;
    return SATURDAY_REGIONS.includes(region) ? 5 : 0;
}

export function resolveLocale(setting: LanguageTag | 'system', device: DevicePreferences): ResolvedLocale {
    const language = setting === 'system' ? (device.locales.map(matchLanguage).find(Boolean) ?? 'en') : setting;
    const { defaultRegion, isRightToLeft = false } = getLanguageInfo(language);
    const deviceLocale = device.locales.find(locale => matchLanguage(locale) === language);
    const region = deviceLocale?.regionCode;
    return {
        language,
        formatLocale: region ? `${getLanguageCode(deviceLocale)}-${region}` : language,
        uses24HourClock: device.uses24HourClock,
        firstWeekdayIndex:
            device.firstWeekday === null
                ? getRegionalFirstWeekdayIndex(region ?? defaultRegion)
                : (device.firstWeekday + 5) % 7,
        paperSize: LETTER_REGIONS.includes(device.locales[0]?.regionCode ?? '') ? LETTER : A4,
        isRightToLeft,
    };
}
