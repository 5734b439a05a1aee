import type { WallTime } from '@shared/dates/calendar';
import { reformatText } from './reformat';

const TIME_FORMATS = [
    { shape: /^\d\d?:\d\d?$/, pattern: 'H:m' },
    { shape: /^\d\d?:\d\d?[ap]m$/, pattern: 'h:ma' },
    { shape: /^\d\d?[ap]m$/, pattern: 'ha' },
    { shape: /^\d\d?h$/, pattern: "H'h'" },
    { shape: /^\d{4}$/, pattern: 'HHmm' },
];

/** Reduces a cleaned cell to hours, minutes and am or pm. A zone suffix is dropped: the wall clock counts as written. */
export function normalizeTime(text: string): string {
    return text
        .toLowerCase()
        .replace(/\s/g, '')
        .replace(/([ap])\.m\.?/, '$1m')
        .replace(/(z|utc|gmt|(utc|gmt)?[+-]\d\d(:?\d\d)?)$/, '')
        .replace(/uhr$/, 'h')
        .replace(/^([1-9]|\d\d)[.h](\d\d)(?!\d)/, '$1:$2')
        .replace(/^(\d\d?:\d\d?)([:.][0-5]?\d([.,]\d+)?)?h?(?=[ap]m$|$)/, '$1');
}

export function parseTime(normalizedText: string): WallTime | null {
    const format = TIME_FORMATS.find(({ shape }) => shape.test(normalizedText));
    return format ? reformatText(normalizedText, format.pattern, 'HH:mm') : null;
}
