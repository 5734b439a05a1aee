import { expect } from '@playwright/test';
import { DESKTOP_VIEWPORT, readStorage, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });
test.beforeEach(({ app }) => app.openApp('sample=40'));

test('a retry after failed reads opens the unchanged log', async ({ app, page }) => {
    const storageBefore = await readStorage(page);
    await app.openApp('storage=fail-reads');
    await app.pressButton('Unlock');
    await app.pressButton('Try again');
    await expect(page.getByRole('alert')).toHaveText('The log still cannot be opened.');

    await app.getElement('outcome-storage').selectOption('succeed');
    await app.pressButton('Try again');

    await expect(app.getText('Today’s entries')).toBeVisible();
    expect(await readStorage(page)).toEqual(storageBefore);
});

test.describe('with one truncated entry', () => {
    test.beforeEach(async ({ app }) => {
        await app.pressButton('Corrupt storage');
        await app.getText('Readable entries: 39').waitFor();
    });

    test('the readable entries can be exported without a purchase', async ({ app }) => {
        await app.pressButton('Export CSV');
        const { bytes } = await app.downloadFile(app.getElement('export-confirm'));
        expect(bytes.toString().match(/^2026-/gm)).toHaveLength(39);
    });

    test('the log can continue with the readable entries', async ({ app }) => {
        await app.pressButton('Continue with the readable entries');
        await app.pressButton('Continue');
        await app.openTab('statistics');
        await expect(app.getText('39 entries')).toBeVisible();
    });

    test('starting afresh empties storage after DELETE is typed', async ({ app, page }) => {
        await app.pressButton('Start afresh');
        await app.confirmErase();
        expect(await readStorage(page)).toEqual({});
    });
});
