import { expect } from '@playwright/test';
import { DESKTOP_VIEWPORT, readStorage, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

async function buyFromReportPrompt(app, query) {
    await app.openApp(query);
    await app.openReport();
    await app.pressButton('Buy');
}

async function openOwnedSettings(app) {
    await app.openApp('purchase=owned');
    await app.openTab('settings');
    await app.getText('Purchased.').waitFor();
}

test('the prompt shows the price and the terms', async ({ app, page }) => {
    await app.openApp();
    await app.openReport();
    await expect(page.getByRole('dialog')).toContainText('$9.99One purchase, no subscription.');
});

test('a purchase continues to the report', async ({ app }) => {
    await buyFromReportPrompt(app, 'purchase=succeed');
    await expect(app.getControl('heading', 'Report')).toBeVisible();
});

test('a purchase continues to the export', async ({ app, page }) => {
    await app.openApp('sample=20');
    await app.openTab('settings');
    await app.pressButton('Export XLSX');
    await page.getByRole('dialog').getByRole('button', { name: 'Buy' }).click();
    expect((await app.downloadFile(app.getElement('export-confirm'))).name).toMatch(/\.xlsx$/);
});

for (const [outcome, expectedMessage] of [
    ['cancel', 'Cancelled. Nothing has changed.'],
    ['fail', 'The request to the store failed.'],
    ['timeout', 'The store did not answer in time.'],
    ['pending', 'Your purchase is pending.'],
]) {
    test(`the outcome "${outcome}" is reported and stores nothing`, async ({ app, page }) => {
        await buyFromReportPrompt(app, `purchase=${outcome}`);
        await expect(page.getByRole('status')).toContainText(expectedMessage);
        expect(await readStorage(page)).toEqual({});
    });
}

test('buying while offline says so', async ({ app, page, context }) => {
    await app.openApp();
    await app.openTab('settings');
    await context.setOffline(true);
    await app.pressButton('Buy');
    await expect(page.getByRole('status')).toHaveText('You seem to be offline. Nothing has changed.');
});

test('a pending purchase unlocks when the store approves it', async ({ app }) => {
    await buyFromReportPrompt(app, 'purchase=pending');
    await app.pressButton('Approve payment');
    await expect(app.getControl('heading', 'Report')).toBeVisible();
});

test('Restore without a purchase says so', async ({ app, page }) => {
    await app.openApp();
    await app.openTab('settings');
    await app.pressButton('Restore');
    await expect(page.getByRole('status')).toHaveText('No purchase was found for this store account.');
});

test('a failing store does not withdraw cached access', async ({ app }) => {
    await openOwnedSettings(app);
    await app.openApp('purchase=fail');
    await app.openReport();
    await expect(app.getControl('heading', 'Report')).toBeVisible();
});

test('a refund withdraws access', async ({ app }) => {
    await openOwnedSettings(app);
    await app.pressButton('Refund payment');
    await expect(app.getControl('button', 'Buy')).toBeVisible();
});
