import { addDays, addMonths, getMonthRange, getPreviousRange, getTrailingRange, listCalendarWeeks } from './calendar';

test.each([
    ['2026-03-28', 2, '2026-03-30'],
    ['2024-02-28', 1, '2024-02-29'],
    ['2026-01-01', -1, '2025-12-31'],
])('%s plus %d days is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
});

test('addMonths crosses a year boundary', () => {
    expect(addMonths('2026-01', -1)).toBe('2025-12');
});

test('February of a leap year ends on the 29th', () => {
    expect(getMonthRange('2024-02').end).toBe('2024-02-29');
});

test('a trailing range includes its end', () => {
    expect(getTrailingRange('2026-11-26', 7)).toEqual({ start: '2026-11-20', end: '2026-11-26' });
});

test('the previous range is equally long and adjacent', () => {
    expect(getPreviousRange({ start: '2026-11-20', end: '2026-11-26' })).toEqual({
        start: '2026-11-13',
        end: '2026-11-19',
    });
});

test.each([
    [0, 6],
    [5, 1],
    [6, 0],
])('with firstWeekdayIndex %d a Sunday is in column %d', (firstWeekdayIndex, expectedColumn) => {
    expect(listCalendarWeeks('2026-11', firstWeekdayIndex)[0].indexOf('2026-11-01')).toBe(expectedColumn);
});
