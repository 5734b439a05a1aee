import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { indexDaysByDate } from '@entities/statistics/day-summary';
import type { MonthSummary } from '@entities/statistics/month-summary';
import { listCalendarWeeks } from '@shared/dates/calendar';
import { useToday } from '@shared/dates/today-provider';
import { useLocalization } from '@shared/i18n/localization-provider';
import { groupItems } from '@shared/lib/collections';
import { getRatingColors } from '@shared/theme/colors';
import { useTheme } from '@shared/theme/theme-provider';
import { Caption } from '@shared/ui/caption';
import { Text } from '@shared/ui/text';
import { Touchable } from '@shared/ui/touchable';

// In view box units. A cell is a small square whose thick, round-joined stroke forms the rounded corners.
const CELL_PITCH = 10;
const CELL_STROKE_WIDTH = 4.4;
const VIEW_BOX = `0 0 ${7 * CELL_PITCH} ${6 * CELL_PITCH}`;

function buildCellPath(columnIndex: number, rowIndex: number): string {
    return `M${columnIndex * CELL_PITCH + 3} ${rowIndex * CELL_PITCH + 3}h4v4h-4z`;
}

interface MiniMonthProps {
    summary: MonthSummary;
    textSize: 'xs' | 'sm';
    isDisabled: boolean;
    onPress: () => void;
}

export function MiniMonth({
    summary: { month, days, average },
    textSize,
    isDisabled,
    onPress,
}: MiniMonthProps): ReactNode {
    const { t, firstWeekdayIndex, isRightToLeft, formatMonth, formatAverage } = useLocalization();
    const { palette } = useTheme();
    const today = useToday();
    const daysByDate = indexDaysByDate(days);
    const cells = listCalendarWeeks(month, firstWeekdayIndex).flatMap((week, rowIndex) =>
        week.flatMap((date, weekdayIndex) => {
            if (date === null) return [];
            const day = daysByDate.get(date);
            const path = buildCellPath(isRightToLeft ? 6 - weekdayIndex : weekdayIndex, rowIndex);
            const emptyColor = date > today ? palette.page : palette.line;
            return [{ path, color: day ? getRatingColors(day.average).fill : emptyColor }];
        })
    );
    const name = formatMonth(month, 'monthYear');
    const label =
        average === null ? t('spoken.empty', { name }) : t('spoken.month', { name, average: formatAverage(average) });

    return (
        <Touchable label={label} disabled={isDisabled} onPress={onPress} className="gap-0.5 px-1 py-1">
            <View className="flex-row flex-wrap justify-between">
                <Caption size={textSize} numberOfLines={1} adjustsFontSizeToFit isCompact className="shrink">
                    {formatMonth(month, 'monthShort')}
                </Caption>
                {average !== null && (
                    <Text size={textSize} weight="bold" isCompact>
                        {formatAverage(average)}
                    </Text>
                )}
            </View>
            {/* One path per color instead of 365 views. */}
            <View aria-hidden className="aspect-[7/6] w-full">
                <Svg
                    width="100%"
                    height="100%"
                    viewBox={VIEW_BOX}
                    strokeWidth={CELL_STROKE_WIDTH}
                    strokeLinejoin="round"
                >
                    {[...groupItems(cells, cell => cell.color)].map(([color, colorCells]) => (
                        <Path key={color} d={colorCells.map(cell => cell.path).join('')} fill={color} stroke={color} />
                    ))}
                </Svg>
            </View>
        </Touchable>
    );
}
