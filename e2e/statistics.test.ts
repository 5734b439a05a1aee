import { expect } from '@playwright/test';
import { listIntegers } from '@shared/lib/collections';
import { buildCsv, expectFigures, test } from './support/fixtures';

async function openStatistics(app, rows) {
    await app.openApp();
    await app.importCsv(buildCsv(rows));
    await app.openTab('statistics');
}

const TWO_DAYS = [
    [29, '08:00', 2],
    [0, '08:00', 9],
];

test('one logged day is not enough data', async ({ app }) => {
    await openStatistics(app, [
        [0, '08:00', 4],
        [0, '09:00', 7],
    ]);
    await expect(app.getText('Not enough data')).toBeVisible();
});

test('a tap on the chart reads a day', async ({ app, page }) => {
    await openStatistics(app, TWO_DAYS);
    await page.getByRole('slider').click({ position: { x: 8, y: 80 } });
    await expect(app.getElement('chart-readout')).toHaveText(/28 October 2026: average 2.0, 1 entry/);
});

test('a drag along the chart reads the day under the pointer', async ({ app, page }) => {
    await openStatistics(app, TWO_DAYS);
    const { x, y, width } = await page.getByRole('slider').boundingBox();
    await page.mouse.move(x + 20, y + 80);
    await page.mouse.down();
    await page.mouse.move(x + width - 18, y + 80, { steps: 8 });
    await expect(app.getElement('chart-readout')).toHaveText(/25 November 2026: no entries/);
});

test('a custom range includes both of its ends', async ({ app }) => {
    await openStatistics(app, [
        [4, '08:00', 1],
        [3, '08:00', 5],
        [0, '08:00', 7],
    ]);
    await app.chooseOption('Custom');
    await app.pressButton('Start date');
    await app.pressButton('Next month');
    await app.pressButton(/23 November 2026/);
    await expectFigures(app, { 'stat-average': '6.0', 'stat-coverage': '50%' });
});

test('a trend of fewer than 14 days says so', async ({ app }) => {
    await openStatistics(app, TWO_DAYS);
    await expect(app.getText('This trend rests on few days.')).toBeVisible();
});

test('a bar of two entries is marked "few entries"', async ({ app }) => {
    await openStatistics(app, [
        [7, '08:00', 4],
        [0, '08:00', 6],
    ]);
    await app.pressButton('Patterns');
    await expect(app.getText(/^few entries$/)).toHaveCount(2);
});

test('a real weekday difference is put in a sentence', async ({ app }) => {
    await openStatistics(
        app,
        listIntegers(30).map(daysAgo => [daysAgo, '08:00', daysAgo % 7 === 3 ? 2 : 6 + (daysAgo % 2)])
    );
    await app.pressButton('Patterns');
    await expect(app.getText(/^Mondays tend to be worse\.$/)).toBeVisible();
});
