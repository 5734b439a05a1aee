import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { countEntries, getEntriesInRange, getLogRange } from '@entities/entry/log';
import { selectLog } from '@entities/entry/log-slice';
import { resolvePeriod } from '@entities/statistics/period';
import { useToday } from '@shared/dates/today-provider';
import { Button } from '@shared/ui/button';
import { DateRangeRows } from '@shared/ui/calendar/date-row';
import { Caption } from '@shared/ui/caption';
import { ChoiceGroup } from '@shared/ui/choice-group';
import { LinkRow, RowGroup } from '@shared/ui/row';
import { Sheet, useCloseSheet } from '@shared/ui/sheet';
import { Text } from '@shared/ui/text';
import type { ExportFormat } from './export-files';
import { useFileExport, type FileExport } from './use-file-export';

const SCOPES = ['all', 'range'] as const;

interface ExportFormProps {
    format: ExportFormat;
    /** Fires after an export that contains every entry. */
    onFullExport?: () => void;
}

function ExportParts({ fileExport: { parts, createdParts, sharePart } }: { fileExport: FileExport }): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <Text variant="muted" align="center">
                {t('export.partsHint')}
            </Text>
            <RowGroup>
                {parts.map((part, index) => (
                    <LinkRow
                        key={part.name}
                        icon={createdParts.has(part) ? Check : Share}
                        label={t('export.part', { part: index + 1, total: parts.length })}
                        onPress={() => sharePart(part)}
                    />
                ))}
            </RowGroup>
        </>
    );
}

function ExportForm({ format, onFullExport }: ExportFormProps): ReactNode {
    const { t } = useTranslation();
    const log = useSelector(selectLog);
    const closeSheet = useCloseSheet();
    const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
    const [customRange, setCustomRange] = useState(resolvePeriod('month', useToday()));
    const range = scope === 'all' ? (getLogRange(log) ?? customRange) : customRange;
    const entryCount = scope === 'all' ? countEntries(log) : getEntriesInRange(log, range).length;
    const fileExport = useFileExport(format, () => {
        if (entryCount === countEntries(log)) onFullExport?.();
        closeSheet();
    });

    if (fileExport.parts.length > 0) return <ExportParts fileExport={fileExport} />;
    return (
        <>
            <ChoiceGroup
                label={t('period.label')}
                options={SCOPES.map(value => ({ value, label: t(`export.scope.${value}`) }))}
                selectedValue={scope}
                onSelect={setScope}
            />
            {scope === 'range' && (
                <RowGroup>
                    <DateRangeRows range={customRange} onChange={setCustomRange} />
                </RowGroup>
            )}
            <Text size="lg" weight="bold" align="center" aria-live="polite" className="pt-2">
                {entryCount > 0 ? t('counts.entries', { count: entryCount }) : t('export.empty')}
            </Text>
            <Caption align="center" className="-mt-2 pb-2">
                {t('export.contentHint')}
            </Caption>
            <Button
                testID="export-confirm"
                icon={Share}
                label={t('export.confirm')}
                isDisabled={entryCount === 0}
                isBusy={fileExport.isBuilding}
                onPress={() => fileExport.startExport(range)}
            />
        </>
    );
}

export function ExportSheet({ onClose, ...formProps }: ExportFormProps & { onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    return (
        <Sheet title={t(`export.title.${formProps.format}`)} onClose={onClose}>
            <ExportForm {...formProps} />
        </Sheet>
    );
}
