import type { ReactNode } from 'react';
import { describeFigures } from '@entities/statistics/labels';
import type { PeriodStatistics } from '@entities/statistics/period-statistics';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Card } from '@shared/ui/card';
import { Figure, FigureRow } from '@shared/ui/figure';

export function FiguresCard({ statistics }: { statistics: PeriodStatistics }): ReactNode {
    const figures = describeFigures(statistics, useLocalization());
    return (
        <Card className="px-3">
            <FigureRow>
                <FigureRow>
                    <Figure testID="stat-minimum" {...figures.minimum} />
                    <Figure testID="stat-maximum" {...figures.maximum} />
                </FigureRow>
                <FigureRow>
                    <Figure testID="stat-days-logged" {...figures.daysLogged} />
                    <Figure testID="stat-coverage" {...figures.coverage} />
                </FigureRow>
            </FigureRow>
        </Card>
    );
}
