import type { ReactNode } from 'react';
import { formatPreset } from '@entities/statistics/labels';
import { PERIOD_PRESETS, resolvePeriod, type Period } from '@entities/statistics/period';
import { useToday } from '@shared/dates/today-provider';
import { useLocalization } from '@shared/i18n/localization-provider';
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
    const localization = useLocalization();
    const { t } = localization;
    const today = useToday();
    return (
        <>
            <ChoiceGroup
                label={t('period.label')}
                options={[
                    ...PERIOD_PRESETS.map(value => ({ value, label: formatPreset(value, localization) })),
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
