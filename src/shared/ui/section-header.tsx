import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from './caption';
import { Heading } from './heading';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactNode {
    return (
        <View className="-mb-1 mt-1 flex-row flex-wrap justify-between gap-x-3 px-1">
            <Heading variant="muted" size="sm" weight="semibold" className="shrink">
                {title}
            </Heading>
            {detail !== undefined && (
                <Caption weight="semibold" className="shrink">
                    {detail}
                </Caption>
            )}
        </View>
    );
}
