import type { IsoDate } from '@shared/dates/calendar';
import type { Localization } from '@shared/i18n/localization';
import { computePercent } from '@shared/lib/rounding';
import { getRatingColors } from '@shared/theme/colors';
import type { DaySummary } from './day-summary';
import { TIME_BAND_HOURS, TIME_BANDS, type Patterns } from './patterns';
import { PRESET_DAY_COUNTS, type PeriodPreset } from './period';
import type { PeriodStatistics } from './period-statistics';
import { RATING_LEVEL_BOUNDS, RATING_LEVELS, type RatingLevel } from './rating-level';
import type { Trend } from './trend';

// Wording that the screens and the report share.

const MAX_DAY_MONTH_TICK_DAY_COUNT = 300;
const DAYS_PER_YEAR = 365;

export interface LevelShare {
    readonly level: RatingLevel;
    readonly label: string;
    readonly dayCount: number;
    readonly valueLabel: string;
    readonly color: string;
}

export interface FigureText {
    readonly label: string;
    readonly value: string;
    readonly detail: string;
}

export function formatPreset(preset: PeriodPreset, { t }: Localization): string {
    return t(`period.presets.${preset}`, { days: PRESET_DAY_COUNTS[preset] });
}

export function formatLevel(level: RatingLevel, { t, formatIntegerRange }: Localization): string {
    const { minimum, maximum } = RATING_LEVEL_BOUNDS[level];
    return t(`levels.${level}`, { range: formatIntegerRange(minimum, maximum) });
}

export function listLevelShares(
    { days, dayCountsByLevel }: PeriodStatistics,
    localization: Localization
): LevelShare[] {
    const { t, formatPercent, joinLabels } = localization;
    return RATING_LEVELS.map(level => {
        const dayCount = dayCountsByLevel[level];
        return {
            level,
            label: formatLevel(level, localization),
            dayCount,
            valueLabel: joinLabels(
                t('counts.days', { count: dayCount }),
                formatPercent(computePercent(dayCount, days.length))
            ),
            color: getRatingColors(RATING_LEVEL_BOUNDS[level].colorRating).fill,
        };
    });
}

/** Sentences with `<b>` tags. */
export function describeTrend(trend: Trend, { t, formatSigned, formatAverage }: Localization): string[] {
    const slope = formatSigned(trend.slopePerWeek, 2);
    const slowDirection = trend.fittedChange > 0 ? 'rose' : 'fell';
    const sentence = trend.isSlowChange
        ? t(`trend.slowChange.${slowDirection}`, { slope, change: formatAverage(Math.abs(trend.fittedChange)) })
        : t(`trend.sentence.${trend.direction}`, { slope, change: formatSigned(trend.fittedChange, 1) });
    return trend.hasFewDays ? [sentence, t('trend.fewDays')] : [sentence];
}

export function formatTimeBand(bandIndex: number, { t, formatIntegerRange }: Localization): string {
    const hours = formatIntegerRange(TIME_BAND_HOURS[bandIndex], TIME_BAND_HOURS[bandIndex + 1]);
    return `${t(`patterns.timeBands.${TIME_BANDS[bandIndex]}`)}\u00a0${hours}`;
}

export function describePattern({ better, worse }: Patterns['weekdays' | 'timeBands'], { t }: Localization): string[] {
    return [better && t(`patterns.better.${better}`), worse && t(`patterns.worse.${worse}`)].filter(
        sentence => sentence !== null
    );
}

export function describeDay(
    date: IsoDate,
    day: DaySummary | undefined,
    { t, formatDate, formatAverage }: Localization
): string {
    const name = formatDate(date, 'full');
    if (!day) return t('spoken.empty', { name });
    return t('spoken.average', { name, average: formatAverage(day.average), count: day.entries.length });
}

export function formatDateTick(
    date: IsoDate,
    { calendarDayCount }: PeriodStatistics,
    { formatDate }: Localization
): string {
    return formatDate(date, calendarDayCount > MAX_DAY_MONTH_TICK_DAY_COUNT ? 'monthShortYear' : 'dayMonth');
}

export function describeFigures(
    statistics: PeriodStatistics,
    { t, formatDate, formatInteger, formatPercent }: Localization
): Record<'minimum' | 'maximum' | 'daysLogged' | 'coverage', FigureText> {
    const { days, calendarDayCount, coveragePercent, entryCount } = statistics;
    // Beyond a year, day and month alone are ambiguous.
    const dateStyle = calendarDayCount > DAYS_PER_YEAR ? 'medium' : 'dayMonth';

    function describeExtreme(extreme: 'minimum' | 'maximum'): FigureText {
        const { rating, date } = statistics[extreme];
        return { label: t(`figures.${extreme}`), value: formatInteger(rating), detail: formatDate(date, dateStyle) };
    }

    return {
        minimum: describeExtreme('minimum'),
        maximum: describeExtreme('maximum'),
        daysLogged: {
            label: t('figures.daysLogged'),
            value: formatInteger(days.length),
            detail: t('figures.outOf', { total: calendarDayCount }),
        },
        coverage: {
            label: t('figures.coverage'),
            value: formatPercent(coveragePercent),
            detail: t('counts.entries', { count: entryCount }),
        },
    };
}
