import type { ComponentProps, ReactNode } from 'react';
import { splitEmphasis } from '../i18n/emphasis';
import { Text } from './text';

interface EmphasizedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
    /** A translation with `<b>` tags. Never user content. */
    markup: string;
}

export function EmphasizedText({ markup, ...textProps }: EmphasizedTextProps): ReactNode {
    return (
        <Text {...textProps}>
            {splitEmphasis(markup).map(({ text, isBold }, index) =>
                isBold ? (
                    <Text key={index} size={textProps.size} variant={textProps.variant} weight="bold">
                        {text}
                    </Text>
                ) : (
                    text
                )
            )}
        </Text>
    );
}
