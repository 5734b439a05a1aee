import { expect } from '@playwright/test';
import { loadTranslations } from '@shared/i18n/translations';
import { DESKTOP_VIEWPORT, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

function getWidgetStatus(app) {
    return app.getElement('widget-preview').locator('b');
}

test('the average appears with the purchase', async ({ app }) => {
    await app.openApp();
    await app.saveCheckIn(7);
    await expect(getWidgetStatus(app)).toHaveText('Checked in today ✓');
    await app.pressButton('Approve payment');
    await expect(getWidgetStatus(app)).toHaveText('Checked in today ✓ (avg 7)');
});

test.describe('after a purchase and a check-in', () => {
    test.beforeEach(async ({ app }) => {
        await app.openApp('purchase=owned');
        await app.saveCheckIn(7);
    });

    test('the widget follows an edit', async ({ app }) => {
        await app.getElement('entry-row').click();
        await app.chooseOption('2');
        await app.pressButton('Save');
        await expect(getWidgetStatus(app)).toHaveText('Checked in today ✓ (avg 2)');
    });

    test('the widget follows the deletion of the last entry', async ({ app, page }) => {
        await app.getElement('entry-row').click();
        await app.pressButton('Delete');
        await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
        await expect(getWidgetStatus(app)).toHaveText('Not checked in yet');
    });

    test('the widget follows an import', async ({ app }) => {
        await app.importCsv('date,rating\n2026-11-26,4');
        await expect(getWidgetStatus(app)).toHaveText('Checked in today ✓ (avg 5.5)');
    });

    test('the widget follows the language', async ({ app }) => {
        await app.openTab('settings');
        await app.selectFromRow('Language', 'Suomi');
        await expect(getWidgetStatus(app)).toHaveText(
            loadTranslations('fi').widget.checkedInWithAverage.replace('{{average}}', '7')
        );
    });

    test('the lock removes the average', async ({ app }) => {
        await app.enableLock();
        await expect(getWidgetStatus(app)).toHaveText('Checked in today ✓');
    });
});
