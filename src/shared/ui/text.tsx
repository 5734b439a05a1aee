import type { ReactNode } from 'react';
import { Dimensions, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { getLanguageInfo } from '../i18n/languages';
import { useLocalization } from '../i18n/localization-provider';
import { FONT_WEIGHTS, TEXT_SIZES, type FontWeight, type TextSize } from '../theme/typography';

const VARIANT_CLASSES = {
    ink: 'text-ink',
    muted: 'text-muted',
    page: 'text-page',
    link: 'text-link',
    danger: 'text-danger',
};
const SIZE_CLASSES: Record<TextSize, string> = {
    xs: 'text-xs',
    sm: 'text-sm',
    base: 'text-base',
    lg: 'text-lg',
    xl: 'text-xl',
    '2xl': 'text-2xl',
    '3xl': 'text-3xl',
};
// React Native mirrors left and right in a right-to-left layout, whereas CSS needs the logical values.
const ALIGN_CLASSES = { start: 'native:text-left', center: 'text-center', end: 'native:text-right web:text-end' };
const COMPACT_MAX_FONT_SCALE = 1.2;

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    size?: TextSize;
    weight?: FontWeight;
    align?: keyof typeof ALIGN_CLASSES;
    /** Limits font scaling, for text in fixed geometry such as a calendar cell or a chart axis. */
    isCompact?: boolean;
    /** Takes the writing direction from the text instead of the app's language. */
    isUserContent?: boolean;
}

// Not maxFontSizeMultiplier, which on Android limits the font size but not the line height.
function getCompactStyle(size: TextSize): TextStyle {
    const scale = Math.min(Dimensions.get('window').fontScale, COMPACT_MAX_FONT_SCALE);
    return { fontSize: TEXT_SIZES[size].fontSize * scale, lineHeight: TEXT_SIZES[size].lineHeight * scale };
}

export function useFontStyle(weight: FontWeight): TextStyle {
    const { language } = useLocalization();
    const { fontFamily, systemWeight } = FONT_WEIGHTS[weight];
    return getLanguageInfo(language).usesSystemFont ? { fontWeight: systemWeight } : { fontFamily };
}

export function Text({
    variant = 'ink',
    size = 'base',
    weight = 'regular',
    align = 'start',
    isCompact = false,
    isUserContent = false,
    className,
    style,
    ...textProps
}: TextProps): ReactNode {
    const appDirection = useLocalization().isRightToLeft ? 'rtl' : 'ltr';
    const fontStyle = useFontStyle(weight);
    const compactStyle = isCompact && getCompactStyle(size);
    return (
        <NativeText
            className={twMerge(VARIANT_CLASSES[variant], SIZE_CLASSES[size], ALIGN_CLASSES[align], className)}
            style={[fontStyle, { writingDirection: isUserContent ? 'auto' : appDirection }, compactStyle, style]}
            allowFontScaling={!isCompact}
            {...textProps}
        />
    );
}
