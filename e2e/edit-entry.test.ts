import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
    await app.openApp('purchase=owned');
    await app.saveCheckIn(4, 'Original');
    await app.getElement('entry-row').click();
});

async function pickHour(app, hour) {
    await app.pressButton('Time');
    await app.page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: hour }).click();
    await app.pressButton('One minute later');
    await app.pressButton('Done');
    await app.waitForSheetToClose();
}

test('the rating, note, date and time can be changed', async ({ app }) => {
    await app.chooseOption('9');
    await app.getControl('textbox', 'Note').fill('Edited');
    await app.pressButton('Date');
    await app.pressButton('Previous month');
    await app.pressButton(/\b3 October 2026/);
    await pickHour(app, '22');
    await app.pressButton('Save');

    expect((await app.exportFile('csv')).toString().split('\r\n').slice(1)).toEqual([
        '2026-10-03,22:31,9,"Edited"',
        '',
    ]);
});

test('a future date cannot be picked', async ({ app }) => {
    await app.pressButton('Date');
    await expect(app.getControl('button', /27 November 2026/)).toBeDisabled();
});

test('a future time is explained and cannot be saved', async ({ app, page }) => {
    await pickHour(app, '22');
    await expect(page.getByRole('alert')).toHaveText('The date and time cannot be in the future.');
    await expect(app.getControl('button', 'Save')).toBeDisabled();
});

test('Delete takes effect after a confirmation', async ({ app, page }) => {
    await app.pressButton('Delete');
    await page.getByRole('dialog', { name: 'Delete this entry?' }).getByRole('button', { name: 'Delete' }).click();
    await expect(app.getText('No check-in yet today')).toBeVisible();
});

test('the second tap of a double tap does not confirm the deletion', async ({ app, page }) => {
    // Holds the timer that ends the double tap interval, so that the test does not depend on machine speed.
    await page.evaluate(() => {
        const startTimer = window.setTimeout;
        window.setTimeout = (callback, delayMs) => (delayMs >= 400 ? 0 : startTimer(callback, delayMs));
    });
    await app.pressButton('Delete');
    await page.locator('[role=dialog] :focus').waitFor();
    await app.getControl('button', 'Delete').click({ force: true });

    await app.openApp();
    await expect(app.getElement('entry-row')).toHaveCount(1);
});

test('unsaved changes can be kept when leaving', async ({ app }) => {
    await app.chooseOption('9');
    await app.pressButton('Back');
    await app.pressButton('Keep editing');
    await expect(app.getControl('radio', '9')).toBeChecked();
});

test('unsaved changes can be discarded when leaving', async ({ app }) => {
    await app.chooseOption('9');
    await app.pressButton('Back');
    await app.pressButton('Discard');
    await expect(app.getControl('button', '19:30, rating 4. Original')).toBeVisible();
});

test('leaving without changes asks nothing', async ({ app }) => {
    await app.pressButton('Back');
    await expect(app.getControl('heading', 'Today')).toBeVisible();
});
