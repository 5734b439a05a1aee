import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { getIsoMonth, type DateRange, type IsoDate } from '../../dates/calendar';
import { useToday } from '../../dates/today-provider';
import { useLocalization } from '../../i18n/localization-provider';
import { useCloseSheet } from '../sheet';
import { SheetRow } from '../sheet-row';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { CalendarCard } from './calendar-card';

interface DatePickerProps {
    value: IsoDate;
    onChange: (date: IsoDate) => void;
}

function DatePicker({ value, onChange }: DatePickerProps): ReactNode {
    const { formatDate } = useLocalization();
    const today = useToday();
    const closeSheet = useCloseSheet();
    const [month, setMonth] = useState(getIsoMonth(value));

    function selectDate(date: IsoDate): void {
        onChange(date);
        closeSheet();
    }

    function renderDay(date: IsoDate, dayOfMonthLabel: string): ReactNode {
        const isSelected = date === value;
        return (
            <Touchable
                label={formatDate(date, 'full')}
                accessibilityState={{ selected: isSelected }}
                aria-pressed={isSelected}
                disabled={date > today}
                onPress={() => selectDate(date)}
                className={twMerge(
                    'h-11 justify-center rounded-lg',
                    isSelected ? 'bg-ink' : 'bg-page',
                    date > today && 'bg-card opacity-40'
                )}
            >
                <Text
                    variant={isSelected ? 'page' : 'ink'}
                    weight={date === today ? 'bold' : 'regular'}
                    align="center"
                    isCompact
                >
                    {dayOfMonthLabel}
                </Text>
            </Touchable>
        );
    }

    // The height of six weeks, so that the arrows do not move when the month changes.
    return (
        <View className="min-h-[372px]">
            <CalendarCard month={month} maxMonth={getIsoMonth(today)} onChangeMonth={setMonth} renderDay={renderDay} />
        </View>
    );
}

/** Picks a date up to today. */
export function DateRow({ label, ...pickerProps }: DatePickerProps & { label: string }): ReactNode {
    const { formatDate } = useLocalization();
    return (
        <SheetRow icon={Calendar} label={label} value={formatDate(pickerProps.value, 'medium')}>
            <DatePicker {...pickerProps} />
        </SheetRow>
    );
}

/** Moving one end past the other moves both, so `range` is always valid. */
export function DateRangeRows({
    range,
    onChange,
}: {
    range: DateRange;
    onChange: (range: DateRange) => void;
}): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <DateRow
                label={t('period.startDate')}
                value={range.start}
                onChange={start => onChange({ start, end: start > range.end ? start : range.end })}
            />
            <DateRow
                label={t('period.endDate')}
                value={range.end}
                onChange={end => onChange({ start: end < range.start ? end : range.start, end })}
            />
        </>
    );
}
