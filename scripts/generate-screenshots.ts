import { writeFileSync } from 'node:fs';
import type { Browser } from '@playwright/test';
import { renderPageAsImage } from 'unpdf';
import { PALETTES } from '@shared/theme/colors';
import { runWithChromium } from '../dev/server/chromium';
import { startPreviewServer } from '../dev/server/preview-server';
import { AppDriver } from '../e2e/support/app-driver';

const OUTPUT_DIRECTORY = 'docs/images';
const VIEWPORT = { width: 390, height: 844 };

async function captureScreens(app: AppDriver): Promise<Buffer[]> {
    const captureScreen = (): Promise<Buffer> => app.page.screenshot({ animations: 'disabled' });
    await app.chooseOption('8');
    const today = await captureScreen();
    await app.openTab('history');
    await app
        .getControl('button', /, rating \d/)
        .first()
        .waitFor();
    const history = await captureScreen();
    await app.page.emulateMedia({ colorScheme: 'dark' });
    await app.chooseOption('Year');
    const year = await captureScreen();
    await app.page.emulateMedia({ colorScheme: 'light' });
    await app.openTab('statistics');
    await app.page.getByRole('slider').waitFor();
    return [today, history, await captureScreen(), year];
}

async function writeContactSheet(browser: Browser, screenshots: readonly Buffer[]): Promise<void> {
    const page = await browser.newPage();
    const images = screenshots.map(
        png =>
            `<img width="${VIEWPORT.width}" style="border-radius:28px" src="data:image/png;base64,${png.toString('base64')}">`
    );
    await page.setContent(
        `<div style="display:inline-flex;gap:24px;padding:24px;background:${PALETTES.light.line}">${images.join('')}</div>`
    );
    await page.locator('div').screenshot({ path: `${OUTPUT_DIRECTORY}/screens.png` });
}

async function writeReportPage(app: AppDriver): Promise<void> {
    await app.openReport();
    await app.chooseOption('90 days');
    await app.getControl('textbox', 'Title').fill('Follow-up visit');
    const { bytes } = await app.shareReport();
    const image = await renderPageAsImage(new Uint8Array(bytes), 1, {
        canvasImport: () => import('@napi-rs/canvas'),
        scale: 1.6,
    });
    writeFileSync(`${OUTPUT_DIRECTORY}/report.png`, new Uint8Array(image));
}

void startPreviewServer(0).then(({ server, url }) =>
    runWithChromium(async browser => {
        const page = await browser.newPage({
            baseURL: url,
            viewport: VIEWPORT,
            deviceScaleFactor: 2,
            locale: 'en-GB',
            timezoneId: 'Europe/Berlin',
        });
        await page.clock.setSystemTime('2026-11-26T19:30:00+01:00');
        const app = new AppDriver(page);
        await app.openApp('sample=700&purchase=owned');
        await writeContactSheet(browser, await captureScreens(app));
        await writeReportPage(app);
    }).finally(() => server.close())
);
