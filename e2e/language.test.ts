import { expect } from '@playwright/test';
import { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';

async function getLeftEdge(locator) {
    return (await locator.boundingBox()).x;
}

test('the language and the appearance survive a reload', async ({ app, page }) => {
    await app.openApp();
    await app.openTab('settings');
    await app.selectFromRow('Appearance', 'Dark');
    await app.selectFromRow('Language', '日本語');
    await app.openApp();
    await expect(page.getByRole('heading', { level: 1, name: '今日' })).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('choosing Arabic mirrors the layout without a restart', async ({ app, page }) => {
    await app.openApp();
    await app.openTab('settings');
    await app.selectFromRow('Language', 'العربية');
    await new AppDriver(page, 'ar').openTab('today');
    expect(await getLeftEdge(app.getElement('rating-1'))).toBeGreaterThan(
        await getLeftEdge(app.getElement('rating-5'))
    );
});

for (const [language, note, expectedDirection] of [
    ['en', 'صداع', 'rtl'],
    ['ar', 'Headache.', 'ltr'],
]) {
    test.describe(language, () => {
        test.use({ language, locale: language });

        test(`a note keeps its own direction, ${expectedDirection}`, async ({ app }) => {
            await app.openApp();
            await app.saveCheckIn(5, note);
            await expect(app.getElement('entry-row').getByText(note)).toHaveCSS('direction', expectedDirection);
        });
    });
}

test.describe('de-AT', () => {
    test.use({ language: 'de', locale: 'de-AT' });

    test('a regional locale keeps its own month names', async ({ app, page }) => {
        await page.clock.setSystemTime('2027-01-08T12:00:00+01:00');
        await app.openApp();
        await expect(app.getText('Freitag, 8. Jänner')).toBeVisible();
    });

    test('DELETE is accepted in another language', async ({ app }) => {
        await app.openApp('sample=5');
        await app.eraseAllData();
        await expect(app.getElement('entry-row')).toHaveCount(0);
    });
});
