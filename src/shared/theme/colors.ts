export type ColorScheme = 'light' | 'dark';
export type ColorToken = 'page' | 'ink' | 'muted' | 'card' | 'well' | 'line' | 'faint' | 'link' | 'danger' | 'scrim';
export type Palette = Readonly<Record<ColorToken, string>>;

export const PALETTES: Readonly<Record<ColorScheme, Palette>> = {
    light: {
        page: '#FFFFFF',
        ink: '#1F1F21',
        muted: '#636368',
        card: '#F4F3F0',
        well: '#E7E3DD',
        line: '#DEDBD5',
        faint: '#8A8985',
        link: '#0A6CB0',
        danger: '#BE2F2F',
        scrim: '#1F1F2173',
    },
    dark: {
        page: '#000000',
        ink: '#FFFFFF',
        muted: '#A1A1A6',
        card: '#1C1C1E',
        well: '#2B2B2E',
        line: '#343437',
        faint: '#77777C',
        link: '#5CB3F0',
        danger: '#FF7B72',
        scrim: '#2B2B2ECC',
    },
};

interface RatingColors {
    readonly fill: string;
    readonly text: string;
}

const { page: LIGHT_TEXT, ink: DARK_TEXT } = PALETTES.light;

const RATING_COLORS: readonly RatingColors[] = [
    { fill: '#AE2D31', text: LIGHT_TEXT },
    { fill: '#C94636', text: LIGHT_TEXT },
    { fill: '#EA7B4C', text: DARK_TEXT },
    { fill: '#F3A153', text: DARK_TEXT },
    { fill: '#F4C767', text: DARK_TEXT },
    { fill: '#DBDA7E', text: DARK_TEXT },
    { fill: '#A2D184', text: DARK_TEXT },
    { fill: '#65BF91', text: DARK_TEXT },
    { fill: '#108066', text: LIGHT_TEXT },
    { fill: '#026359', text: LIGHT_TEXT },
];

export const BRAND_ACCENT = '#65BF91';

/** `rating` is in [1, 10]. An average takes the color of the nearest integer. */
export function getRatingColors(rating: number): RatingColors {
    return RATING_COLORS[Math.round(rating) - 1];
}
