import { listIntegers } from '../lib/collections';

/** `YYYY-MM-DD`. Sorts chronologically as a string. */
export type IsoDate = string;
/** `YYYY-MM`. */
export type IsoMonth = string;
/** `HH:MM`, 24-hour. */
export type WallTime = string;

/** Both ends are inclusive. */
export interface DateRange {
    readonly start: IsoDate;
    readonly end: IsoDate;
}

export const MS_PER_DAY = 86_400_000;
export const MIN_DATE: IsoDate = '1970-01-01';
/** The spreadsheet serial number of day number 0. */
export const UNIX_EPOCH_SERIAL = 25_569;

/** Days since 1970-01-01. Calendar arithmetic runs in UTC, where every day has the same length. */
export function getDayNumber(date: IsoDate): number {
    return Date.parse(date) / MS_PER_DAY;
}

export function getIsoDate(dayNumber: number): IsoDate {
    return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** False for any other format and for days that the month lacks, such as 30 February. */
export function isIsoDate(text: string): boolean {
    if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
    const dayNumber = getDayNumber(text);
    return !Number.isNaN(dayNumber) && getIsoDate(dayNumber) === text;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
    return getIsoDate(getDayNumber(date) + dayCount);
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date: IsoDate): number {
    return (new Date(date).getUTCDay() + 6) % 7;
}

export function countDays({ start, end }: DateRange): number {
    return getDayNumber(end) - getDayNumber(start) + 1;
}

export function listDates(range: DateRange): IsoDate[] {
    return listIntegers(countDays(range), getDayNumber(range.start)).map(getIsoDate);
}

export function isInRange(date: IsoDate, { start, end }: DateRange): boolean {
    return date >= start && date <= end;
}

export function getTrailingRange(end: IsoDate, dayCount: number): DateRange {
    return { start: addDays(end, 1 - dayCount), end };
}

export function getPreviousRange(range: DateRange): DateRange {
    return getTrailingRange(addDays(range.start, -1), countDays(range));
}

export function getIsoMonth(date: IsoDate): IsoMonth {
    return date.slice(0, 7);
}

export function getYear(dateOrMonth: IsoDate | IsoMonth): number {
    return Number(dateOrMonth.slice(0, 4));
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
    const firstDay = new Date(`${month}-01`);
    firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
    return firstDay.toISOString().slice(0, 7);
}

export function getMonthRange(month: IsoMonth): DateRange {
    return { start: `${month}-01`, end: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function getYearRange(year: number): DateRange {
    return { start: `${year}-01-01`, end: `${year}-12-31` };
}

export function listMonths({ start, end }: DateRange): IsoMonth[] {
    const months: IsoMonth[] = [];
    for (let month = getIsoMonth(start); month <= getIsoMonth(end); month = addMonths(month, 1)) months.push(month);
    return months;
}

/** The ranges must overlap. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange {
    return {
        start: first.start > second.start ? first.start : second.start,
        end: first.end < second.end ? first.end : second.end,
    };
}

/** Rows of seven cells. A cell outside `month` is null. */
export function listCalendarWeeks(month: IsoMonth, firstWeekdayIndex: number): (IsoDate | null)[][] {
    const dates = listDates(getMonthRange(month));
    const leadingCellCount = (getWeekdayIndex(dates[0]) - firstWeekdayIndex + 7) % 7;
    const weekCount = Math.ceil((leadingCellCount + dates.length) / 7);
    return listIntegers(weekCount).map(weekIndex =>
        listIntegers(7, weekIndex * 7 - leadingCellCount).map(dateIndex => dates[dateIndex] ?? null)
    );
}
