import { test as baseTest, expect } from '@playwright/test';
import { TODAY } from '@test/factories';
import { addDays } from '@shared/dates/calendar';
import { getEpochMs } from '@shared/dates/time-zone';
import { AppDriver } from './app-driver';

/** Wide enough for the dev panel. */
export const DESKTOP_VIEWPORT = { width: 1100, height: 900 };

/** Fails a test on any page error or request to another origin. */
async function watchForViolations({ page, context, baseURL }, runTest) {
    const violations = [];
    page.on('pageerror', error => violations.push(error.stack));
    page.on('websocket', socket => violations.push(socket.url()));
    await context.route(
        url => url.origin !== baseURL,
        route => {
            violations.push(route.request().url());
            return route.abort();
        }
    );
    await runTest();
    expect(violations).toEqual([]);
}

export const test = baseTest.extend({
    language: ['en', { option: true }],
    violationWatcher: [watchForViolations, { auto: true }],
    /** The clock starts on TODAY at 19:30. */
    app: async ({ page, timezoneId, language }, runTest) => {
        await page.clock.setSystemTime(getEpochMs(TODAY, '19:30', timezoneId));
        await runTest(new AppDriver(page, language));
    },
});

/** Each row is [days before TODAY, time, rating, note]. */
export function buildCsv(rows) {
    const lines = rows.map(
        ([daysAgo, time, rating, note = '']) => `${addDays(TODAY, -daysAgo)},${time},${rating},"${note}"`
    );
    return ['date,time,rating,note', ...lines].join('\n');
}

/** Every key and value in the stand-in storage. */
export function readStorage(page) {
    return page.evaluate(async () => {
        const awaitRequest = request => new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
        const database = await awaitRequest(indexedDB.open('keyval-store'));
        const store = database.transaction('keyval').objectStore('keyval');
        const [keys, values] = await Promise.all([awaitRequest(store.getAllKeys()), awaitRequest(store.getAll())]);
        return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
    });
}

export async function expectFigures(app, figures) {
    for (const [name, value] of Object.entries(figures)) await expect(app.getElement(name)).toHaveText(String(value));
}
