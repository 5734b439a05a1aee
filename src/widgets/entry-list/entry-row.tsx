import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { getEntryTime, type Entry } from '@entities/entry/entry';
import { EntrySummary } from '@entities/entry/ui/entry-summary';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Icon } from '@shared/ui/icon';
import { ROW_CLASS } from '@shared/ui/row';
import { Touchable } from '@shared/ui/touchable';

interface EntryRowProps {
    entry: Entry;
    /** Rows draw their own part of the card, so that a virtualized list can render them separately. */
    isFirst: boolean;
    isLast: boolean;
    onPress: (entry: Entry) => void;
}

export const EntryRow = memo(function EntryRow({ entry, isFirst, isLast, onPress }: EntryRowProps): ReactNode {
    const { t, formatTime } = useLocalization();
    const time = formatTime(getEntryTime(entry));
    const label = t('spoken.entry', { time, rating: entry.rating });
    return (
        <View className={twMerge('bg-card px-4', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}>
            <Touchable
                testID="entry-row"
                label={entry.note === null ? label : `${label} ${entry.note}`}
                onPress={() => onPress(entry)}
                className={twMerge(ROW_CLASS, 'py-3', isFirst && 'border-t-0')}
            >
                <EntrySummary rating={entry.rating} title={time} note={entry.note} />
                <Icon icon={ChevronRight} size={18} color="muted" isDirectional />
            </Touchable>
        </View>
    );
});
