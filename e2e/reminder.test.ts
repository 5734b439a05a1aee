import { expect } from '@playwright/test';
import { DESKTOP_VIEWPORT, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

test('a denied permission is explained, and the system settings lead out of it', async ({ app }) => {
    await app.openApp('notifications=deny');
    await app.openTab('settings');
    await app.getControl('switch', 'Daily reminder').click();
    await expect(app.getText('Notifications are turned off')).toBeVisible();
    await expect(app.getControl('switch', 'Daily reminder')).not.toBeChecked();

    await app.pressButton('Open system settings');

    await expect(app.getText('Notifications are turned off')).toHaveCount(0);
});

test.describe('with the reminder enabled', () => {
    test.beforeEach(async ({ app }) => {
        await app.openApp();
        await app.openTab('settings');
        await app.enableSwitch('Daily reminder');
    });

    test('it is scheduled at the chosen time', async ({ app }) => {
        await app.pressButton('Reminder time');
        await app.chooseOption('21');
        await app.chooseOption('45');
        await app.pressButton('Done');
        await expect(app.getElement('reminder-preview')).toContainText('Next of 60: 2026-11-26 21:45');
    });

    test('a check-in silences it for today', async ({ app }) => {
        await app.openTab('today');
        await app.saveCheckIn(7);
        await expect(app.getElement('reminder-preview')).toContainText('Next of 59: 2026-11-27 20:00');
    });

    test('a tap opens Today from any screen and sheet', async ({ app }) => {
        await app.pressButton('About');
        await app.pressButton('Licences');
        await app.getElement('reminder-preview').click();
        await expect(app.getControl('heading', 'Today')).toBeVisible();
    });
});
