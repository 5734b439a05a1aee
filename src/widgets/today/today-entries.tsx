import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import type { Entry } from '@entities/entry/entry';
import { selectLog } from '@entities/entry/log-slice';
import { findDaySummary } from '@entities/statistics/day-summary';
import type { IsoDate } from '@shared/dates/calendar';
import { useToday } from '@shared/dates/today-provider';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Button } from '@shared/ui/button';
import { SectionHeader } from '@shared/ui/section-header';
import { Text } from '@shared/ui/text';
import { EntryRow } from '../entry-list/entry-row';

// This list is not virtualized. History shows a longer day in full.
const MAX_VISIBLE_ENTRY_COUNT = 30;

interface TodayEntriesProps {
    onOpenEntry: (entry: Entry) => void;
    onOpenDay: (date: IsoDate) => void;
}

export function TodayEntries({ onOpenEntry, onOpenDay }: TodayEntriesProps): ReactNode {
    const { t, formatAverage } = useLocalization();
    const today = useToday();
    const day = findDaySummary(useSelector(selectLog), today);

    if (!day) {
        return (
            <Text variant="muted" align="center" className="py-1">
                {t('today.empty')}
            </Text>
        );
    }

    const entries = day.entries.slice(-MAX_VISIBLE_ENTRY_COUNT).reverse();
    return (
        <>
            <SectionHeader
                title={t('today.entries')}
                detail={t('history.average', { average: formatAverage(day.average) })}
            />
            <View>
                {entries.map((entry, index) => (
                    <EntryRow
                        key={entry.id}
                        entry={entry}
                        isFirst={index === 0}
                        isLast={index === entries.length - 1}
                        onPress={onOpenEntry}
                    />
                ))}
            </View>
            {day.entries.length > entries.length && (
                <Button variant="link" size="medium" label={t('today.showAll')} onPress={() => onOpenDay(today)} />
            )}
        </>
    );
}
