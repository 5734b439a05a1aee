import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Text } from '@shared/ui/text';
import { RatingBadge } from './rating-badge';

const MAX_NOTE_LINES = 4;

interface EntrySummaryProps {
    rating: number;
    title: string;
    note: string | null;
}

/** The content of a row that shows one entry. */
export function EntrySummary({ rating, title, note }: EntrySummaryProps): ReactNode {
    const { formatInteger } = useLocalization();
    return (
        <>
            <RatingBadge rating={rating} label={formatInteger(rating)} />
            <View className="flex-1 items-start">
                <Text weight="bold" className="max-w-full">
                    {title}
                </Text>
                {note !== null && (
                    <Text variant="muted" numberOfLines={MAX_NOTE_LINES} isUserContent className="max-w-full">
                        {note}
                    </Text>
                )}
            </View>
        </>
    );
}
