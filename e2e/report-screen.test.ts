import { expect } from '@playwright/test';
import { buildCsv, test } from './support/fixtures';
import { readPdfText } from './support/read-pdf';

test.beforeEach(async ({ app }) => {
    await app.openApp('purchase=owned');
    await app.importCsv(
        buildCsv([
            [41, '08:00', 2],
            [40, '08:00', 3],
            [10, '08:00', 5, 'First note'],
            [9, '21:00', 7, 'Second note'],
        ])
    );
    await app.openReport();
});

test('the report starts from the period open in Statistics', async ({ app }) => {
    await app.pressButton('Back');
    await app.chooseOption('90 days');
    await app.pressButton('Report');
    await expect(app.getText('29 August 2026 – 26 November 2026')).toBeVisible();
});

test('the title is in the PDF but not in its file name', async ({ app }) => {
    await app.getControl('textbox', 'Title').pressSequentially('For Dr Lee');
    const { name, bytes } = await app.shareReport();
    expect(name).toBe('Tenmark_2026-10-28_2026-11-26.pdf');
    expect(await readPdfText(bytes)).toContain('For Dr Lee');
});

test('included notes are counted beside Share and printed with their times', async ({ app }) => {
    await app.enableSwitch('Include notes');
    await expect(app.getText('This report includes 2 notes.')).toBeInViewport();
    expect(await readPdfText((await app.shareReport()).bytes)).toContain('21:00 Second note');
});

test('included notes appear in the preview', async ({ app, page }) => {
    await app.enableSwitch('Include notes');
    await page.mouse.wheel(0, 5000);
    await expect(app.getText('Second note')).toBeVisible();
});

test('the comparison appears only once it is switched on', async ({ app }) => {
    await expect(app.getText('The average was 6.0.')).toBeVisible();
    await app.enableSwitch('Compare with the period before');
    await expect(app.getText('The average was 6.0, against 2.5')).toBeVisible();
});

test('"Since last report" starts on the final day of the last report', async ({ app, page }) => {
    await app.shareReport();
    await app.pressButton('Back');
    await page.clock.setSystemTime('2026-12-10T08:00:00+01:00');
    await app.cycleThroughBackground();
    await app.pressButton('Report');
    await app.chooseOption('Since last report');
    await expect(app.getControl('button', /^(Start|End) date$/)).toHaveText([/26 Nov 2026/, /10 Dec 2026/]);
});

test('an empty period has nothing to export', async ({ app }) => {
    await app.chooseOption('7 days');
    await expect(app.getText('Nothing to export for this period')).toBeVisible();
    await expect(app.getControl('button', 'Share')).toBeDisabled();
});

test('Print opens the print dialog on the report alone', async ({ app, page }) => {
    await page.addInitScript(() => {
        window.print = () => (window.top.printedText = document.body.textContent);
    });
    await app.pressButton('Print');
    await expect.poll(() => page.evaluate(() => window.printedText?.trim())).toMatch(/^Wellbeing report/);
});

test('a rendering failure says what to do', async ({ app, page }) => {
    await page.route('**/dev/pdf', route => route.fulfill({ status: 500 }));
    await app.pressButton('Share');
    await expect(page.getByRole('status')).toContainText('try a shorter period');
});

test('Share is busy while the PDF is created', async ({ app, page }) => {
    await page.route('**/dev/pdf', () => {});
    await app.pressButton('Share');
    await expect(app.getControl('button', 'Share')).toHaveAttribute('aria-busy', 'true');
});

test('a PDF is discarded if notes are switched off while it is created', async ({ app, page }) => {
    await app.enableSwitch('Include notes');
    const heldRoute = new Promise(resolve => page.route('**/dev/pdf', resolve, { times: 1 }));
    const downloads = [];
    page.on('download', download => downloads.push(download));
    await app.pressButton('Share');
    const route = await heldRoute;

    await app.getControl('switch', 'Include notes').click();
    await expect(app.getControl('switch', 'Include notes')).not.toBeChecked();
    await route.fulfill({ body: 'outdated' });

    await app.shareReport();
    expect(downloads).toHaveLength(1);
});
