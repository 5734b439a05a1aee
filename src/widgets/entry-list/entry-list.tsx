import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';
import { useSelector } from 'react-redux';
import type { Entry } from '@entities/entry/entry';
import { selectLog } from '@entities/entry/log-slice';
import { findDaySummary } from '@entities/statistics/day-summary';
import type { IsoDate } from '@shared/dates/calendar';
import { useToday } from '@shared/dates/today-provider';
import { useLocalization } from '@shared/i18n/localization-provider';
import { ScreenList } from '@shared/ui/screen-list';
import { SectionHeader } from '@shared/ui/section-header';
import { EntryRow } from './entry-row';

interface EntryListProps {
    /** Newest first. */
    entries: readonly Entry[];
    header: ReactElement;
    onOpenEntry: (entry: Entry) => void;
}

function DayHeader({ date }: { date: IsoDate }): ReactNode {
    const { t, formatDayHeading, formatAverage } = useLocalization();
    const today = useToday();
    const day = findDaySummary(useSelector(selectLog), date);
    return (
        <View className="py-3">
            <SectionHeader
                title={formatDayHeading(date, today)}
                detail={day && t('history.average', { average: formatAverage(day.average) })}
            />
        </View>
    );
}

function getEntryKey(entry: Entry): string {
    return entry.id;
}

/** A virtualized list of entries with a heading for each day. */
export function EntryList({ entries, header, onOpenEntry }: EntryListProps): ReactNode {
    const renderEntry = useCallback(
        ({ item: entry, index }: ListRenderItemInfo<Entry>) => {
            const isFirstOfDay = entries[index - 1]?.localDate !== entry.localDate;
            const isLastOfDay = entries[index + 1]?.localDate !== entry.localDate;
            return (
                <>
                    {isFirstOfDay && <DayHeader date={entry.localDate} />}
                    <EntryRow entry={entry} isFirst={isFirstOfDay} isLast={isLastOfDay} onPress={onOpenEntry} />
                </>
            );
        },
        [entries, onOpenEntry]
    );

    return (
        <ScreenList data={entries} keyExtractor={getEntryKey} renderItem={renderEntry} ListHeaderComponent={header} />
    );
}
