export const TEXT_SIZES = {
    xs: { fontSize: 11, lineHeight: 15 },
    sm: { fontSize: 13, lineHeight: 18 },
    base: { fontSize: 15, lineHeight: 21 },
    lg: { fontSize: 17, lineHeight: 24 },
    xl: { fontSize: 22, lineHeight: 30 },
    '2xl': { fontSize: 28, lineHeight: 36 },
    '3xl': { fontSize: 40, lineHeight: 48 },
} as const;

export const FONT_WEIGHTS = {
    regular: { fontFamily: 'Manrope_400Regular', systemWeight: '400' },
    semibold: { fontFamily: 'Manrope_600SemiBold', systemWeight: '600' },
    bold: { fontFamily: 'Manrope_700Bold', systemWeight: '700' },
} as const;

export type TextSize = keyof typeof TEXT_SIZES;
export type FontWeight = keyof typeof FONT_WEIGHTS;
