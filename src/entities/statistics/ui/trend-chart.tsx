import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { addDays, getDayNumber, isInRange, type IsoDate } from '@shared/dates/calendar';
import { useLocalization } from '@shared/i18n/localization-provider';
import { useTheme } from '@shared/theme/theme-provider';
import { Caption } from '@shared/ui/caption';
import { Text } from '@shared/ui/text';
import { computeChartGeometry, getLineKind } from '../chart-geometry';
import { describeDay, formatDateTick } from '../labels';
import type { PeriodStatistics } from '../period-statistics';
import { ChartLegend } from './chart-legend';
import { ChartPlot } from './chart-plot';

const PLOT_HEIGHT = 160;
const LABEL_HALF_HEIGHT = 8;

/** Labels are React Native text, because SVG text on Android does not shape Arabic. */
export function TrendChart({ statistics }: { statistics: PeriodStatistics }): ReactNode {
    const localization = useLocalization();
    const { isRightToLeft, formatInteger } = localization;
    const { palette } = useTheme();
    const { range, days, calendarDayCount } = statistics;
    const [width, setWidth] = useState(0);
    const [touchedDate, setTouchedDate] = useState<IsoDate | null>(null);
    const geometry = useMemo(
        () =>
            width > 0 ? computeChartGeometry(statistics, { width, height: PLOT_HEIGHT, palette, isRightToLeft }) : null,
        [statistics, width, palette, isRightToLeft]
    );

    const selectedDate = touchedDate !== null && isInRange(touchedDate, range) ? touchedDate : null;
    const describedDate = selectedDate ?? range.end;
    const describedDay = days.find(day => day.date === describedDate);
    const dayDescription = describeDay(describedDate, describedDay, localization);

    return (
        <View>
            <View className="flex-row" style={{ height: PLOT_HEIGHT }}>
                <View aria-hidden className="w-6">
                    {geometry?.ratingTicks.map(({ rating, y }) => (
                        <Caption
                            key={rating}
                            size="xs"
                            align="center"
                            isCompact
                            className="absolute w-5"
                            style={{ top: y - LABEL_HALF_HEIGHT }}
                        >
                            {formatInteger(rating)}
                        </Caption>
                    ))}
                </View>
                <View className="flex-1" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
                    {geometry && (
                        <ChartPlot
                            geometry={geometry}
                            width={width}
                            height={PLOT_HEIGHT}
                            dayCount={calendarDayCount}
                            selectedIndex={
                                selectedDate === null ? null : getDayNumber(selectedDate) - getDayNumber(range.start)
                            }
                            spokenValue={dayDescription}
                            onSelect={dayIndex =>
                                setTouchedDate(dayIndex === null ? null : addDays(range.start, dayIndex))
                            }
                        />
                    )}
                </View>
            </View>
            <View aria-hidden className="ms-6 h-5">
                {geometry?.dateTicks.map(({ date, labelStart, labelWidth, align }) => (
                    <View key={date} className="absolute" style={{ start: labelStart, width: labelWidth }}>
                        <Caption size="xs" align={align} isCompact>
                            {formatDateTick(date, statistics, localization)}
                        </Caption>
                    </View>
                ))}
            </View>
            <View className="min-h-[36px] justify-center">
                {selectedDate === null ? (
                    <ChartLegend lineKind={getLineKind(statistics)} hasRangeBars={geometry?.hasRangeBars ?? false} />
                ) : (
                    <Text testID="chart-readout" size="sm" weight="semibold" align="center">
                        {dayDescription}
                    </Text>
                )}
            </View>
        </View>
    );
}
