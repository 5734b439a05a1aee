import { expect } from '@playwright/test';
import { readFixture } from '@test/read-fixture';
import { expectFigures, readStorage, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp('purchase=owned'));

async function importAndListRows(app) {
    await app.confirmImport();
    return (await app.exportFile('csv')).toString().split('\r\n').slice(1, -1);
}

test('an ambiguous date order must be chosen', async ({ app }) => {
    await app.previewCsv(readFixture('import/either-date-order.csv'));
    await expect(app.getControl('button', 'Import')).toBeDisabled();
    await app.chooseOption('Month first');
    expect(await importAndListRows(app)).toEqual(['2025-03-02,12:00,6,""', '2025-04-02,12:00,7,""']);
});

test('a file without a header is mapped by hand and rescaled on request', async ({ app }) => {
    await app.previewCsv(readFixture('import/no-header-five-levels.csv'));
    await app.selectFromRow('Date', 'Column 1');
    await app.selectFromRow('Rating', 'Column 2');
    await app.chooseOption('1–5');
    expect(await importAndListRows(app)).toEqual([
        '2024-06-01,12:00,1,""',
        '2024-06-02,12:00,6,""',
        '2024-06-03,12:00,10,""',
    ]);
});

test('a custom Daylio mood waits for its rating', async ({ app }) => {
    await app.previewCsv(readFixture('import/daylio.csv'));
    await expect(app.getControl('button', 'Import')).toBeDisabled();
    await app.selectFromRow('Cosy', '7');
    expect(await importAndListRows(app)).toContain('2025-02-05,00:10,7,""');
});

test('the preview reports the other categories of a Bearable file together', async ({ app }) => {
    await app.previewCsv(readFixture('import/bearable.csv'));
    await expect(app.getText('2 rows are not mood rows.')).toBeVisible();
});

test('the preview names the columns that are not imported', async ({ app }) => {
    await app.previewCsv(readFixture('import/hand-kept.csv'));
    await expect(app.getText('Columns that will not be imported: Sleep')).toBeVisible();
});

test('Replace updates the note of a duplicate', async ({ app }) => {
    await app.importCsv('date,rating,note\n2026-11-01,5,Old');
    await app.previewCsv('date,rating,note\n2026-11-01,5,New');
    await expectFigures(app, { 'import-valid': 0, 'import-duplicates': 1 });
    await app.chooseOption('Replace');
    expect(await importAndListRows(app)).toEqual(['2026-11-01,12:00,5,"New"']);
});

test('a long note is shortened only on request', async ({ app }) => {
    await app.previewCsv(`date,rating,note\n2026-11-01,5,${'a'.repeat(501)}`);
    await expect(app.getControl('button', 'Import')).toBeDisabled();
    await app.chooseOption('Shorten the notes');
    expect(await importAndListRows(app)).toEqual([`2026-11-01,12:00,5,"${'a'.repeat(500)}"`]);
});

test('only the first 20 skipped rows are listed', async ({ app }) => {
    await app.previewCsv(`date,rating\n${'2026-11-01,11\n'.repeat(25)}`);
    await expect(app.getText(/^Line \d+$/)).toHaveCount(20);
});

for (const [name, content, expectedMessage] of [
    ['an open quote', readFixture('import/open-quote.csv'), 'A quote mark on line 3 is never closed'],
    ['another encoding', readFixture('import/not-utf8.csv'), 'save it as “CSV UTF-8”'],
    ['6 MB', Buffer.alloc(6_000_000, 'a'), 'larger than 5 MB'],
]) {
    test(`a file with ${name} is refused and nothing is stored`, async ({ app, page }) => {
        await app.previewCsv(content);
        await expect(app.getText(expectedMessage)).toBeVisible();
        expect(Object.keys(await readStorage(page)).filter(key => key.includes('chunk'))).toEqual([]);
    });
}

test('another file can be chosen after a refusal', async ({ app }) => {
    await app.previewCsv('');
    await app.pickFile('date,rating\n2026-11-01,5', 'Choose another file');
    await expectFigures(app, { 'import-valid': 1 });
});

test('reading shows progress and can be cancelled', async ({ app, page }) => {
    // Holds the file read, so that the test does not depend on timing.
    await page.evaluate(() => void (Blob.prototype.arrayBuffer = () => new Promise(() => {})));
    await app.previewCsv('date,rating\n2026-11-01,5');
    await expect(page.getByRole('progressbar', { name: 'Reading the file' })).toBeVisible();
    await app.pressButton('Cancel');
    await expect(app.getControl('heading', 'Settings')).toBeVisible();
});
