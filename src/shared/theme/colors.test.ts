import { getRatingColors, PALETTES } from './colors';

function computeLuminance(color) {
    const [red, green, blue] = [1, 3, 5]
        .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
        .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
    const luminances = colors.map(computeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])('text on rating %d meets WCAG AA', rating => {
    const { fill, text } = getRatingColors(rating);
    expect(computeContrast(fill, text)).toBeGreaterThanOrEqual(4.5);
});

describe.each(Object.entries(PALETTES))('%s palette', (_name, palette) => {
    test.each(['ink', 'muted', 'link', 'danger'])('%s text on a card meets WCAG AA', token => {
        expect(computeContrast(palette[token], palette.card)).toBeGreaterThanOrEqual(4.5);
    });

    test('control outlines on a card meet WCAG AA', () => {
        expect(computeContrast(palette.faint, palette.card)).toBeGreaterThanOrEqual(3);
    });
});
