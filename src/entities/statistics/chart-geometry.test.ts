import { buildDailyLog } from '@test/factories';
import { addDays } from '@shared/dates/calendar';
import { PALETTES } from '@shared/theme/colors';
import { computeChartGeometry } from './chart-geometry';
import { computeStatistics } from './period-statistics';

// The plot spans x from 8 to 308, and rating r is at y = 108 - 10r.
function computeGeometry(days, isRightToLeft = false) {
    const range = { start: '2016-01-01', end: addDays('2016-01-01', days.length - 1) };
    const statistics = computeStatistics(buildDailyLog(range.start, days), range);
    return computeChartGeometry(statistics, { width: 316, height: 106, palette: PALETTES.light, isRightToLeft });
}

function getPath(days, id) {
    return computeGeometry(days).strokes.find(stroke => stroke.id === id).path;
}

test('the axis runs from 1 to 10 whatever the ratings are', () => {
    expect(computeGeometry([5, 6]).ratingTicks.map(({ rating, y }) => `${rating}:${y}`)).toEqual([
        '1:98',
        '4:68',
        '7:38',
        '10:8',
    ]);
});

test('days are not connected across a gap', () => {
    expect(getPath([1, 10, null, 4], 'connectors')).toBe('M8.0 98.0L108.0 8.0M308.0 68.0');
});

test('a day with different ratings shows their range', () => {
    expect(getPath([[1, 9], 5], 'ranges')).toBe('M8.0 98.0L8.0 18.0');
});

test('few logged days in a long period keep full-size dots', () => {
    const { strokes } = computeGeometry([5, ...new Array(363).fill(null), 5]);
    expect(strokes.at(-1)).toMatchObject({ id: 'dots-5', width: 7 });
});

test('the line over ten years has one point per month', () => {
    expect(getPath(new Array(3653).fill(5), 'line').match(/[ML]/g)).toHaveLength(120);
});

test.each([
    [false, 110, 1],
    [false, -50, 0],
    [false, 900, 3],
    [true, 110, 2],
])('with isRightToLeft=%s a touch at x=%d selects day %d', (isRightToLeft, x, expectedIndex) => {
    expect(computeGeometry([1, 2, 3, 4], isRightToLeft).getDayIndex(x)).toBe(expectedIndex);
});
