import { buildDailyLog } from '@test/factories';
import { buildExportFiles } from './export-files';

jest.mock('xlsx/xlsx.mjs', () => {
    throw new Error('xlsx was loaded');
});

const log = buildDailyLog('2026-01-01', [3, 4, 5]);
const range = { start: '2026-01-02', end: '2026-01-02' };

test('a CSV export holds only its range', () => {
    const [{ bytes }] = buildExportFiles(log, range, 'csv');
    expect(
        Buffer.from(bytes)
            .toString()
            .match(/2026-\S+/g)
    ).toEqual(['2026-01-02,09:00,4,""']);
});

test('SheetJS is not loaded before the first XLSX export', () => {
    expect(() => buildExportFiles(log, range, 'xlsx')).toThrow('xlsx was loaded');
});
