import { buildDailyLog, buildLocalization, TODAY } from '@test/factories';
import { addDays } from '@shared/dates/calendar';
import { buildReportModel } from './report-model';

const START = '2026-01-01';

function buildModel(days) {
    const range = { start: START, end: addDays(START, days.length - 1) };
    return buildReportModel(
        buildDailyLog(START, days),
        { range, today: TODAY, includeNotes: false, includeComparison: false },
        buildLocalization()
    );
}

function buildSpan(dayCount) {
    return [3, ...new Array(dayCount - 2).fill(null), 5];
}

test('an empty period has no report', () => {
    expect(buildModel([null])).toBeNull();
});

test('the summary states the scale, the coverage, the average and the trend', () => {
    expect(buildModel([4, null, 6]).summary).toBe(
        'Self-rated wellbeing, from 1 (very bad) to 10 (very good). Logged on <b>2 of 3 days</b>. ' +
            'The average was <b>5.0</b>. The trend is <b>improving</b>: the trend line changes by +7.00 a week, ' +
            '+2.0 over the logged days. This trend rests on few days.'
    );
});

test('a stable trend with a fitted change of a point or more leads with the change', () => {
    expect(buildModel(buildSpan(200)).summary).toContain('Ratings <b>rose slowly, by 2.0 points</b>.');
});

test('one logged day is too little for a trend', () => {
    expect(buildModel([5]).summary).toContain('too little for a trend');
});

test('each run of empty days is one row', () => {
    expect(buildModel([null, 5, null, null]).detailTables[0].rows.map(row => row.label)).toEqual([
        '1 Jan 2026 · No entries',
        'Fri, 2 Jan 2026',
        '3 Jan 2026 – 4 Jan 2026 · No entries',
    ]);
});

test('a day shows its entry count with the range of its ratings', () => {
    expect(buildModel([[1, 9]]).detailTables[0].rows[0]).toMatchObject({ averageLabel: '5.0', details: ['2 (1–9)'] });
});

test.each([
    [90, ['daily']],
    [91, ['monthly', 'daily']],
])('a period of %d days has the tables %j', (dayCount, expectedKinds) => {
    expect(buildModel(buildSpan(dayCount)).detailTables.map(table => table.kind)).toEqual(expectedKinds);
});

test('a partial month counts only its days inside the period', () => {
    expect(buildModel(buildSpan(100)).detailTables[0].rows.at(-1)).toMatchObject({
        label: 'April 2026',
        details: ['5', '1 / 10'],
    });
});

test('a pattern group with few entries is marked', () => {
    expect(buildModel([5]).patternTables[0].rows[3]).toMatchObject({
        label: 'Thursday',
        averageLabel: '5.0',
        remark: 'few entries',
    });
});
