import { MAX_RATING, MIN_RATING } from '@entities/entry/entry';
import type { Log } from '@entities/entry/log';
import {
    describeFigures,
    describeTrend,
    listLevelShares,
    type FigureText,
    type LevelShare,
} from '@entities/statistics/labels';
import { computeStatistics, type PeriodStatistics } from '@entities/statistics/period-statistics';
import { STABLE_SLOPE_LIMIT } from '@entities/statistics/trend';
import type { DateRange, IsoDate } from '@shared/dates/calendar';
import { MISSING_VALUE } from '@shared/i18n/formatters';
import type { Localization } from '@shared/i18n/localization';
import { sumValues } from '@shared/lib/collections';
import { buildDailyTable, buildMonthlyTable, buildPatternTables, type ReportTable } from './report-tables';

export interface ReportOptions {
    readonly range: DateRange;
    readonly today: IsoDate;
    readonly includeNotes: boolean;
    readonly includeComparison: boolean;
}

/** All log data of a report, formatted. The preview and the PDF read nothing else from the log. */
export interface ReportModel {
    readonly statistics: PeriodStatistics;
    readonly periodLabel: string;
    readonly creationLabel: string;
    /** Sentences with `<b>` tags. */
    readonly summary: string;
    readonly figures: readonly FigureText[];
    readonly levelShares: readonly LevelShare[];
    readonly patternTables: readonly ReportTable[];
    /** Sentences with `<b>` tags. */
    readonly readingGuide: string;
    /** The tables after page 1. */
    readonly detailTables: readonly ReportTable[];
    readonly noteCount: number;
}

const MAX_DAY_COUNT_WITHOUT_MONTHS = 90;

function buildSummary(
    { days, calendarDayCount, average, previousAverage, trend }: PeriodStatistics,
    localization: Localization
): string {
    const { t, formatAverage } = localization;
    const averageSentence =
        previousAverage === null
            ? t('report.summary.average', { average: formatAverage(average) })
            : t('report.summary.averageCompared', {
                  average: formatAverage(average),
                  previous: formatAverage(previousAverage),
              });
    return [
        t('report.summary.scale', { minimum: MIN_RATING, maximum: MAX_RATING }),
        t('report.summary.logged', { logged: days.length, count: calendarDayCount }),
        averageSentence,
        ...(trend ? describeTrend(trend, localization) : [t('report.summary.noTrend')]),
    ].join(' ');
}

function buildFigures(statistics: PeriodStatistics, localization: Localization): FigureText[] {
    const { t, formatAverage, formatSigned } = localization;
    const { previousAverage, trend } = statistics;
    const { minimum, maximum, daysLogged, coverage } = describeFigures(statistics, localization);
    return [
        {
            label: t('figures.average'),
            value: formatAverage(statistics.average),
            detail: previousAverage === null ? '' : t('figures.before', { average: formatAverage(previousAverage) }),
        },
        minimum,
        maximum,
        daysLogged,
        coverage,
        {
            label: t('figures.trend'),
            value: trend ? formatSigned(trend.slopePerWeek, 2) : MISSING_VALUE,
            detail: trend ? t('figures.perWeek') : '',
        },
    ];
}

/** Null if `options.range` has no entries. */
export function buildReportModel(log: Log, options: ReportOptions, localization: Localization): ReportModel | null {
    const { t, formatAverage, formatDate, formatDateRange, joinLabels } = localization;
    const statistics = computeStatistics(log, options.range, { includeEarlierDays: options.includeComparison });
    if (statistics === null) return null;

    const dailyTable = buildDailyTable(statistics, options.includeNotes, localization);
    const hasMonthlyTable = statistics.calendarDayCount > MAX_DAY_COUNT_WITHOUT_MONTHS;
    return {
        statistics,
        periodLabel: formatDateRange(options.range, 'long'),
        creationLabel: joinLabels(
            t('counts.days', { count: statistics.calendarDayCount }),
            t('report.created', { date: formatDate(options.today, 'long') })
        ),
        summary: buildSummary(statistics, localization),
        figures: buildFigures(statistics, localization),
        levelShares: listLevelShares(statistics, localization),
        patternTables: buildPatternTables(statistics, localization),
        readingGuide: t('report.readingGuide', { limit: formatAverage(STABLE_SLOPE_LIMIT) }),
        detailTables: hasMonthlyTable ? [buildMonthlyTable(statistics, localization), dailyTable] : [dailyTable],
        noteCount: sumValues(dailyTable.rows, row => (row.kind === 'value' ? row.notes.length : 0)),
    };
}
