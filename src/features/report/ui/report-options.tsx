import History from 'lucide-react-native/icons/history';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSettings } from '@entities/settings/settings-slice';
import { useUpdateSettings } from '@entities/settings/use-update-settings';
import { formatPreset } from '@entities/statistics/labels';
import { PERIOD_PRESETS, resolvePeriod } from '@entities/statistics/period';
import type { DateRange, IsoDate } from '@shared/dates/calendar';
import { useToday } from '@shared/dates/today-provider';
import { useLocalization } from '@shared/i18n/localization-provider';
import { DateRangeRows } from '@shared/ui/calendar/date-row';
import { ChoiceGroup } from '@shared/ui/choice-group';
import { Icon } from '@shared/ui/icon';
import { RowGroup, StaticRow, SwitchRow } from '@shared/ui/row';
import { TextField } from '@shared/ui/text-field';
import type { ReportDraft } from './use-report-draft';

const MAX_TITLE_LENGTH = 80;

/** Repeats the last report's final day, because entries can have been added to it after that report. */
function getRangeSince({ end }: DateRange, today: IsoDate): DateRange {
    return { start: end < today ? end : today, end: today };
}

function QuickRanges({ draft: { range, setRange } }: { draft: ReportDraft }): ReactNode {
    const localization = useLocalization();
    const { t } = localization;
    const today = useToday();
    // Fixed at mount, so that printing does not change the choice before the same report is shared.
    const [lastReportRange] = useState(useSelector(selectSettings).lastReportRange);
    const choices = [
        ...(lastReportRange
            ? [{ value: 'sinceLast', label: t('report.sinceLast'), range: getRangeSince(lastReportRange, today) }]
            : []),
        ...PERIOD_PRESETS.map(preset => ({
            value: preset,
            label: formatPreset(preset, localization),
            range: resolvePeriod(preset, today),
        })),
    ];
    const selectedChoice = choices.find(choice => choice.range.start === range.start && choice.range.end === range.end);
    return (
        <ChoiceGroup
            variant="chips"
            label={t('period.label')}
            options={choices}
            selectedValue={selectedChoice?.value ?? null}
            onSelect={value => setRange(choices.find(choice => choice.value === value)?.range ?? range)}
        />
    );
}

export function ReportOptions({ draft }: { draft: ReportDraft }): ReactNode {
    const { t } = useTranslation();
    const settings = useSelector(selectSettings);
    const updateSettings = useUpdateSettings();
    return (
        <>
            <QuickRanges draft={draft} />
            <RowGroup>
                <DateRangeRows range={draft.range} onChange={draft.setRange} />
                <StaticRow>
                    <Icon icon={Type} color="muted" />
                    <TextField
                        label={t('report.titleLabel')}
                        placeholder={t('report.titlePlaceholder')}
                        value={draft.title}
                        onChangeText={draft.setTitle}
                        maxLength={MAX_TITLE_LENGTH}
                        enterKeyHint="done"
                        className="-my-1.5 min-w-0 flex-1 px-0"
                    />
                </StaticRow>
                <SwitchRow
                    icon={NotebookPen}
                    label={t('report.includeNotes')}
                    isOn={settings.reportIncludeNotes}
                    onChange={reportIncludeNotes => updateSettings({ reportIncludeNotes })}
                />
                <SwitchRow
                    icon={History}
                    label={t('report.includeComparison')}
                    isOn={settings.reportIncludeComparison}
                    onChange={reportIncludeComparison => updateSettings({ reportIncludeComparison })}
                />
            </RowGroup>
        </>
    );
}
