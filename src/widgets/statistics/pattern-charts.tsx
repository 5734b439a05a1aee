import type { ReactNode } from 'react';
import type { DaySummary } from '@entities/statistics/day-summary';
import { formatTimeBand } from '@entities/statistics/labels';
import { computePatterns, MIN_PATTERN_ENTRY_COUNT } from '@entities/statistics/patterns';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Caption } from '@shared/ui/caption';
import { PatternCard } from './pattern-card';

export function PatternCharts({ days }: { days: readonly DaySummary[] }): ReactNode {
    const localization = useLocalization();
    const { t, formatWeekday } = localization;
    const { weekdays, timeBands, untimedEntryCount } = computePatterns(days);
    const weekdayNames = weekdays.groups.map((_, index) => ({
        short: formatWeekday(index, 'weekdayShort'),
        spoken: formatWeekday(index, 'weekdayLong'),
    }));
    const timeBandNames = timeBands.groups.map(({ key }, index) => ({
        short: t(`patterns.timeBands.${key}`),
        spoken: formatTimeBand(index, localization),
    }));
    return (
        <>
            <PatternCard title={t('patterns.byWeekday')} pattern={weekdays} groupNames={weekdayNames} />
            <PatternCard title={t('patterns.byTimeOfDay')} pattern={timeBands} groupNames={timeBandNames} />
            <Caption align="center">{t('patterns.greyHint', { minimum: MIN_PATTERN_ENTRY_COUNT })}</Caption>
            <Caption size="xs" align="center" className="-mt-2">
                {localization.joinLabels(...timeBandNames.map(name => name.spoken))}
            </Caption>
            {untimedEntryCount > 0 && (
                <Caption align="center">{t('patterns.untimed', { count: untimedEntryCount })}</Caption>
            )}
        </>
    );
}
