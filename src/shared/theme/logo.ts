import { BRAND_ACCENT } from './colors';

export const LOGO = {
    viewBox: '0 0 100 100',
    path: 'M18 39l11-8v38M61 31.2a19 19 0 1 0 21.9 17.1',
    strokeWidth: 10,
    dot: { cx: 76.2, cy: 35.4, r: 5.5 },
} as const;

export function renderLogoSvg(size: number, color: string, dotColor: string = BRAND_ACCENT): string {
    return (
        `<svg width="${size}" height="${size}" viewBox="${LOGO.viewBox}" fill="none">` +
        `<path d="${LOGO.path}" stroke="${color}" stroke-width="${LOGO.strokeWidth}" ` +
        `stroke-linecap="round" stroke-linejoin="round"/>` +
        `<circle cx="${LOGO.dot.cx}" cy="${LOGO.dot.cy}" r="${LOGO.dot.r}" fill="${dotColor}"/></svg>`
    );
}
