import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from './heading';
import { Text } from './text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactNode {
    return (
        <View className="-mb-1 mt-1 flex-row flex-wrap justify-between gap-x-3 px-1">
            <Heading variant="muted" size="sm" weight="semibold" className="shrink">
                {title}
            </Heading>
            {detail !== undefined && (
                <Text variant="muted" size="sm" weight="semibold" className="shrink">
                    {detail}
                </Text>
            )}
        </View>
    );
}
