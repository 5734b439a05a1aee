import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { countEntriesCreatedAfter } from '@entities/entry/log';
import { selectLog } from '@entities/entry/log-slice';
import { selectSettings } from '@entities/settings/settings-slice';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Caption } from '@shared/ui/caption';

export function ExportStatus(): ReactNode {
    const { t, formatDate } = useLocalization();
    const log = useSelector(selectLog);
    const { lastFullExport } = useSelector(selectSettings);
    if (lastFullExport === null) return <Caption weight="semibold">{t('export.never')}</Caption>;

    const dateLine = t('export.last', { date: formatDate(lastFullExport.date, 'medium') });
    const countLine = t('export.entriesSince', { total: countEntriesCreatedAfter(log, lastFullExport.epochMs) });
    return <Caption weight="semibold">{`${dateLine}\n${countLine}`}</Caption>;
}
