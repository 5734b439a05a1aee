import { addDays, getDayNumber, type IsoDate } from '@shared/dates/calendar';
import { groupItems, listIntegers } from '@shared/lib/collections';
import { getRatingColors, type Palette } from '@shared/theme/colors';
import { MAX_RATING, MIN_RATING } from '../entry/entry';
import type { DaySummary } from './day-summary';
import { summarizeMonths } from './month-summary';
import type { PeriodStatistics } from './period-statistics';

/** An unfilled SVG path with round caps and joins. A dot is a very short segment. */
interface ChartStroke {
    readonly id: string;
    readonly path: string;
    readonly color: string;
    readonly width: number;
    readonly opacity?: number;
}

interface DateTick {
    readonly date: IsoDate;
    /** The label's distance from the start edge, which is the right edge in a right-to-left chart. */
    readonly labelStart: number;
    readonly labelWidth: number;
    readonly align: 'start' | 'center' | 'end';
}

export interface ChartGeometry {
    /** In paint order. */
    readonly strokes: readonly ChartStroke[];
    readonly ratingTicks: readonly { rating: number; y: number }[];
    readonly dateTicks: readonly DateTick[];
    readonly hasRangeBars: boolean;
    readonly getX: (dayIndex: number) => number;
    readonly getDayIndex: (x: number) => number;
}

interface ChartOptions {
    readonly width: number;
    readonly height: number;
    readonly palette: Palette;
    readonly isRightToLeft: boolean;
}

/** `x y` in SVG path syntax. */
type Point = string;

const INSET = 8;
const GRID_RATINGS = [1, 4, 7, 10];
const DATE_LABEL_WIDTH = 92;
// Closer than this, range bars and dot outlines merge into a solid area.
const MIN_DISTINCT_DAY_SPACING = 1.5;
const MIN_CONNECTOR_SPACING = 3;
const MAX_MOVING_AVERAGE_DAY_COUNT = 732;

/** Beyond two years a 7-day average is too noisy to read, so the line shows monthly averages. */
export function getLineKind({ calendarDayCount }: PeriodStatistics): 'movingAverage' | 'monthlyAverage' {
    return calendarDayCount > MAX_MOVING_AVERAGE_DAY_COUNT ? 'monthlyAverage' : 'movingAverage';
}

function clampValue(value: number, minimum: number, maximum: number): number {
    return Math.min(maximum, Math.max(minimum, value));
}

// Not zero-length, because some renderers omit the caps of empty segments.
function buildDotPath(point: Point): string {
    return `M${point}h.01`;
}

/** A null point is a gap. */
function buildLinePath(points: readonly (Point | null)[]): string {
    const commands = points.map((point, index) => {
        if (point === null) return '';
        return points[index - 1] ? `L${point}` : buildDotPath(point);
    });
    return commands.join('');
}

function listLineValues(statistics: PeriodStatistics): { dayIndex: number; average: number | null }[] {
    if (getLineKind(statistics) === 'movingAverage') {
        return statistics.movingAverages.map((average, dayIndex) => ({ dayIndex, average }));
    }
    return summarizeMonths(statistics.days, statistics.range).map(({ range, average }) => ({
        dayIndex: (getDayNumber(range.start) + getDayNumber(range.end)) / 2 - getDayNumber(statistics.range.start),
        average,
    }));
}

function listTickIndexes(dayCount: number, plotWidth: number): number[] {
    if (dayCount === 1) return [0];
    const intervalCount = clampValue(Math.floor(plotWidth / DATE_LABEL_WIDTH), 1, dayCount - 1);
    return listIntegers(intervalCount + 1).map(index => Math.round((index * (dayCount - 1)) / intervalCount));
}

/** Centers the label on `offset` unless it would leave the chart. */
function createDateTick(date: IsoDate, offset: number, chartWidth: number): DateTick {
    const centeredStart = offset - DATE_LABEL_WIDTH / 2;
    const labelStart = clampValue(centeredStart, 0, chartWidth - DATE_LABEL_WIDTH);
    const edge = labelStart > centeredStart ? 'start' : 'end';
    return { date, labelStart, labelWidth: DATE_LABEL_WIDTH, align: labelStart === centeredStart ? 'center' : edge };
}

