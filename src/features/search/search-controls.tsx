import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatLevel } from '@entities/statistics/labels';
import { RATING_LEVELS, type RatingLevel } from '@entities/statistics/rating-level';
import { useLocalization } from '@shared/i18n/localization-provider';
import { ChoiceGroup } from '@shared/ui/choice-group';
import { Icon } from '@shared/ui/icon';
import { TextField } from '@shared/ui/text-field';

export function SearchField({ query, onChange }: { query: string; onChange: (query: string) => void }): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="justify-center rounded-card bg-card">
            <View className="absolute start-4">
                <Icon icon={Search} color="muted" />
            </View>
            <TextField
                testID="search-input"
                label={t('search.placeholder')}
                placeholder={t('search.placeholder')}
                value={query}
                onChangeText={onChange}
                autoFocus
                autoCorrect={false}
                autoCapitalize="none"
                clearButtonMode="while-editing"
                enterKeyHint="search"
                className="min-h-12 rounded-full px-12"
            />
        </View>
    );
}

interface LevelFilterProps {
    level: RatingLevel | null;
    onChange: (level: RatingLevel | null) => void;
}

export function LevelFilter({ level, onChange }: LevelFilterProps): ReactNode {
    const localization = useLocalization();
    const { t } = localization;
    return (
        <ChoiceGroup
            variant="chips"
            label={t('fields.rating')}
            options={[
                { value: 'all', label: t('search.allRatings') },
                ...RATING_LEVELS.map(value => ({ value, label: formatLevel(value, localization) })),
            ]}
            selectedValue={level ?? 'all'}
            onSelect={value => onChange(value === 'all' ? null : value)}
        />
    );
}
