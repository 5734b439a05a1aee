import { expect } from '@playwright/test';
import { DESKTOP_VIEWPORT, expectFigures, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

async function expectOnlyLockScreen(app) {
    await expect.poll(() => app.getApp().innerText()).toBe('Tenmark is locked\nUnlock');
    expect(await app.getApp().ariaSnapshot()).toBe(
        '- main:\n  - heading "Tenmark is locked" [level=1]\n  - button "Unlock"'
    );
}

test('the toggle is disabled with an explanation if no biometrics are enrolled', async ({ app }) => {
    await app.openApp('biometrics=none');
    await app.openTab('settings');
    await expect(app.getControl('switch', 'App lock')).toBeDisabled();
    await expect(app.getText('Set up face or fingerprint recognition')).toBeVisible();
});

test('the lock is not enabled after a failed prompt', async ({ app, page }) => {
    await app.openApp('biometrics=fail');
    await app.openTab('settings');
    await app.getControl('switch', 'App lock').click();
    await expect(page.getByRole('status')).toContainText('could not confirm');
    await expect(app.getControl('switch', 'App lock')).not.toBeChecked();
});

test.describe('with the lock enabled', () => {
    test.beforeEach(async ({ app }) => {
        await app.openApp('sample=20&purchase=owned');
        await app.enableLock();
    });

    test('a cold start mounts nothing but the lock screen', async ({ app }) => {
        await app.openApp();
        expect(await app.getApp().textContent()).toBe('Tenmark is lockedUnlock');
    });

    test('the app switcher is protected', async ({ app }) => {
        await expect(app.getElement('screen-protection')).toHaveText('App switcher: protected');
    });

    test('an open sheet and a toast are hidden', async ({ app }) => {
        await app.importCsv('date,rating\n2026-11-01,5');
        await app.pressButton('Export CSV');
        await app.getElement('export-confirm').waitFor();
        await app.cycleThroughBackground();
        await expectOnlyLockScreen(app);
    });

    test('the recovery screen is behind the lock', async ({ app }) => {
        await app.pressButton('Corrupt storage');
        await app.getControl('button', 'Unlock').waitFor();
        await expectOnlyLockScreen(app);
    });

    test('a cancelled prompt and a widget tap leave the app locked', async ({ app }) => {
        await app.getElement('outcome-biometrics').selectOption('cancel');
        await app.pressButton('Send to background');
        await app.pressButton('Unlock');
        await app.getElement('widget-preview').click();
        await expectOnlyLockScreen(app);
    });

    test('a widget tap leads to Today after unlocking', async ({ app }) => {
        await app.cycleThroughBackground();
        await app.getElement('widget-preview').click();
        await app.pressButton('Unlock');
        await expect(app.getControl('heading', 'Today')).toBeVisible();
    });

    test('a draft survives the lock', async ({ app }) => {
        await app.openTab('history');
        await app.pressButton('Add entry');
        await app.getControl('textbox', 'Note').fill('Draft');
        await app.cycleThroughBackground();
        await app.pressButton('Unlock');
        await expect(app.getControl('textbox', 'Note')).toHaveValue('Draft');
    });

    test('a picked file survives the lock', async ({ app }) => {
        await app.pickFile('date,rating\n2020-11-01,5');
        await app.cycleThroughBackground();
        await app.pressButton('Unlock');
        await expectFigures(app, { 'import-valid': 1 });
    });

    test('it can be disabled after biometrics are removed', async ({ app }) => {
        await app.openApp('biometrics=none');
        await app.pressButton('Unlock');
        await app.openTab('settings');
        await app.getControl('switch', 'App lock').click();
        await expect(app.getControl('switch', 'App lock')).not.toBeChecked();
    });

    test('without any passcode the app explains and opens', async ({ app, page }) => {
        await app.openApp('biometrics=no-passcode');
        await app.pressButton('Unlock');
        await expect(page.getByRole('alert')).toContainText('no longer has a passcode');
        await app.pressButton('Continue');
        await expect(app.getControl('heading', 'Today')).toBeVisible();
    });
});
