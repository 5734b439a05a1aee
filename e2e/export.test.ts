import { expect } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { readFixture, readJsonFixture } from '@test/read-fixture';
import { sumValues } from '@shared/lib/collections';
import { buildCsv, test } from './support/fixtures';

async function openRangeExport(app, rows) {
    await app.openApp('purchase=owned');
    await app.importCsv(buildCsv(rows));
    await app.pressButton('Export CSV');
    await app.chooseOption('Date range');
}

test('a range export holds only its range and is no full export', async ({ app }) => {
    await openRangeExport(app, [
        [30, '08:00', 2],
        [29, '08:00', 3],
    ]);
    await expect(app.getText(/^1 entry$/)).toBeVisible();
    const { bytes } = await app.downloadFile(app.getElement('export-confirm'));
    await app.waitForSheetToClose();

    expect(bytes.toString()).toBe('\uFEFFdate,time,rating,note\r\n2026-10-28,08:00,3,""\r\n');
    await expect(app.getText('No full export file has been created yet.')).toBeVisible();
});

test('an empty range has nothing to export', async ({ app }) => {
    await openRangeExport(app, [[60, '08:00', 2]]);
    await expect(app.getText('Nothing to export for this period')).toBeVisible();
    await expect(app.getElement('export-confirm')).toBeDisabled();
});

test('Settings shows the last full export and the entries since', async ({ app }) => {
    await app.openApp('sample=20&purchase=owned');
    await app.exportFile('csv');
    await app.openTab('today');
    await app.saveCheckIn(5);
    await app.openTab('settings');
    await expect(app.getText('Last full export file created: 26 Nov 2026 New entries since then: 1')).toBeVisible();
});

test('more than 50,000 entries are offered in numbered parts', async ({ app }) => {
    await app.openApp('sample=50001&purchase=owned');
    await app.openTab('settings');
    await app.pressButton('Export CSV');
    await app.getElement('export-confirm').click();

    const parts = [
        await app.downloadFile(app.getControl('button', 'Part 1 of 2')),
        await app.downloadFile(app.getControl('button', 'Part 2 of 2')),
    ];

    expect(sumValues(parts, part => part.bytes.toString().match(/^\d{4}-/gm).length)).toBe(50_001);
});

test('the average and slope over the Daily sheet equal the expected figures', async ({ app }) => {
    const expected = readJsonFixture('log.expected.json')['90 days'];
    await app.openApp('purchase=owned');
    await app.importCsv(readFixture('log.csv'));

    const rows = (await readSheet(await app.exportFile('xlsx'), 'Daily')).slice(1);

    const points = rows
        .filter(([date]) => date >= new Date(expected.start))
        .map(([date, average]) => ({ x: date / 86_400_000, y: average }));
    const meanX = sumValues(points, point => point.x) / points.length;
    const meanY = sumValues(points, point => point.y) / points.length;
    const slope =
        sumValues(points, ({ x, y }) => (x - meanX) * (y - meanY)) / sumValues(points, ({ x }) => (x - meanX) ** 2);
    expect(meanY).toBeCloseTo(expected.average, 1);
    expect(slope * 7).toBeCloseTo(expected.slopePerWeek, 5);
});
