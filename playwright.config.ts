import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/server/chromium';

const port = process.env.PORT ?? '4174';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: true,
    workers: '75%',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/Berlin',
        actionTimeout: 30_000,
        launchOptions: { executablePath: findChromium() },
        screenshot: 'only-on-failure',
    },
    webServer: { command: 'npm run preview', env: { PORT: port }, url: baseURL },
});
