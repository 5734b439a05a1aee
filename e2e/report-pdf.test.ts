import { expect } from '@playwright/test';
import { buildEntry, buildLocalization, CLOCK, TODAY } from '@test/factories';
import { buildReportModel } from '@features/report/model/report-model';
import { computePageLayout } from '@features/report/pdf/page-layout';
import { renderReport } from '@features/report/pdf/render-report';
import { createLog } from '@entities/entry/log';
import { addDays, getTrailingRange } from '@shared/dates/calendar';
import { LANGUAGE_TAGS } from '@shared/i18n/languages';
import { listIntegers } from '@shared/lib/collections';
import { generateSampleEntries } from '../dev/sample-log';
import { printHtmlToPdf } from '../dev/server/chromium';
import { test } from './support/fixtures';
import { readPdfPages } from './support/read-pdf';

const TITLE = 'Follow-up visit';
const DAY_LABEL = /(Mon|Tue|Wed|Thu|Fri|Sat|Sun), \d+ \w+ \d{4}/g;
const sampleEntries = generateSampleEntries(900, CLOCK).map((entry, index) => ({
    ...entry,
    note: entry.note && `#${index}# ${entry.note}`,
}));

async function printReport(browser, entries, { dayCount, includeNotes = true, title = TITLE, language, region }) {
    const localization = buildLocalization(language, region);
    const options = { range: getTrailingRange(TODAY, dayCount), today: TODAY, includeNotes, includeComparison: true };
    const html = renderReport(buildReportModel(createLog(entries), options, localization), title, localization);
    const pages = await readPdfPages(await printHtmlToPdf(browser, html));
    return { html, pages, text: pages.map(page => page.text).join(' '), paperSize: localization.paperSize };
}

/** No page is taller than the height that also fits in WebKit, and no cell is wider than its column. */
async function expectLayoutToFit(page, { html, pages, paperSize }) {
    await page.setContent(html);
    const heights = await page.locator('.page').evaluateAll(elements => elements.map(element => element.offsetHeight));
    const overflowingTexts = await page
        .locator('td, th, h2, .figure, .spread')
        .evaluateAll(elements =>
            elements
                .filter(element => element.scrollWidth > element.clientWidth + 1)
                .map(element => element.textContent)
        );
    expect(heights).toEqual(pages.map(() => computePageLayout(paperSize).pageHeight));
    expect(overflowingTexts).toEqual([]);
}

for (const dayCount of [1, 30, 90, 365]) {
    for (const includeNotes of [false, true]) {
        test(`${dayCount} days with includeNotes=${includeNotes} list each logged day and note once`, async ({
            browser,
        }) => {
            const { text } = await printReport(browser, sampleEntries, { dayCount, includeNotes });

            const { formatDate } = buildLocalization();
            const entries = sampleEntries.filter(entry => entry.localDate > addDays(TODAY, -dayCount));
            const noteMarkers = entries.flatMap(entry => entry.note?.match(/#\d+#/) ?? []);
            expect(text.match(DAY_LABEL)).toEqual([
                ...new Set(entries.map(entry => formatDate(entry.localDate, 'weekdayMedium'))),
            ]);
            expect(text.match(/#\d+#/g) ?? []).toEqual(includeNotes ? noteMarkers : []);
        });
    }
}

test('every page has the title, the period, a table header and its page number', async ({ browser }) => {
    const { pages } = await printReport(browser, sampleEntries, { dayCount: 365 });
    pages.forEach(({ text }, index) => {
        expect(text).toMatch(
            new RegExp(`27 November 2025 – 26 November 2026 ${TITLE}.*Average.*Page ${index + 1} of ${pages.length}`)
        );
    });
});

const LONG_NOTES = {
    'ordinary words': 'Slept badly and woke with a headache. '.repeat(13),
    'one unbroken word': 'W'.repeat(490),
    'wide words': `${'m'.repeat(17)} `.repeat(27),
    'one letter per line': 'x\n'.repeat(245),
    Japanese: '散歩した。'.repeat(98),
    Russian: 'Жёлтый шум мешает '.repeat(27),
    Arabic: 'صداع شديد في الصباح '.repeat(24),
    Tamil: 'இன்று நன்றாக '.repeat(37),
    emoji: '🙂'.repeat(490),
};

for (const [paperName, region, paperWidth] of [
    ['A4', 'GB', 595],
    ['Letter', 'US', 612],
]) {
    for (const [noteKind, noteText] of Object.entries(LONG_NOTES)) {
        test(`twenty long notes of ${noteKind} on one day fit on ${paperName}`, async ({ browser, page }) => {
            const entries = listIntegers(20, 10).map(index =>
                buildEntry(`${TODAY} 09:${index}`, 5, { note: `Q${index}${noteText}Z${index}` })
            );

            const report = await printReport(browser, entries, { dayCount: 7, region });

            await expectLayoutToFit(page, report);
            expect(Math.abs(report.pages[0].width - paperWidth)).toBeLessThan(1);
            expect(report.text.replaceAll(' ', '').match(/[QZ]\d\d/g)).toEqual(
                listIntegers(20, 10).flatMap(index => [`Q${index}`, `Z${index}`])
            );
            expect(report.pages.filter(({ text }) => /09:\d\d/.test(text) && !text.includes('Thu, '))).toEqual([]);
        });
    }
}

test('markup in the title and in a note is printed as text', async ({ browser }) => {
    const markup = '<b>x</b> &amp; <img src=x> <!--';
    const { pages } = await printReport(browser, [buildEntry(TODAY, 5, { note: markup })], {
        dayCount: 1,
        title: markup,
    });
    expect(pages[1].text.split(markup)).toHaveLength(3);
});

// Triggers every optional sentence on page 1: the comparison, four patterns, few entries and untimed entries.
const verboseEntries = listIntegers(800).flatMap(daysAgo => {
    const date = addDays(TODAY, -daysAgo);
    const rating = [5, 5, 5, 3, 7, 5, 5][daysAgo % 7];
    return [
        buildEntry(`${date} 08:00`, rating - 2),
        buildEntry(`${date} 12:00`, rating, { source: 'import' }),
        buildEntry(`${date} ${daysAgo === 0 ? '02:00' : '14:00'}`, rating),
        buildEntry(`${date} 22:30`, rating + 3, { note: 'Note' }),
    ];
});

for (const language of LANGUAGE_TAGS) {
    test(`the fullest page 1 fits on Letter in ${language}`, async ({ browser, page }) => {
        await expectLayoutToFit(
            page,
            await printReport(browser, verboseEntries, { dayCount: 400, title: 'W'.repeat(80), language, region: 'US' })
        );
    });
}

test('the PDF endpoint refuses a request from another origin', async ({ request }) => {
    const response = await request.post('/dev/pdf', { data: '<p>', headers: { Origin: 'https://other.example' } });
    expect(response.status()).toBe(403);
});
