import { expect } from '@playwright/test';
import { DESKTOP_VIEWPORT, test } from './support/fixtures';

test('a check-in needs no scrolling on a 375×667 screen', async ({ app, page }) => {
    await page.setViewportSize({ width: 375, height: 667 - 20 });
    await app.openApp();
    await expect(app.getElement('rating-1')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('button', 'Save')).toBeInViewport({ ratio: 1 });
});

test('Save is disabled until a rating is chosen', async ({ app }) => {
    await app.openApp();
    await app.getElement('note-input').fill('Only a note');
    await expect(app.getControl('button', 'Save')).toBeDisabled();
    await app.chooseOption('5');
    await expect(app.getControl('button', 'Save')).toBeEnabled();
});

test('Save stays visible when the viewport shrinks as for a keyboard', async ({ app, page }) => {
    await app.openApp();
    await app.getElement('note-input').fill('one\ntwo\nthree\nfour');
    await page.setViewportSize({ width: 390, height: 400 });
    await expect(app.getControl('button', 'Save')).toBeInViewport({ ratio: 1 });
});

test('a double click saves once', async ({ app }) => {
    await app.openApp();
    await app.chooseOption('6');
    await app.getControl('button', 'Save').dblclick();
    await app.getText('Entry saved').waitFor();
    await app.openApp();
    await expect(app.getElement('entry-row')).toHaveCount(1);
});

test('the note counter counts an emoji as one character', async ({ app }) => {
    await app.openApp();
    await app.getElement('note-input').fill('ok 🙂');
    await expect(app.getText('4/500')).toBeVisible();
});

test('a failed save keeps the draft, and a retry stores it once', async ({ app, page }) => {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await app.openApp('storage=fail-writes');
    await app.chooseOption('6');
    await app.getElement('note-input').fill('Draft');
    await app.pressButton('Save');
    await expect(page.getByRole('alert')).toContainText('could not be saved');
    await expect(app.getElement('entry-row')).toHaveCount(0);

    await app.getElement('outcome-storage').selectOption('succeed');
    await app.pressButton('Save');

    await expect(app.getElement('entry-row')).toHaveAccessibleName('19:30, rating 6. Draft');
});

test('Today moves on at midnight', async ({ app, page }) => {
    await page.clock.install({ time: '2026-11-26T23:58:00+01:00' });
    await app.openApp();
    await app.saveCheckIn(7);
    await page.clock.fastForward('03:00');
    await expect(app.getText('No check-in yet today')).toBeVisible();
    await expect(app.getText(/Friday,? 27 November/)).toBeVisible();
});

test('Today moves on after a return to the foreground', async ({ app, page }) => {
    await app.openApp();
    await page.clock.setSystemTime('2026-11-28T08:00:00+01:00');
    await app.cycleThroughBackground();
    await expect(app.getText(/Saturday,? 28 November/)).toBeVisible();
});

test('the first-run card leads to an import and then disappears', async ({ app }) => {
    await app.openApp();
    await expect(app.getText('stays on this phone')).toBeVisible();
    await app.pickFile('date,rating\n2026-11-25,6', 'Import earlier records');
    await app.confirmImport();
    await expect(app.getText('stays on this phone')).toHaveCount(0);
});

test('a logged day in the week strip opens in History', async ({ app }) => {
    await app.openApp();
    await app.importCsv('date,rating,note\n2026-11-24,3,Tuesday note\n2026-11-25,6,Wednesday note');
    await app.openTab('today');
    await app.pressButton(/24 November 2026/);
    await expect(app.getElement('entry-row')).toHaveText([/Tuesday note/]);
});

test('50,000 entries survive a reload', async ({ app }) => {
    await app.openApp('sample=50000');
    await app.saveCheckIn(7);
    await app.openApp();
    await app.openTab('settings');
    await app.pressButton('Delete all data');
    await expect(app.getText('50,001 entries will be deleted')).toBeVisible();
});
