import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_RATING, MIN_RATING, RATINGS } from '@entities/entry/entry';
import { useLocalization } from '@shared/i18n/localization-provider';
import { getRatingColors } from '@shared/theme/colors';
import { Caption } from '@shared/ui/caption';
import { SelectionRing } from '@shared/ui/selection-ring';
import { SpringTouchable } from '@shared/ui/spring-touchable';
import { Text } from '@shared/ui/text';

const RATING_ROWS = [RATINGS.slice(0, 5), RATINGS.slice(5)];

interface RatingPickerProps {
    selectedRating: number | null;
    onSelect: (rating: number) => void;
}

export function RatingPicker({ selectedRating, onSelect }: RatingPickerProps): ReactNode {
    const { t, formatInteger } = useLocalization();

    function renderButton(rating: number): ReactNode {
        const colors = getRatingColors(rating);
        return (
            <View key={rating} className="flex-1">
                <SpringTouchable
                    role="radio"
                    testID={`rating-${rating}`}
                    label={formatInteger(rating)}
                    aria-checked={rating === selectedRating}
                    onPress={() => onSelect(rating)}
                    className="h-14 justify-center rounded-xl"
                    style={{ backgroundColor: colors.fill }}
                >
                    <Text size="xl" weight="bold" align="center" isCompact style={{ color: colors.text }}>
                        {formatInteger(rating)}
                    </Text>
                    {rating === selectedRating && <SelectionRing parentRadius={18} />}
                </SpringTouchable>
            </View>
        );
    }

    return (
        <View className="gap-2">
            <View role="radiogroup" aria-label={t('fields.rating')} className="gap-2">
                {RATING_ROWS.map(ratings => (
                    <View key={ratings[0]} className="flex-row gap-2">
                        {ratings.map(renderButton)}
                    </View>
                ))}
            </View>
            <View className="flex-row justify-between gap-3">
                <Caption className="shrink">{t('checkIn.scaleLow', { rating: MIN_RATING })}</Caption>
                <Caption align="end" className="shrink">
                    {t('checkIn.scaleHigh', { rating: MAX_RATING })}
                </Caption>
            </View>
        </View>
    );
}
