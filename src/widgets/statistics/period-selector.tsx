import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PERIOD_PRESETS, resolvePeriod, type Period } from '@entities/statistics/period';
import { useToday } from '@shared/dates/today-provider';
import { DateRangeRows } from '@shared/ui/calendar/date-row';
import { ChoiceGroup } from '@shared/ui/choice-group';
import { RowGroup } from '@shared/ui/row';

export function PeriodSelector({
    period,
    onChange,
}: {
    period: Period;
    onChange: (period: Period) => void;
}): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    return (
        <>
            <ChoiceGroup
                label={t('period.label')}
                options={[
                    ...PERIOD_PRESETS.map(value => ({ value, label: t(`period.presets.${value}`) })),
                    { value: 'custom', label: t('period.custom') },
                ]}
                selectedValue={typeof period === 'string' ? period : 'custom'}
                onSelect={value => onChange(value === 'custom' ? resolvePeriod(period, today) : value)}
            />
            {typeof period !== 'string' && (
                <RowGroup>
                    <DateRangeRows range={period} onChange={onChange} />
                </RowGroup>
            )}
        </>
    );
}
