import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getRatingColors } from '@shared/theme/colors';
import { Text } from '@shared/ui/text';

/** `label` is `rating` as formatted text. */
export function RatingBadge({ rating, label }: { rating: number; label: string }): ReactNode {
    const colors = getRatingColors(rating);
    return (
        <View className="h-10 w-10 justify-center rounded-full" style={{ backgroundColor: colors.fill }}>
            <Text
                size={label.length > 2 ? 'sm' : 'base'}
                weight="bold"
                align="center"
                isCompact
                style={{ color: colors.text }}
            >
                {label}
            </Text>
        </View>
    );
}
