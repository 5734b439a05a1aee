import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useLocalization } from '../i18n/localization-provider';
import { useTheme } from '../theme/theme-provider';
import { useIsInert } from './inert-view';
import { useFontStyle } from './text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
    /** The accessible name. */
    label: string;
    ref?: Ref<TextInput>;
}

export function TextField({ label, className, ...inputProps }: TextFieldProps): ReactNode {
    const { palette, colorScheme } = useTheme();
    const { isRightToLeft } = useLocalization();
    const fontStyle = useFontStyle('regular');
    const isInert = useIsInert();
    return (
        <TextInput
            aria-label={label}
            editable={!isInert}
            // Keeps the text away from autofill services.
            autoComplete="off"
            importantForAutofill="no"
            keyboardAppearance={colorScheme}
            placeholderTextColor={palette.muted}
            className={twMerge('min-h-11 rounded-lg px-3 py-2 text-base text-ink', className)}
            // Unlike Text, TextInput does not mirror its alignment.
            style={[fontStyle, { textAlign: isRightToLeft ? 'right' : 'auto' }]}
            {...inputProps}
        />
    );
}
