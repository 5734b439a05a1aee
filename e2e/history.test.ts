import { expect } from '@playwright/test';
import { expectFigures, test } from './support/fixtures';

const CSV =
    'date,rating,note\n2024-03-05,5,Old\n2026-10-10,2,Headache at the café\n2026-11-02,4,HEADACHE\n2026-11-03,9,Walk';

test.describe('with a small log', () => {
    test.beforeEach(async ({ app }) => {
        await app.openApp();
        await app.importCsv(CSV);
        await app.openTab('history');
    });

    test('the list shows the month, newest first', async ({ app }) => {
        await expect(app.getElement('entry-row')).toHaveText([/Walk/, /HEADACHE/]);
    });

    test('tapping a day lists only that day', async ({ app }) => {
        await app.pressButton(/\b2 November 2026/);
        await expect(app.getElement('entry-row')).toHaveText([/HEADACHE/]);
    });

    test('the arrow opens the previous month', async ({ app }) => {
        await app.pressButton('Previous month');
        await expect(app.getElement('entry-row')).toHaveText([/café/]);
    });

    test('a swipe opens the previous month', async ({ app, page }) => {
        const { x, y, height } = await app.getElement('calendar-grid').boundingBox();
        await page.mouse.move(x + 20, y + height / 2);
        await page.mouse.down();
        await page.mouse.move(x + 220, y + height / 2, { steps: 8 });
        await page.mouse.up();
        await expect(app.getControl('button', 'October 2026')).toBeVisible();
    });

    test('the month title jumps to any month', async ({ app }) => {
        await app.pressButton('November 2026');
        await app.pressButton('Previous year');
        await app.pressButton('Previous year');
        await app.chooseOption('Mar');
        await expect(app.getElement('entry-row')).toHaveText([/Old/]);
    });

    test('"+" adds an entry at 12:00 on the selected day', async ({ app }) => {
        await app.pressButton(/\b10 November 2026/);
        await app.pressButton('Add entry');
        await app.chooseOption('6');
        await app.pressButton('Save');
        await expect(app.getControl('button', '12:00, rating 6.')).toBeVisible();
    });

    test('a month of the year view opens with a tap', async ({ app }) => {
        await app.chooseOption('Year');
        await app.pressButton('October 2026: average 2.0');
        await expect(app.getElement('entry-row')).toHaveText([/café/]);
    });

    test('the year view fits on a 375×667 screen', async ({ app, page }) => {
        await page.setViewportSize({ width: 375, height: 667 });
        await app.chooseOption('Year');
        await expect(app.getText('Daily averages.')).toBeInViewport({ ratio: 1 });
    });

    test('search compares the average of the matches with the overall one', async ({ app }) => {
        await app.pressButton('Search');
        await app.getElement('search-input').fill('headache');
        await expectFigures(app, { 'search-count': 2, 'search-average': '3.0', 'search-overall': '5.0' });
    });

    test('search filters by rating level', async ({ app }) => {
        await app.pressButton('Search');
        await app.chooseOption('Middle (4–6)');
        await expect(app.getElement('entry-row')).toHaveText([/HEADACHE/, /Old/]);
    });

    test('a search result opens Edit Entry and reflects the edit', async ({ app }) => {
        await app.pressButton('Search');
        await app.getElement('search-input').fill('cafe');
        await app.pressButton(/Headache at the café/);
        await app.chooseOption('8');
        await app.pressButton('Save');
        await expectFigures(app, { 'search-average': '8.0' });
    });
});

test('a month of about 400 entries renders only the rows near the viewport', async ({ app }) => {
    await app.openApp('sample=50000');
    await app.openTab('history');
    await app.pressButton('Previous month');
    await app
        .getControl('button', /, rating \d/)
        .first()
        .waitFor();
    expect(await app.getControl('button', /, rating \d/).count()).toBeLessThan(60);
});

test('20,000 search results stay virtualized behind Edit Entry', async ({ app, page }) => {
    await app.openApp('sample=50000');
    await app.openTab('history');
    await app.pressButton('Search');
    await app.getElement('search-input').fill('e');
    await app.getElement('entry-row').first().click();
    await app.chooseOption('1');
    // The count settles at 50 to 220 or so, depending on how far the lists had filled when they were covered.
    expect(await page.getByTestId('entry-row').count()).toBeLessThan(1000);
});
