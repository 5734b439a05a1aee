import { getEntriesInRange, type Log } from '@entities/entry/log';
import { getDaySummaries } from '@entities/statistics/day-summary';
import type { DateRange } from '@shared/dates/calendar';
import { buildFileName } from '@shared/lib/file-name';
import { writeCsvParts } from './csv-writer';

export type ExportFormat = 'csv' | 'xlsx';

export interface ExportFile {
    readonly name: string;
    readonly bytes: Uint8Array<ArrayBuffer>;
}

function loadXlsxWriter(): typeof import('./xlsx-writer') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps SheetJS out of start-up.
    return require('./xlsx-writer');
}

/** `range` must contain at least one entry. */
export function buildExportFiles(log: Log, range: DateRange, format: ExportFormat): ExportFile[] {
    if (format === 'xlsx') {
        return [
            { name: buildFileName(range, format), bytes: loadXlsxWriter().writeWorkbook(getDaySummaries(log, range)) },
        ];
    }
    const parts = writeCsvParts(getEntriesInRange(log, range));
    return parts.map((bytes, index) => ({
        name: buildFileName(range, format, parts.length > 1 ? `_part-${index + 1}-of-${parts.length}` : ''),
        bytes,
    }));
}
