import { addDays, getYear, type DateRange, type IsoDate, type IsoMonth, type WallTime } from '../dates/calendar';
import { memoize } from '../lib/memoize';
import type { ResolvedLocale } from './resolve-locale';

const DATE_STYLES = {
    dayMonth: { day: 'numeric', month: 'short' },
    medium: { day: 'numeric', month: 'short', year: 'numeric' },
    long: { day: 'numeric', month: 'long', year: 'numeric' },
    weekdayMedium: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
    weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
    full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
    monthShort: { month: 'short' },
    monthYear: { month: 'long', year: 'numeric' },
    monthShortYear: { month: 'short', year: 'numeric' },
    year: { year: 'numeric' },
    weekdayNarrow: { weekday: 'narrow' },
    weekdayShort: { weekday: 'short' },
    weekdayLong: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const HOUR_OPTIONS = {
    h12: { hour: 'numeric', hourCycle: 'h12' },
    h23: { hour: '2-digit', hourCycle: 'h23' },
} as const;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
    formatInteger(value: number): string;
    formatTwoDigits(value: number): string;
    /** Always one decimal: 7.0. */
    formatAverage(value: number): string;
    /** No trailing zero: 7, 6.5. */
    formatShortAverage(value: number): string;
    formatSigned(value: number, decimalCount: number): string;
    formatPercent(percent: number): string;
    formatIntegerRange(minimum: number, maximum: number): string;
    formatDate(date: IsoDate, style: DateStyle): string;
    formatDateRange(range: DateRange, style: DateStyle): string;
    formatMonth(month: IsoMonth, style: DateStyle): string;
    /** Includes the year unless it is the year of `today`. */
    formatDayHeading(date: IsoDate, today: IsoDate): string;
    /** Monday is 0. */
    formatWeekday(weekdayIndex: number, style: DateStyle): string;
    formatTime(time: WallTime): string;
    /** `hour` is in [0, 23]. */
    formatHour(hour: number): string;
}

export const MISSING_VALUE = '–';
const REFERENCE_MONDAY: IsoDate = '2024-01-01';

/** Formats as UTC, so the device's time zone cannot shift a date or a wall time. */
export function createDateFormatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    // Hermes on iOS ignores the `calendar` option but honors the locale extension.
    return new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, { ...options, timeZone: 'UTC' });
}

/** Intl formatters are expensive to construct, so each is created on first use and kept. */
export function createFormatters({ formatLocale, uses24HourClock }: ResolvedLocale): Formatters {
    const getDateFormatter = memoize((style: DateStyle) => createDateFormatter(formatLocale, DATE_STYLES[style]));
    const is24Hour =
        uses24HourClock ?? !createDateFormatter(formatLocale, { hour: 'numeric' }).resolvedOptions().hour12;
    const hourOptions = is24Hour ? HOUR_OPTIONS.h23 : HOUR_OPTIONS.h12;
    const getTimeFormatter = memoize((precision: 'hour' | 'minute') =>
        createDateFormatter(formatLocale, precision === 'hour' ? hourOptions : { ...hourOptions, minute: '2-digit' })
    );
    const getDecimalFormatter = memoize(
        (decimalCount: number) =>
            new Intl.NumberFormat(formatLocale, {
                minimumFractionDigits: decimalCount,
                maximumFractionDigits: decimalCount,
            })
    );
    const percentFormatter = new Intl.NumberFormat(formatLocale, { style: 'percent' });

    const formatInteger = memoize((value: number) => getDecimalFormatter(0).format(value));
    const formatAverage = memoize((value: number) => getDecimalFormatter(1).format(value));

    function formatTwoDigits(value: number): string {
        return formatInteger(value).padStart(2, formatInteger(0));
    }

    function formatDate(date: IsoDate, style: DateStyle): string {
        return getDateFormatter(style).format(Date.parse(date));
    }

    return {
        formatInteger,
        formatTwoDigits,
        formatAverage,
        formatDate,
        formatShortAverage: value => (Number.isInteger(value) ? formatInteger(value) : formatAverage(value)),
        formatSigned: (value, decimalCount) => {
            const formatter = getDecimalFormatter(decimalCount);
            // Hermes on iOS lacks `signDisplay`. Replacing the minus keeps the locale's direction marks.
            return value > 0 ? formatter.format(-value).replace(/[-−]/, '+') : formatter.format(value);
        },
        formatPercent: percent => percentFormatter.format(percent / 100),
        formatIntegerRange: (minimum, maximum) =>
            minimum === maximum ? formatInteger(minimum) : `${formatInteger(minimum)}–${formatInteger(maximum)}`,
        formatDateRange: ({ start, end }, style) =>
            start === end ? formatDate(start, style) : `${formatDate(start, style)} – ${formatDate(end, style)}`,
        formatMonth: (month, style) => formatDate(`${month}-01`, style),
        formatDayHeading: (date, today) =>
            formatDate(date, getYear(date) === getYear(today) ? 'weekdayDayMonth' : 'full'),
        formatWeekday: (weekdayIndex, style) => formatDate(addDays(REFERENCE_MONDAY, weekdayIndex), style),
        formatTime: memoize(time => getTimeFormatter('minute').format(Date.parse(`${REFERENCE_MONDAY}T${time}:00Z`))),
        formatHour: hour =>
            is24Hour ? formatTwoDigits(hour) : getTimeFormatter('hour').format(Date.UTC(2024, 0, 1, hour)),
    };
}
