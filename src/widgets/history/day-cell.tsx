import type { ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';
import type { DaySummary } from '@entities/statistics/day-summary';
import { describeDay } from '@entities/statistics/labels';
import type { IsoDate } from '@shared/dates/calendar';
import { useToday } from '@shared/dates/today-provider';
import { useLocalization } from '@shared/i18n/localization-provider';
import { getRatingColors } from '@shared/theme/colors';
import { SelectionRing } from '@shared/ui/selection-ring';
import { Text } from '@shared/ui/text';
import { Touchable } from '@shared/ui/touchable';

interface DayCellProps {
    date: IsoDate;
    dayOfMonthLabel: string;
    day: DaySummary | undefined;
    isSelected: boolean;
    onPress: () => void;
}

export function DayCell({ date, dayOfMonthLabel, day, isSelected, onPress }: DayCellProps): ReactNode {
    const localization = useLocalization();
    const today = useToday();
    const isToday = date === today;
    // A logged day can lie ahead of today after travelling west.
    const isDisabled = date > today && !day;
    const colors = day && getRatingColors(day.average);
    const textStyle = colors && { color: colors.text };

    return (
        <Touchable
            label={describeDay(date, day, localization)}
            accessibilityState={{ selected: isSelected }}
            aria-pressed={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            className={twMerge('min-h-[46px] rounded-lg pt-0.5', isDisabled ? 'bg-card' : 'bg-page')}
            style={colors && { backgroundColor: colors.fill }}
        >
            <Text
                variant={isToday ? 'ink' : 'muted'}
                size="xs"
                weight={isToday ? 'bold' : 'regular'}
                align="center"
                isCompact
                className={isToday ? 'underline' : ''}
                style={textStyle}
            >
                {dayOfMonthLabel}
            </Text>
            {day && (
                <Text weight="bold" align="center" numberOfLines={1} adjustsFontSizeToFit isCompact style={textStyle}>
                    {localization.formatAverage(day.average)}
                </Text>
            )}
            {isSelected && <SelectionRing parentRadius={14} />}
        </Touchable>
    );
}
