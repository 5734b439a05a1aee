import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PatternCharts } from '@widgets/statistics/pattern-charts';
import { PeriodSelector } from '@widgets/statistics/period-selector';
import { selectLog } from '@entities/entry/log-slice';
import { getDaySummaries } from '@entities/statistics/day-summary';
import { resolvePeriod } from '@entities/statistics/period';
import { useToday } from '@shared/dates/today-provider';
import { MessageCard } from '@shared/ui/message-card';
import { Screen, ScreenScrollView } from '@shared/ui/screen';
import type { StackScreenProps } from '../navigation/routes';

export function PatternsScreen({ navigation, route }: StackScreenProps<'Patterns'>): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const [period, setPeriod] = useState(route.params.period);
    const days = getDaySummaries(useSelector(selectLog), resolvePeriod(period, today));
    return (
        <Screen title={t('patterns.title')} onBack={navigation.goBack}>
            <ScreenScrollView>
                <PeriodSelector period={period} onChange={setPeriod} />
                {days.length > 0 ? (
                    <PatternCharts days={days} />
                ) : (
                    <MessageCard icon={ChartColumn} title={t('statistics.notEnough')} message={t('period.emptyHint')} />
                )}
            </ScreenScrollView>
        </Screen>
    );
}
