import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { addMonths, getIsoMonth, listCalendarWeeks, MIN_DATE, type IsoDate, type IsoMonth } from '../../dates/calendar';
import { useLocalization } from '../../i18n/localization-provider';
import { listIntegers } from '../../lib/collections';
import { Caption } from '../caption';
import { Card } from '../card';
import { MonthPicker } from './month-picker';
import { MonthHeader } from './pager-header';

const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 50;

interface CalendarCardProps {
    month: IsoMonth;
    maxMonth: IsoMonth;
    onChangeMonth: (month: IsoMonth) => void;
    renderDay: (date: IsoDate, dayOfMonthLabel: string) => ReactNode;
}

/** A month grid with arrows, swiping and a jump to any month. */
export function CalendarCard({ month, maxMonth, onChangeMonth, renderDay }: CalendarCardProps): ReactNode {
    const { firstWeekdayIndex, isRightToLeft, formatWeekday, formatInteger } = useLocalization();
    const [isPickingMonth, setIsPickingMonth] = useState(false);

    function showMonth(nextMonth: IsoMonth): void {
        setIsPickingMonth(false);
        if (nextMonth >= getIsoMonth(MIN_DATE) && nextMonth <= maxMonth) onChangeMonth(nextMonth);
    }

    const swipeGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .onEnd(({ translationX }) => {
            if (Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
            const isForward = isRightToLeft ? translationX > 0 : translationX < 0;
            showMonth(addMonths(month, isForward ? 1 : -1));
        });

    if (isPickingMonth) {
        return (
            <Card className="gap-1 p-2.5 pt-1">
                <MonthPicker selectedMonth={month} maxMonth={maxMonth} onSelect={showMonth} />
            </Card>
        );
    }

    return (
        <Card className="gap-1 p-2.5 pt-1">
            <MonthHeader
                month={month}
                maxMonth={maxMonth}
                onChange={showMonth}
                onPressTitle={() => setIsPickingMonth(true)}
            />
            <View aria-hidden className="flex-row">
                {listIntegers(7, firstWeekdayIndex).map(weekdayIndex => (
                    <Caption key={weekdayIndex} align="center" isCompact className="flex-1">
                        {formatWeekday(weekdayIndex, 'weekdayNarrow')}
                    </Caption>
                ))}
            </View>
            <GestureDetector gesture={swipeGesture} touchAction="pan-y">
                <View collapsable={false} testID="calendar-grid">
                    {listCalendarWeeks(month, firstWeekdayIndex).map((week, weekIndex) => (
                        <View key={weekIndex} className="flex-row">
                            {week.map((date, columnIndex) => (
                                <View key={columnIndex} className="flex-1 p-0.5">
                                    {date !== null && renderDay(date, formatInteger(Number(date.slice(8))))}
                                </View>
                            ))}
                        </View>
                    ))}
                </View>
            </GestureDetector>
        </Card>
    );
}
