import type { ComponentProps, ReactNode } from 'react';
import { Text } from './text';

/** The heading of a card, section or sheet. */
export function Heading(textProps: ComponentProps<typeof Text>): ReactNode {
    return <Text role="heading" aria-level={2} size="lg" weight="bold" {...textProps} />;
}
