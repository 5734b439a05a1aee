import type { ReactNode } from 'react';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function ErrorText({ message }: { message: string }): ReactNode {
    useAnnouncement(message);
    return (
        <Text role="alert" variant="danger" size="sm" weight="semibold" align="center">
            {message}
        </Text>
    );
}
