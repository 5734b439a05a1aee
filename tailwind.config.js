const { PALETTES } = require('./src/shared/theme/colors');
const { TEXT_SIZES } = require('./src/shared/theme/typography');

const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 11, 12, 14, 16, 20, 24, 28, 32];

/** @type {import('tailwindcss').Config} */
module.exports = {
    content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.tsx'] },
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    theme: {
        // ThemeProvider sets these variables, so one class serves both color schemes.
        colors: {
            transparent: 'transparent',
            ...Object.fromEntries(Object.keys(PALETTES.light).map(token => [token, `var(--${token})`])),
        },
        // Only text follows the system font scale: text is in rem, spacing in px.
        fontSize: Object.fromEntries(
            Object.entries(TEXT_SIZES).map(([size, { fontSize, lineHeight }]) => [
                size,
                [`${fontSize / 16}rem`, `${lineHeight / 16}rem`],
            ])
        ),
        spacing: { px: '1px', ...Object.fromEntries(SPACING_STEPS.map(step => [step, `${step * 4}px`])) },
        borderRadius: { sm: '4px', md: '10px', lg: '14px', xl: '18px', card: '24px', full: '9999px' },
        extend: { maxWidth: { content: '640px' } },
    },
};
