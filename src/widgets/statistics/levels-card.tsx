import type { ReactNode } from 'react';
import { listLevelShares } from '@entities/statistics/labels';
import type { PeriodStatistics } from '@entities/statistics/period-statistics';
import { LevelDistribution } from '@entities/statistics/ui/level-distribution';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Card } from '@shared/ui/card';
import { Heading } from '@shared/ui/heading';

export function LevelsCard({ statistics }: { statistics: PeriodStatistics }): ReactNode {
    const localization = useLocalization();
    return (
        <Card>
            <Heading>{localization.t('figures.daysByRating')}</Heading>
            <LevelDistribution shares={listLevelShares(statistics, localization)} />
        </Card>
    );
}
