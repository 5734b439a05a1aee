import { BRAND_ACCENT, PALETTES } from '@shared/theme/colors';
import { renderLogoSvg } from '@shared/theme/logo';
import { runWithChromium } from '../dev/server/chromium';

const { light, dark } = PALETTES;

// `scale` is the logo's share of the image. Android masks an adaptive icon to its central 61%.
const IMAGES = [
    { name: 'icon', size: 1024, scale: 0.86, color: light.ink, dotColor: BRAND_ACCENT, background: light.card },
    { name: 'adaptive-icon', size: 1024, scale: 0.6, color: light.ink, dotColor: BRAND_ACCENT },
    { name: 'monochrome-icon', size: 1024, scale: 0.6, color: dark.ink, dotColor: dark.ink },
    { name: 'notification-icon', size: 96, scale: 1, color: dark.ink, dotColor: dark.ink },
    { name: 'splash-light', size: 1024, scale: 1, color: light.ink, dotColor: BRAND_ACCENT },
    { name: 'splash-dark', size: 1024, scale: 1, color: dark.ink, dotColor: BRAND_ACCENT },
];

void runWithChromium(async browser => {
    for (const { name, size, scale, color, dotColor, background } of IMAGES) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        const style = `margin:0;height:100vh;display:grid;place-items:center;background:${background ?? 'none'}`;
        await page.setContent(`<body style="${style}">${renderLogoSvg(size * scale, color, dotColor)}</body>`);
        await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === undefined });
    }
});
