import { expect } from '@playwright/test';
import { readFixture } from '@test/read-fixture';
import { listIntegers } from '@shared/lib/collections';
import { AppDriver } from './support/app-driver';
import { buildCsv, DESKTOP_VIEWPORT, expectFigures, test } from './support/fixtures';
import { readPdfText } from './support/read-pdf';

const THIRTY_DAYS_CSV = buildCsv(
    listIntegers(30).map(daysAgo => [daysAgo, '08:00', 4 + (daysAgo % 4), 'private note'])
);

test('1: a fresh install shows the empty states', async ({ app }) => {
    await app.openApp();
    await expect(app.getText('No check-in yet today')).toBeVisible();
    await app.openTab('history');
    await expect(app.getText('Your entries will appear here')).toBeVisible();
});

test('2: a check-in appears with the current time and on the widget', async ({ app, page }) => {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await app.openApp('purchase=owned');
    await app.saveCheckIn(7);
    await expect(app.getControl('button', '19:30, rating 7.')).toBeVisible();
    await expect(app.getElement('widget-preview')).toContainText('Checked in today ✓ (avg 7)');
});

test('3: History shows the average of 4 and 7 as 5.5', async ({ app }) => {
    await app.openApp();
    await app.saveCheckIn(4);
    await app.saveCheckIn(7);
    await app.openTab('history');
    await expect(app.getControl('button', /26 November 2026: average 5.5, 2 entries/)).toHaveText(/5\.5$/);
});

test('4: entries on 10 of 30 days give a coverage of 33%', async ({ app }) => {
    await app.openApp();
    await app.importCsv(buildCsv([2, 3, 4, 5, 6, 7, 8, 9, 9, 9].map((rating, index) => [index * 3, '08:00', rating])));
    await app.openTab('statistics');
    await app.chooseOption('30 days');
    await expectFigures(app, { 'stat-coverage': '33%', 'stat-minimum': 2, 'stat-maximum': 9, 'stat-average': 6.2 });
});

test('5: Monday morning entries fill only those two bars', async ({ app, page }) => {
    await app.openApp();
    await app.importCsv(buildCsv([6, 7, 9].map((rating, week) => [3 + week * 7, '08:00', rating])));
    await app.openTab('statistics');
    await app.pressButton('Patterns');
    await expect(page.getByTestId(/^pattern-/)).toHaveText('7.3 – – – – – – – 7.3 – –'.split(' '));
});

test('6: a report with notes off has a summary, a chart and a table, and no notes', async ({ app }) => {
    await app.openApp('purchase=owned');
    await app.importCsv(THIRTY_DAYS_CSV);
    await app.openReport();
    const text = await readPdfText((await app.shareReport()).bytes);
    expect(text).toMatch(/Logged on 30 of 30 days.*Course over time.*Daily ratings.*Thu, 26 Nov 2026 4\.0/);
    expect(text).not.toContain('private note');
});

test('7: without a purchase, Export CSV opens the purchase prompt and creates no file', async ({ app, page }) => {
    const downloads = [];
    page.on('download', download => downloads.push(download));
    await app.openApp('sample=20');
    await app.openTab('settings');
    await app.pressButton('Export CSV');
    await expect(page.getByRole('dialog')).toHaveAccessibleName('Full access');
    await app.pressButton('Close');
    await app.waitForSheetToClose();
    expect(downloads).toEqual([]);
});

test('8: export, delete all and import reproduce the log', async ({ app }) => {
    await app.openApp('purchase=owned');
    await app.importCsv(readFixture('log.csv'));
    await app.openTab('today');
    await app.saveCheckIn(7, '=SUM(A1) "quoted",\nsecond line');
    const exported = await app.exportFile('csv');

    await app.eraseAllData();
    await app.importCsv(exported);
    await app.pressButton('Restore');
    await app.getText('Purchased.').waitFor();

    expect((await app.exportFile('csv')).toString()).toBe(exported.toString());
});

test('9: an import lists skipped rows with reasons and adds the valid ones', async ({ app }) => {
    await app.openApp();
    await app.previewCsv('date,rating\n2026-11-01,5\n2026-11-02,6\n2026-11-03,7\n2026-11-04,11\n,5');
    await expectFigures(app, { 'import-valid': 3, 'import-duplicates': 0, 'import-skipped': 2 });
    await expect(app.getApp()).toContainText(/Line 5Rating “11” is not between 1 and 10Line 6The date is missing/);
    await app.confirmImport();
    await expect(app.getElement('import-done')).toHaveText('3 entries imported.');
    await app.openTab('statistics');
    await expect(app.getText(/^3 entries$/)).toBeVisible();
});

test('10: the app locks in the background, and a failed prompt keeps the data hidden', async ({ app, page }) => {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await app.openApp();
    await app.saveCheckIn(3, 'private note');
    await app.enableLock();
    await app.openTab('today');
    await app.getElement('outcome-biometrics').selectOption('fail');

    await app.cycleThroughBackground();
    await app.pressButton('Unlock');

    await expect(page.getByRole('alert')).toContainText('could not confirm');
    await expect(app.getText('private note')).toHaveCount(0);
});

test('11: logging, statistics, the report and exports work offline', async ({ app, page, context }) => {
    await app.openApp('sample=40&purchase=owned');
    await app.openTab('settings');
    await app.getText('Purchased.').waitFor();
    // The PDF endpoint stands in for the phone's own renderer, so it bypasses the offline browser.
    await page.route('**/dev/pdf', async route => route.fulfill({ response: await route.fetch() }));
    await context.setOffline(true);
    await app.cycleThroughBackground();

    await app.openTab('today');
    await app.saveCheckIn(1, 'offline');
    await app.openTab('statistics');
    await expectFigures(app, { 'stat-minimum': 1 });
    expect((await app.exportFile('csv')).toString()).toContain(',1,"offline"');
    expect((await app.exportFile('xlsx')).subarray(0, 2).toString()).toBe('PK');
    await app.openReport();
    expect(await readPdfText((await app.shareReport()).bytes)).toContain('41 entries');
});

test('12: German applies to the dates in the app and in the PDF', async ({ app, page }) => {
    await app.openApp('purchase=owned');
    await app.importCsv(THIRTY_DAYS_CSV);
    await app.selectFromRow('Language', 'Deutsch');

    const germanApp = new AppDriver(page, 'de');
    await germanApp.openTab('today');
    await expect(germanApp.getText(/^Donnerstag, 26\. November$/)).toBeVisible();
    await germanApp.openReport();
    expect(await readPdfText((await germanApp.shareReport()).bytes)).toMatch(
        /28\. Oktober 2026.*Montag.*Do\., 26\. Nov\. 2026 4,0/
    );
});
