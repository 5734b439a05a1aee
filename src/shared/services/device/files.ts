import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileService } from '../types';
import { prepareOutputFile, removeTemporaryDirectories } from './temporary-files';

const SHARING_OPTIONS = {
    csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
    pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    xlsx: {
        mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
        UTI: 'org.openxmlformats.spreadsheetml.sheet',
    },
};

export const fileService: FileService = {
    async pickFile() {
        // With the type text/csv, Android's picker disables many CSV files.
        // iOS already returns a private copy, and a second one would leave the first behind.
        const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS === 'android' });
        if (result.canceled) return null;
        const [{ uri, name }] = result.assets;
        return { uri, name, byteCount: new File(uri).size };
    },
    async readFile({ uri }) {
        return new File(uri).bytes();
    },
    async removeFile({ uri }) {
        new File(uri).delete();
    },
    async writeFile(name, format, bytes) {
        const file = prepareOutputFile(name);
        file.create();
        file.write(bytes);
        return { uri: file.uri, name, format };
    },
    shareFile({ uri, format }) {
        return shareAsync(uri, SHARING_OPTIONS[format]);
    },
    async removeTemporaryFiles() {
        removeTemporaryDirectories();
    },
};
