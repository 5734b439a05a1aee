import type { ReactNode } from 'react';
import { formatDateInPeriod } from '@entities/statistics/labels';
import type { PeriodStatistics } from '@entities/statistics/period-statistics';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Card } from '@shared/ui/card';
import { Figure, FigureRow } from '@shared/ui/figure';

const EXTREMES = ['minimum', 'maximum'] as const;

export function FiguresCard({ statistics }: { statistics: PeriodStatistics }): ReactNode {
    const localization = useLocalization();
    const { t, formatInteger, formatPercent } = localization;
    return (
        <Card className="px-3">
            <FigureRow>
                <FigureRow>
                    {EXTREMES.map(extreme => (
                        <Figure
                            key={extreme}
                            testID={`stat-${extreme}`}
                            label={t(`figures.${extreme}`)}
                            value={formatInteger(statistics[extreme].rating)}
                            detail={formatDateInPeriod(statistics[extreme].date, statistics, localization)}
                        />
                    ))}
                </FigureRow>
                <FigureRow>
                    <Figure
                        testID="stat-days-logged"
                        label={t('figures.daysLogged')}
                        value={formatInteger(statistics.days.length)}
                        detail={t('figures.outOf', { total: statistics.calendarDayCount })}
                    />
                    <Figure
                        testID="stat-coverage"
                        label={t('figures.coverage')}
                        value={formatPercent(statistics.coveragePercent)}
                        detail={t('counts.entries', { count: statistics.entryCount })}
                    />
                </FigureRow>
            </FigureRow>
        </Card>
    );
}
