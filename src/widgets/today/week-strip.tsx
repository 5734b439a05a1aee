import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectLog } from '@entities/entry/log-slice';
import { RatingBadge } from '@entities/entry/ui/rating-badge';
import { getDaySummaries, indexDaysByDate } from '@entities/statistics/day-summary';
import { describeDay } from '@entities/statistics/labels';
import { getTrailingRange, listDates, type IsoDate } from '@shared/dates/calendar';
import { useToday } from '@shared/dates/today-provider';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Icon } from '@shared/ui/icon';
import { Text } from '@shared/ui/text';
import { Touchable } from '@shared/ui/touchable';

const MAX_SHORT_NAME_LENGTH = 4;

interface WeekStripProps {
    onOpenDay: (date: IsoDate) => void;
    onAddEntry: (date: IsoDate) => void;
}

export function WeekStrip({ onOpenDay, onAddEntry }: WeekStripProps): ReactNode {
    const localization = useLocalization();
    const today = useToday();
    const range = getTrailingRange(today, 7);
    const daysByDate = indexDaysByDate(getDaySummaries(useSelector(selectLog), range));

    const hasLongNames = localization.formatWeekday(0, 'weekdayShort').length > MAX_SHORT_NAME_LENGTH;

    function renderDay(date: IsoDate): ReactNode {
        const day = daysByDate.get(date);
        const isToday = date === today;
        return (
            <Touchable
                key={date}
                label={describeDay(date, day, localization)}
                onPress={() => (day ? onOpenDay(date) : onAddEntry(date))}
                className="flex-1 items-center gap-1"
            >
                <Text
                    variant={isToday ? 'ink' : 'muted'}
                    size={hasLongNames ? 'xs' : 'sm'}
                    weight={isToday ? 'bold' : 'regular'}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    isCompact
                >
                    {localization.formatDate(date, 'weekdayShort')}
                </Text>
                {day ? (
                    <RatingBadge rating={day.average} label={localization.formatAverage(day.average)} />
                ) : (
                    <View className="h-10 w-10 items-center justify-center rounded-full bg-card">
                        <Icon icon={Plus} size={16} color="muted" />
                    </View>
                )}
            </Touchable>
        );
    }

    return <View className="-mx-2.5 flex-row">{listDates(range).map(renderDay)}</View>;
}
