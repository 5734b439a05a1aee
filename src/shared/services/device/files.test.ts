import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { listFileUris, storedItems } from '@test/file-system-mock';
import { fileService } from './files';

jest.mock('expo-file-system', () => require('@test/file-system-mock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PICKED_URI = 'file:///cache/DocumentPicker/copy.csv';

beforeEach(() => storedItems.clear());

test('a cancelled picker gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await fileService.pickFile()).toBeNull();
});

test('a picked file is measured even if the picker reports no size', async () => {
    storedItems.set(PICKED_URI, { bytes: [1, 2, 3] });
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI, name: 'mood.csv' }] });
    expect(await fileService.pickFile()).toEqual({ uri: PICKED_URI, name: 'mood.csv', byteCount: 3 });
});

test('a second file of the same name replaces the first', async () => {
    await fileService.writeFile('a.csv', 'csv', [1]);
    const { uri } = await fileService.writeFile('a.csv', 'csv', [2]);
    expect(storedItems.get(uri).bytes).toEqual([2]);
});

test('writing a file removes those older than an hour', async () => {
    storedItems.set('file:///cache/Exports/old.csv', { lastModified: Date.now() - 61 * 60_000 });
    storedItems.set('file:///cache/Exports/recent.csv', { lastModified: Date.now() - 60_000 });
    await fileService.writeFile('new.csv', 'csv', [1]);
    expect(listFileUris()).toEqual(['file:///cache/Exports/recent.csv', 'file:///cache/Exports/new.csv']);
});

test('a file is shared with its media type', async () => {
    await fileService.shareFile({ uri: 'file:///a.pdf', format: 'pdf' });
    expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

test.each(['cache/Exports', 'cache/Print', 'cache/DocumentPicker', 'home/tmp/app.tenmark-Inbox'])(
    'removeTemporaryFiles empties %s and nothing else',
    async directory => {
        storedItems.set(`file:///${directory}/a.csv`, {}).set('file:///cache/font.ttf', {});
        await fileService.removeTemporaryFiles();
        expect(listFileUris()).toEqual(['file:///cache/font.ttf']);
    }
);
