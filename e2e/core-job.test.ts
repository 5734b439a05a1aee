import { expect } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { readFixture, readJsonFixture } from '@test/read-fixture';
import { expectFigures, test } from './support/fixtures';
import { readPdfText } from './support/read-pdf';

test('ratings entered by hand give the same values in Statistics, the CSV, the XLSX and the PDF', async ({ app }) => {
    await app.openApp();
    for (const [day, rating] of [
        [23, 3],
        [24, 8],
    ]) {
        await app.pressButton(new RegExp(`${day} November 2026: no entries`));
        await app.chooseOption(String(rating));
        await app.pressButton('Save');
    }
    await app.getControl('heading', 'Today').waitFor();
    await app.saveCheckIn(4, 'Walk');
    await app.saveCheckIn(7);
    await app.openApp('purchase=owned');

    await app.openTab('statistics');
    await app.chooseOption('7 days');
    await expectFigures(app, {
        'stat-average': 5.5,
        'stat-minimum': 3,
        'stat-maximum': 8,
        'stat-days-logged': 3,
        'stat-coverage': '43%',
        'stat-trend': 'Improving',
    });

    expect((await app.exportFile('csv')).toString().split('\r\n')).toEqual([
        '\uFEFFdate,time,rating,note',
        '2026-11-23,12:00,3,""',
        '2026-11-24,12:00,8,""',
        '2026-11-26,19:30,4,"Walk"',
        '2026-11-26,19:30,7,""',
        '',
    ]);
    expect(await readSheet(await app.exportFile('xlsx'), 'Daily')).toEqual([
        ['date', 'average', 'count'],
        [new Date('2026-11-23'), 3, 1],
        [new Date('2026-11-24'), 8, 1],
        [new Date('2026-11-26'), 5.5, 2],
    ]);

    await app.openReport();
    const text = await readPdfText((await app.shareReport()).bytes);
    expect(text).toContain(
        'Logged on 3 of 7 days. The average was 5.5. The trend is improving: the trend line changes by +3.75'
    );
    expect(text).toContain('Tue, 24 Nov 2026 8.0 1 25 Nov 2026 · No entries Thu, 26 Nov 2026 5.5 2 (4–7)');
});

for (const timezoneId of ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland']) {
    test.describe(timezoneId, () => {
        test.use({ timezoneId });

        test('the reference log shows the expected figures', async ({ app, page }) => {
            await app.openApp();
            await app.importCsv(readFixture('log.csv'));
            await app.openTab('statistics');

            for (const [name, expected] of Object.entries(readJsonFixture('log.expected.json'))) {
                await app.chooseOption(name === '365 days' ? '1 year' : name);
                await expectFigures(app, {
                    'stat-average': expected.average.toFixed(1),
                    'stat-minimum': expected.minimum,
                    'stat-maximum': expected.maximum,
                    'stat-days-logged': expected.daysLogged,
                    'stat-coverage': `${expected.coveragePercent}%`,
                });
                await expect(app.getElement('stat-trend')).toHaveText(expected.trend, { ignoreCase: true });
                await expect(app.getText(`Period before: ${expected.averageBefore.toFixed(1)}`)).toBeVisible();

                await app.pressButton('Patterns');
                const groups = [...expected.mondayToSunday, ...Object.values(expected.timeBands)];
                await expect(page.getByTestId(/^pattern-/)).toHaveText(groups.map(group => group.average.toFixed(1)));
                await app.pressButton('Back');
            }
        });

        test('the XLSX has date, time, number and text cells that do not depend on the zone', async ({ app }) => {
            await app.openApp('purchase=owned');
            await app.importCsv(
                'date,time,rating,note\n2025-03-30,02:30,4,=1+1\n2025-11-02,23:59,10,"007 散歩 🙂\n<&>"'
            );

            const [header, ...rows] = await readSheet(await app.exportFile('xlsx'), 'Entries');

            const getMinuteOfDay = time => Math.round((time - Date.parse('1899-12-30')) / 60_000);
            expect(header).toEqual(['date', 'time', 'rating', 'note']);
            expect(rows.map(([date, time, ...values]) => [date, getMinuteOfDay(time), ...values])).toEqual([
                [new Date('2025-03-30'), 150, 4, '=1+1'],
                [new Date('2025-11-02'), 1439, 10, '007 散歩 🙂\n<&>'],
            ]);
        });
    });
}
