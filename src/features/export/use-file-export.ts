import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectLog } from '@entities/entry/log-slice';
import type { DateRange } from '@shared/dates/calendar';
import { waitForPaint } from '@shared/lib/async';
import { useAsyncAction } from '@shared/lib/use-async-action';
import { useServices } from '@shared/services/services-context';
import { useToast } from '@shared/ui/toast';
import { buildExportFiles, type ExportFile, type ExportFormat } from './export-files';

export interface FileExport {
    /** Empty unless the export consists of several files, which the user shares one by one. */
    readonly parts: readonly ExportFile[];
    readonly createdParts: ReadonlySet<ExportFile>;
    readonly isBuilding: boolean;
    readonly startExport: (range: DateRange) => void;
    readonly sharePart: (part: ExportFile) => void;
}

/** `onComplete` fires once every file has been created, even if its share sheet was cancelled. */
export function useFileExport(format: ExportFormat, onComplete: () => void): FileExport {
    const { t } = useTranslation();
    const { files } = useServices();
    const log = useSelector(selectLog);
    const showToast = useToast();
    const [parts, setParts] = useState<readonly ExportFile[]>([]);
    const [createdParts, setCreatedParts] = useState<ReadonlySet<ExportFile>>(new Set());

    function showFailure(): void {
        showToast(t('errors.fileFailed'), 'error');
    }

    async function shareFile({ name, bytes }: ExportFile): Promise<void> {
        await files.shareFile(await files.writeFile(name, format, bytes));
    }

    const [startExport, isBuilding] = useAsyncAction(async (range: DateRange) => {
        await waitForPaint();
        const exportFiles = buildExportFiles(log, range, format);
        if (exportFiles.length > 1) {
            setParts(exportFiles);
            return;
        }
        await shareFile(exportFiles[0]);
        onComplete();
    }, showFailure);

    const [sharePart] = useAsyncAction(async (part: ExportFile) => {
        await shareFile(part);
        const nextCreatedParts = new Set(createdParts).add(part);
        setCreatedParts(nextCreatedParts);
        if (nextCreatedParts.size === parts.length) onComplete();
    }, showFailure);

    return { parts, createdParts, isBuilding, startExport, sharePart };
}
