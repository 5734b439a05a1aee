import type { ComponentProps, ReactNode } from 'react';
import { Text } from './text';

export function Caption(textProps: ComponentProps<typeof Text>): ReactNode {
    return <Text variant="muted" size="sm" {...textProps} />;
}
