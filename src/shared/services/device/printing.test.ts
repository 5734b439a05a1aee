import { printAsync, printToFileAsync } from 'expo-print';
import { listFileUris, storedItems } from '@test/file-system-mock';
import { printService } from './printing';

jest.mock('expo-file-system', () => require('@test/file-system-mock'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

function createPdf() {
    storedItems.set('file:///cache/Print/random.pdf', { bytes: [1] });
    printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/random.pdf', numberOfPages: 2 });
    return printService.createPdf('report.pdf', '<p>', { width: 595, height: 842 });
}

test('the PDF exists only under its requested name', async () => {
    const { uri } = await createPdf();
    expect([uri, ...listFileUris()]).toEqual(['file:///cache/Exports/report.pdf', uri]);
});

test('the PDF is rendered at the paper size, without the system font scale', async () => {
    await createPdf();
    expect(printToFileAsync).toHaveBeenLastCalledWith({ html: '<p>', width: 595, height: 842, textZoom: 100 });
});

test('a cancelled print dialog is no error', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(printService.printPdf({ uri: 'file:///a.pdf' })).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });
    await expect(printService.printPdf({ uri: 'file:///a.pdf' })).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
