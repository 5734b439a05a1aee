import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Heading } from './heading';
import { Icon } from './icon';
import { Text } from './text';

interface MessageCardProps extends PropsWithChildren {
    icon: LucideIcon;
    title: string;
    message?: string;
}

/** An empty or error state. `children` are the actions that lead out of it. */
export function MessageCard({ icon, title, message, children }: MessageCardProps): ReactNode {
    return (
        <Card className="py-6">
            <View className="h-14 w-14 items-center justify-center self-center rounded-full bg-well">
                <Icon icon={icon} size={26} />
            </View>
            <View className="gap-1">
                <Heading align="center">{title}</Heading>
                {message !== undefined && (
                    <Text variant="muted" align="center">
                        {message}
                    </Text>
                )}
            </View>
            {children}
        </Card>
    );
}
