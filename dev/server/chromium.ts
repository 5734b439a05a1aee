import { chromium, type Browser } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function findChromium(): string {
    const executablePath =
        process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
    }
    return executablePath;
}

export async function runWithChromium<Result>(task: (browser: Browser) => Promise<Result>): Promise<Result> {
    const browser = await chromium.launch({ executablePath: findChromium() });
    try {
        return await task(browser);
    } finally {
        await browser.close();
    }
}

/** Scripts and network access are off. The paper size comes from the document's `@page` rule. */
export async function printHtmlToPdf(browser: Browser, html: string): Promise<Buffer> {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    try {
        await page.route('**/*', route => route.abort());
        await page.setContent(html);
        return await page.pdf({ preferCSSPageSize: true });
    } finally {
        await page.close();
    }
}
