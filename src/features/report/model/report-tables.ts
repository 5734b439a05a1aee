import { getEntryTime } from '@entities/entry/entry';
import type { DaySummary } from '@entities/statistics/day-summary';
import { describePattern, formatTimeBand } from '@entities/statistics/labels';
import { summarizeMonths } from '@entities/statistics/month-summary';
import { computePatterns, type PatternGroup } from '@entities/statistics/patterns';
import { findExtremes, type PeriodStatistics } from '@entities/statistics/period-statistics';
import { countDays, getDayNumber, getIsoDate } from '@shared/dates/calendar';
import { MISSING_VALUE } from '@shared/i18n/formatters';
import type { Localization } from '@shared/i18n/localization';

export interface ReportNote {
    readonly time: string;
    readonly text: string;
}

export interface ValueRow {
    readonly kind: 'value';
    readonly label: string;
    readonly averageLabel: string;
    /** The length of the row's bar, or null for no bar. */
    readonly barRating: number | null;
    /** Shown instead of the bar. */
    readonly remark: string;
    /** One per `ReportTable.detailColumns`. */
    readonly details: readonly string[];
    readonly notes: readonly ReportNote[];
}

/** A run of days, or a month, without entries. */
interface GapRow {
    readonly kind: 'gap';
    readonly label: string;
}

export type ReportRow = ValueRow | GapRow;

export interface ReportTable {
    readonly kind: 'pattern' | 'monthly' | 'daily';
    readonly title: string;
    readonly labelColumn: string;
    readonly detailColumns: readonly string[];
    readonly hasNotesColumn: boolean;
    readonly rows: readonly ReportRow[];
    readonly footnotes: readonly string[];
}

function createValueRow(
    label: string,
    average: number | null,
    details: string[],
    { formatAverage }: Localization
): ValueRow {
    const averageLabel = average === null ? MISSING_VALUE : formatAverage(average);
    return { kind: 'value', label, averageLabel, barRating: average, remark: '', details, notes: [] };
}

function createGapRow(period: string, { t, joinLabels }: Localization): GapRow {
    return { kind: 'gap', label: joinLabels(period, t('report.noEntries')) };
}

export function buildPatternTables(statistics: PeriodStatistics, localization: Localization): ReportTable[] {
    const { t, formatInteger, formatWeekday } = localization;
    const { weekdays, timeBands, untimedEntryCount } = computePatterns(statistics.days);
    const layout = {
        kind: 'pattern',
        labelColumn: '',
        detailColumns: [t('report.entries')],
        hasNotesColumn: false,
    } as const;

    function createGroupRow(group: PatternGroup, label: string): ValueRow {
        const row = createValueRow(label, group.average, [formatInteger(group.entryCount)], localization);
        return group.hasFewEntries ? { ...row, barRating: null, remark: t('patterns.fewEntries') } : row;
    }

    const untimedFootnotes = untimedEntryCount > 0 ? [t('patterns.untimed', { count: untimedEntryCount })] : [];
    return [
        {
            ...layout,
            title: t('patterns.byWeekday'),
            rows: weekdays.groups.map((group, index) => createGroupRow(group, formatWeekday(index, 'weekdayLong'))),
            footnotes: describePattern(weekdays, localization),
        },
        {
            ...layout,
            title: t('patterns.byTimeOfDay'),
            rows: timeBands.groups.map((group, index) => createGroupRow(group, formatTimeBand(index, localization))),
            footnotes: [...describePattern(timeBands, localization), ...untimedFootnotes],
        },
    ];
}

export function buildMonthlyTable(statistics: PeriodStatistics, localization: Localization): ReportTable {
    const { t, formatMonth, formatInteger, formatIntegerRange } = localization;
    const rows = summarizeMonths(statistics.days, statistics.range).map(({ month, range, days, average }) => {
        const label = formatMonth(month, 'monthYear');
        if (average === null) return createGapRow(label, localization);
        const { minimum, maximum } = findExtremes(days);
        const loggedDays = `${formatInteger(days.length)} / ${formatInteger(countDays(range))}`;
        return createValueRow(
            label,
            average,
            [formatIntegerRange(minimum.rating, maximum.rating), loggedDays],
            localization
        );
    });
    return {
        kind: 'monthly',
        title: t('report.monthByMonth'),
        labelColumn: t('history.views.month'),
        detailColumns: [t('report.range'), t('figures.daysLogged')],
        hasNotesColumn: false,
        rows,
        footnotes: [],
    };
}

export function buildDailyTable(
    { days, range }: PeriodStatistics,
    includeNotes: boolean,
    localization: Localization
): ReportTable {
    const { t, formatDate, formatDateRange, formatTime, formatInteger, formatIntegerRange } = localization;
    const rows: ReportRow[] = [];
    let nextDayNumber = getDayNumber(range.start);

    function addGapBefore(dayNumber: number): void {
        if (dayNumber === nextDayNumber) return;
        const gap = { start: getIsoDate(nextDayNumber), end: getIsoDate(dayNumber - 1) };
        rows.push(createGapRow(formatDateRange(gap, 'medium'), localization));
    }

    function listNotes(day: DaySummary): ReportNote[] {
        return day.entries.flatMap(entry =>
            entry.note === null ? [] : { time: formatTime(getEntryTime(entry)), text: entry.note }
        );
    }

    for (const day of days) {
        addGapBefore(day.dayNumber);
        const ratingRange = day.minimum < day.maximum ? ` (${formatIntegerRange(day.minimum, day.maximum)})` : '';
        const details = [formatInteger(day.entries.length) + ratingRange];
        const row = createValueRow(formatDate(day.date, 'weekdayMedium'), day.average, details, localization);
        rows.push(includeNotes ? { ...row, notes: listNotes(day) } : row);
        nextDayNumber = day.dayNumber + 1;
    }
    addGapBefore(getDayNumber(range.end) + 1);

    return {
        kind: 'daily',
        title: t('report.dailyRatings'),
        labelColumn: t('fields.date'),
        detailColumns: [t('report.entriesWithRange')],
        hasNotesColumn: includeNotes,
        rows,
        footnotes: [],
    };
}
