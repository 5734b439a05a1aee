import type { WallTime } from '@shared/dates/calendar';
import { reformatText } from './reformat';

const TIME_FORMATS = [
    { shape: /^\d\d?:\d\d?$/, pattern: 'H:m' },
    { shape: /^\d\d?:\d\d?[ap]m$/, pattern: 'h:ma' },
    { shape: /^\d\d?[ap]m$/, pattern: 'ha' },
    { shape: /^\d\d?h$/, pattern: "H'h'" },
    { shape: /^\d{4}$/, pattern: 'HHmm' },
];

const ZONE_SUFFIX = /(z|utc|gmt|[ecmp][sd]t|[cew]es?t|[bjk]st|(utc|gmt)?[+-]\d\d?(:?\d\d)?)$/;
// English, Korean, Chinese, Japanese, Turkish and Arabic. A marker stands before or after the time.
const AM_MARKER = /^(.*)(?:am|오전|上午|午前|öö|ص)(.*)$/;
const PM_MARKER = /^(.*)(?:pm|오후|下午|午後|ös|م)(.*)$/;

/** Reduces a cleaned cell to hours, minutes and am or pm. A zone suffix is dropped: the wall clock counts as written. */
export function normalizeTime(text: string): string {
    return text
        .toLowerCase()
        .replace(/\s/g, '')
        .replace(ZONE_SUFFIX, '')
        .replace(/([ap])\.m\.?/, '$1m')
        .replace(AM_MARKER, '$1$2am')
        .replace(PM_MARKER, '$1$2pm')
        .replace(/uhr$/, 'h')
        .replace(/^([1-9]|\d\d)[.h](\d\d)(?!\d)/, '$1:$2')
        .replace(/^(\d\d?:\d\d?)([:.][0-5]?\d([.,]\d+)?)?h?(?=[ap]m$|$)/, '$1');
}

export function parseTime(normalizedText: string): WallTime | null {
    const format = TIME_FORMATS.find(({ shape }) => shape.test(normalizedText));
    return format ? reformatText(normalizedText, format.pattern, 'HH:mm') : null;
}