/** The trend chart for both the screen and the PDF. */
export function computeChartGeometry(statistics: PeriodStatistics, options: ChartOptions): ChartGeometry {
    const { days, range, calendarDayCount } = statistics;
    const { width, height, palette, isRightToLeft } = options;
    const firstDayNumber = getDayNumber(range.start);
    const plotWidth = width - 2 * INSET;
    const daySpacing = plotWidth / Math.max(1, calendarDayCount - 1);
    const widthPerDot = plotWidth / days.length;
    const dotSize = clampValue(widthPerDot * 0.7, 2.5, 7);
    const hasConnectors = widthPerDot >= MIN_CONNECTOR_SPACING;

    const mirrorX = (x: number): number => (isRightToLeft ? width - x : x);
    const getOffset = (dayIndex: number): number => INSET + dayIndex * daySpacing;
    const getX = (dayIndex: number): number => mirrorX(getOffset(dayIndex));
    const getY = (rating: number): number =>
        INSET + ((MAX_RATING - rating) / (MAX_RATING - MIN_RATING)) * (height - 2 * INSET);
    const getPoint = (dayIndex: number, rating: number): Point =>
        `${getX(dayIndex).toFixed(1)} ${getY(rating).toFixed(1)}`;
    const getDayPoint = (day: DaySummary, rating: number = day.average): Point =>
        getPoint(day.dayNumber - firstDayNumber, rating);
    const buildDotsPath = (dotDays: readonly DaySummary[]): string =>
        dotDays.map(day => buildDotPath(getDayPoint(day))).join('');

    const distinctDays = widthPerDot >= MIN_DISTINCT_DAY_SPACING ? days : [];
    const rangeDays = distinctDays.filter(day => day.minimum < day.maximum);
    const connectedDays = hasConnectors ? days : [];
    const gridPath = GRID_RATINGS.map(rating => `M0 ${getY(rating).toFixed(1)}H${width}`).join('');
    const rangePath = rangeDays
        .map(day => `M${getDayPoint(day, day.minimum)}L${getDayPoint(day, day.maximum)}`)
        .join('');
    const connectorPath = connectedDays
        .map((day, index) => (days[index - 1]?.dayNumber === day.dayNumber - 1 ? 'L' : 'M') + getDayPoint(day))
        .join('');
    const linePath = buildLinePath(
        listLineValues(statistics).map(({ dayIndex, average }) =>
            average === null ? null : getPoint(dayIndex, average)
        )
    );

    const line = { id: 'line', path: linePath, color: palette.ink, width: 2.2 };
    const dots = [
        { id: 'outlines', path: buildDotsPath(distinctDays), color: palette.muted, width: dotSize + 1.2 },
        ...[...groupItems(days, day => Math.round(day.average))].map(([rating, ratingDays]) => ({
            id: `dots-${rating}`,
            path: buildDotsPath(ratingDays),
            color: getRatingColors(rating).fill,
            width: dotSize,
            opacity: getLineKind(statistics) === 'monthlyAverage' ? 0.5 : 1,
        })),
    ];
    const strokes = [
        { id: 'grid', path: gridPath, color: palette.line, width: 1 },
        {
            id: 'ranges',
            path: rangePath,
            color: palette.faint,
            width: clampValue(widthPerDot * 0.55, 1, 5),
            opacity: 0.35,
        },
        { id: 'connectors', path: connectorPath, color: palette.faint, width: 0.8 },
        // Overlapping dots would hide a line below them.
        ...(hasConnectors ? [line, ...dots] : [...dots, line]),
    ];

    return {
        strokes: strokes.filter(stroke => stroke.path !== ''),
        ratingTicks: GRID_RATINGS.map(rating => ({ rating, y: getY(rating) })),
        dateTicks: listTickIndexes(calendarDayCount, plotWidth).map(dayIndex =>
            createDateTick(addDays(range.start, dayIndex), getOffset(dayIndex), width)
        ),
        hasRangeBars: rangeDays.length > 0,
        getX,
        getDayIndex: x => clampValue(Math.round((mirrorX(x) - INSET) / daySpacing), 0, calendarDayCount - 1),
    };
}
