import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeTrend } from '@entities/statistics/labels';
import type { PeriodStatistics } from '@entities/statistics/period-statistics';
import type { Trend } from '@entities/statistics/trend';
import { TrendChart } from '@entities/statistics/ui/trend-chart';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Caption } from '@shared/ui/caption';
import { Card } from '@shared/ui/card';
import { EmphasizedText } from '@shared/ui/emphasized-text';
import { Icon } from '@shared/ui/icon';
import { Text } from '@shared/ui/text';

const TREND_ICONS = { improving: TrendingUp, stable: MoveRight, declining: TrendingDown };

function TrendCaveat({ trend }: { trend: Trend }): ReactNode {
    const localization = useLocalization();
    if (trend.isSlowChange) return <EmphasizedText size="sm" markup={describeTrend(trend, localization).join(' ')} />;
    return trend.hasFewDays && <Caption>{localization.t('trend.fewDays')}</Caption>;
}

export function TrendCard({ statistics, trend }: { statistics: PeriodStatistics; trend: Trend }): ReactNode {
    const { t, formatAverage, formatSigned } = useLocalization();
    const { average, previousAverage } = statistics;
    return (
        <Card className="gap-2 pb-2">
            <View className="flex-row flex-wrap justify-between gap-2">
                <View className="max-w-full">
                    <Caption>{t('figures.average')}</Caption>
                    <Text testID="stat-average" size="3xl" weight="bold">
                        {formatAverage(average)}
                    </Text>
                    {previousAverage !== null && (
                        <Caption>{t('figures.before', { average: formatAverage(previousAverage) })}</Caption>
                    )}
                </View>
                <View className="max-w-full grow items-end">
                    <View className="mb-2 max-w-full flex-row items-center gap-1.5 rounded-full bg-well px-3 py-1.5">
                        <Icon icon={TREND_ICONS[trend.direction]} size={16} isDirectional />
                        <Text testID="stat-trend" size="sm" weight="semibold" className="shrink">
                            {t(`trend.direction.${trend.direction}`)}
                        </Text>
                    </View>
                    <Caption align="end">{t('trend.perWeek', { slope: formatSigned(trend.slopePerWeek, 2) })}</Caption>
                    <Caption align="end">{t('trend.overall', { change: formatSigned(trend.fittedChange, 1) })}</Caption>
                </View>
            </View>
            <TrendCaveat trend={trend} />
            <TrendChart statistics={statistics} />
        </Card>
    );
}
