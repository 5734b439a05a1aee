import { expect } from '@playwright/test';
import { DESKTOP_VIEWPORT, readStorage, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });
test.beforeEach(({ app }) => app.openApp('sample=40&purchase=owned'));

test('the confirmation needs the whole word', async ({ app }) => {
    await app.openTab('settings');
    await app.pressButton('Delete all data');
    await app.getElement('erase-input').fill('DELET');
    await expect(app.getElement('erase-confirm')).toBeDisabled();
});

test('an export is offered first', async ({ app }) => {
    await app.openTab('settings');
    await app.pressButton('Delete all data');
    await app.pressButton('Export CSV');
    await expect(app.getText(/^40 entries$/)).toBeVisible();
});

test('nothing remains in storage, on the widget or in the reminders', async ({ app, page }) => {
    await app.enableLock();
    await app.enableSwitch('Daily reminder');
    await app.eraseAllData();

    await expect(app.getElement('widget-preview')).toContainText('Not checked in yet');
    await expect(app.getElement('reminder-preview')).toHaveCount(0);
    expect(await readStorage(page)).toEqual({});
});

test('an unsaved draft is deleted too', async ({ app }) => {
    await app.getElement('note-input').fill('Draft');
    await app.eraseAllData();
    await expect(app.getElement('note-input')).toHaveValue('');
});

test('a failure is reported', async ({ app, page }) => {
    await app.openTab('settings');
    await app.pressButton('Delete all data');
    await app.getElement('outcome-storage').selectOption('fail-writes');
    await app.getElement('erase-input').fill('DELETE');
    await app.getElement('erase-confirm').click();
    await expect(page.getByRole('status')).toHaveText('Not everything could be deleted. Try again.');
});
