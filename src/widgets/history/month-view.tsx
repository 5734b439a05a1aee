import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import type { Entry } from '@entities/entry/entry';
import { getEntriesInRange } from '@entities/entry/log';
import { selectLog } from '@entities/entry/log-slice';
import { getDaySummaries, indexDaysByDate } from '@entities/statistics/day-summary';
import { getMonthRange, type IsoDate, type IsoMonth } from '@shared/dates/calendar';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Button } from '@shared/ui/button';
import { CalendarCard } from '@shared/ui/calendar/calendar-card';
import { Card } from '@shared/ui/card';
import { Text } from '@shared/ui/text';
import { EntryList } from '../entry-list/entry-list';
import { DayCell } from './day-cell';

/** A null `date` selects the whole month. */
export interface MonthSelection {
    readonly month: IsoMonth;
    readonly date: IsoDate | null;
}

interface MonthViewProps {
    selection: MonthSelection;
    maxMonth: IsoMonth;
    onSelect: (selection: MonthSelection) => void;
    onOpenEntry: (entry: Entry) => void;
    onAddEntry: (date: IsoDate) => void;
}

export function MonthView({ selection, maxMonth, onSelect, onOpenEntry, onAddEntry }: MonthViewProps): ReactNode {
    const { t } = useLocalization();
    const log = useSelector(selectLog);
    const { month, date: selectedDate } = selection;
    const daysByDate = indexDaysByDate(getDaySummaries(log, getMonthRange(month)));
    const entries = useMemo(() => {
        const range = selectedDate === null ? getMonthRange(month) : { start: selectedDate, end: selectedDate };
        return getEntriesInRange(log, range).reverse();
    }, [log, month, selectedDate]);

    const header = (
        <View className="gap-3">
            <CalendarCard
                month={month}
                maxMonth={maxMonth}
                onChangeMonth={nextMonth => onSelect({ month: nextMonth, date: null })}
                renderDay={(date, dayOfMonthLabel) => (
                    <DayCell
                        date={date}
                        dayOfMonthLabel={dayOfMonthLabel}
                        day={daysByDate.get(date)}
                        isSelected={date === selectedDate}
                        onPress={() => onSelect({ month, date: date === selectedDate ? null : date })}
                    />
                )}
            />
            {entries.length === 0 && (
                <Card>
                    <Text variant="muted" align="center">
                        {selectedDate === null ? t('history.emptyMonth') : t('history.emptyDay')}
                    </Text>
                    {selectedDate !== null && (
                        <Button
                            variant="outline"
                            size="medium"
                            label={t('history.rateDay')}
                            onPress={() => onAddEntry(selectedDate)}
                        />
                    )}
                </Card>
            )}
        </View>
    );

    return <EntryList entries={entries} header={header} onOpenEntry={onOpenEntry} />;
}
