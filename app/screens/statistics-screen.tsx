import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { FiguresCard } from '@widgets/statistics/figures-card';
import { LevelsCard } from '@widgets/statistics/levels-card';
import { LinkTile } from '@widgets/statistics/link-tile';
import { PeriodSelector } from '@widgets/statistics/period-selector';
import { TrendCard } from '@widgets/statistics/trend-card';
import { useAccessGate } from '@entities/access/access-gate';
import { selectHasFullAccess } from '@entities/access/access-slice';
import { selectLog } from '@entities/entry/log-slice';
import { resolvePeriod, type Period } from '@entities/statistics/period';
import { computeStatistics } from '@entities/statistics/period-statistics';
import { useToday } from '@shared/dates/today-provider';
import { MessageCard } from '@shared/ui/message-card';
import { Screen, ScreenScrollView } from '@shared/ui/screen';
import type { TabScreenProps } from '../navigation/routes';

export function StatisticsScreen({ navigation }: TabScreenProps<'Statistics'>): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const log = useSelector(selectLog);
    const hasFullAccess = useSelector(selectHasFullAccess);
    const requireFullAccess = useAccessGate();
    const [period, setPeriod] = useState<Period>('month');
    const statistics = useMemo(() => computeStatistics(log, resolvePeriod(period, today)), [log, period, today]);

    function openReport(): void {
        requireFullAccess(() => navigation.navigate('Report', { range: resolvePeriod(period, today) }));
    }

    return (
        <Screen title={t('tabs.statistics')} hasTabBar>
            <ScreenScrollView>
                <PeriodSelector period={period} onChange={setPeriod} />
                {statistics?.trend ? (
                    <>
                        <TrendCard statistics={statistics} trend={statistics.trend} />
                        <FiguresCard statistics={statistics} />
                    </>
                ) : (
                    <MessageCard
                        icon={ChartLine}
                        title={t('statistics.notEnough')}
                        message={t('statistics.notEnoughHint')}
                    />
                )}
                <View className="flex-row flex-wrap gap-3">
                    <LinkTile
                        icon={ChartColumn}
                        label={t('patterns.title')}
                        description={t('statistics.patternsHint')}
                        onPress={() => navigation.navigate('Patterns', { period })}
                    />
                    <LinkTile
                        icon={FileText}
                        label={t('report.title')}
                        description={t('statistics.reportHint')}
                        isLocked={!hasFullAccess}
                        onPress={openReport}
                    />
                </View>
                {statistics?.trend && <LevelsCard statistics={statistics} />}
            </ScreenScrollView>
        </Screen>
    );
}
