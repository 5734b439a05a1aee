import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RATINGS } from '@entities/entry/entry';
import { selectLog } from '@entities/entry/log-slice';
import { getDaySummaries } from '@entities/statistics/day-summary';
import { summarizeMonths } from '@entities/statistics/month-summary';
import { getYear, getYearRange, type IsoMonth } from '@shared/dates/calendar';
import { useLocalization } from '@shared/i18n/localization-provider';
import { getRatingColors } from '@shared/theme/colors';
import { YearHeader } from '@shared/ui/calendar/pager-header';
import { Caption } from '@shared/ui/caption';
import { Card } from '@shared/ui/card';
import { ScreenScrollView } from '@shared/ui/screen';
import { Text } from '@shared/ui/text';
import { MiniMonth } from './mini-month';

// A shorter screen fits the year in three rows of four months.
const MIN_FOUR_ROW_ASPECT_RATIO = 2.1;

interface YearViewProps {
    initialYear: number;
    maxMonth: IsoMonth;
    onOpenMonth: (month: IsoMonth) => void;
}

function RatingLegend(): ReactNode {
    const { t, formatInteger } = useLocalization();
    return (
        <View className="gap-1.5 px-2 pb-1 pt-1">
            <View aria-hidden className="flex-row gap-1">
                {RATINGS.map(rating => (
                    <View
                        key={rating}
                        className="flex-1 rounded-sm py-0.5"
                        style={{ backgroundColor: getRatingColors(rating).fill }}
                    >
                        <Text
                            size="xs"
                            weight="bold"
                            align="center"
                            isCompact
                            style={{ color: getRatingColors(rating).text }}
                        >
                            {formatInteger(rating)}
                        </Text>
                    </View>
                ))}
            </View>
            <Caption size="xs" align="center">
                {t('history.yearLegend')}
            </Caption>
        </View>
    );
}

export function YearView({ initialYear, maxMonth, onOpenMonth }: YearViewProps): ReactNode {
    const [year, setYear] = useState(initialYear);
    const { width, height } = useWindowDimensions();
    const isTallScreen = height / width >= MIN_FOUR_ROW_ASPECT_RATIO;
    const range = getYearRange(year);
    const summaries = summarizeMonths(getDaySummaries(useSelector(selectLog), range), range);
    return (
        <ScreenScrollView>
            <Card className="gap-0 p-2.5 pt-1">
                <YearHeader year={year} maxYear={getYear(maxMonth)} onChange={setYear} />
                <View className="flex-row flex-wrap">
                    {summaries.map((summary, monthIndex) => (
                        <View key={monthIndex} className={isTallScreen ? 'w-[33.3%] px-0.5' : 'w-1/4'}>
                            <MiniMonth
                                summary={summary}
                                textSize={isTallScreen ? 'sm' : 'xs'}
                                isDisabled={summary.month > maxMonth}
                                onPress={() => onOpenMonth(summary.month)}
                            />
                        </View>
                    ))}
                </View>
                <RatingLegend />
            </Card>
        </ScreenScrollView>
    );
}
