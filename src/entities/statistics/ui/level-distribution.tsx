import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@shared/ui/text';
import type { LevelShare } from '../labels';

export function LevelDistribution({ shares }: { shares: readonly LevelShare[] }): ReactNode {
    const visibleShares = shares.filter(share => share.dayCount > 0);
    return (
        <View className="gap-2">
            <View aria-hidden className="mb-1 h-4 flex-row gap-0.5">
                {visibleShares.map(({ level, dayCount, color }) => (
                    <View
                        key={level}
                        className="min-w-1 rounded-sm"
                        style={{ flex: dayCount, backgroundColor: color }}
                    />
                ))}
            </View>
            {shares.map(({ level, label, valueLabel, color }) => (
                <View key={level} accessible className="flex-row items-center gap-2">
                    <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
                    <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
                        <Text size="sm" className="shrink">
                            {label}
                        </Text>
                        <Text size="sm" weight="semibold" className="shrink">
                            {valueLabel}
                        </Text>
                    </View>
                </View>
            ))}
        </View>
    );
}
