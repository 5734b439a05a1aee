import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { visitAllScreens } from './support/screen-tour';

// Also keeps fades from distorting the contrast checks.
test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.slow();

/** Runs in the page. Lists visible text that leaves the screen or its parent, or is cut off. */
function listClippedTexts() {
    return [...document.querySelectorAll('main [dir=auto]')]
        .filter(
            element => element.checkVisibility() && !element.closest('[inert]') && !element.matches('input, textarea')
        )
        .filter(element => {
            const box = element.getBoundingClientRect();
            const parentBox = element.parentElement.getBoundingClientRect();
            const isOutside =
                box.left < Math.max(0, parentBox.left) - 1 ||
                box.right > Math.min(innerWidth, parentBox.right) + 1 ||
                box.bottom > parentBox.bottom + 1;
            return isOutside || element.scrollWidth > element.clientWidth + 1;
        })
        .map(element => element.textContent);
}

/** Runs in the page. */
function listSmallTargets() {
    return [
        ...document.querySelectorAll(
            'main :is([role=button], [role=radio], [role=switch], [role=tab], input, textarea)'
        ),
    ]
        .filter(element => element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < 44)
        .map(element => element.ariaLabel);
}

for (const colorScheme of ['light', 'dark']) {
    test(`axe finds no violation on any ${colorScheme} screen`, async ({ app, page }) => {
        await page.emulateMedia({ colorScheme });
        await visitAllScreens(app, async screenName => {
            const { violations } = await new AxeBuilder({ page }).analyze();
            const descriptions = violations.flatMap(({ id, nodes }) =>
                nodes.map(node => `${id}: ${node.html.slice(0, 160)}`)
            );
            expect.soft(descriptions, screenName).toEqual([]);
        });
    });
}

test('every touch target is at least 44 points', async ({ app, page }) => {
    await visitAllScreens(app, async screenName =>
        expect.soft(await page.evaluate(listSmallTargets), screenName).toEqual([])
    );
});

for (const [language, width, textScale] of [
    ['en', 320, 100],
    ['de', 320, 100],
    ['fi', 320, 100],
    ['ru', 320, 100],
    ['ar', 320, 100],
    ['ja', 320, 100],
    ['en', 320, 200],
    ['de', 390, 200],
]) {
    test.describe(language, () => {
        test.use({ language, locale: language, viewport: { width, height: 640 } });

        test(`no text is clipped at width ${width} and ${textScale}% text size`, async ({ app, page }) => {
            await page.addInitScript(
                scale =>
                    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = `${scale}%`)),
                textScale
            );
            await visitAllScreens(app, async screenName =>
                expect.soft(await page.evaluate(listClippedTexts), screenName).toEqual([])
            );
        });
    });
}

test('the ten ratings form one radio group', async ({ app, page }) => {
    await app.openApp();
    await expect(page.getByRole('radiogroup', { name: 'Rating' }).getByRole('radio')).toHaveCount(10);
});

test('the focus enters a sheet and returns to its opener', async ({ app, page }) => {
    await app.openApp();
    await app.openTab('settings');
    await app.pressButton('Appearance');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveText('Appearance');
    await app.pressButton('Close');
    await expect(app.getControl('button', 'Appearance')).toBeFocused();
});
