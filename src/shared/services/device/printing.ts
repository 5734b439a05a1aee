import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { PrintService } from '../types';
import { getErrorCode } from './error-code';
import { prepareOutputFile } from './temporary-files';

// iOS rejects with this code when the print dialog is cancelled.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const printService: PrintService = {
    async createPdf(name, html, { width, height }) {
        // Without textZoom, Android applies the system font scale and the pagination no longer fits.
        const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
        const file = prepareOutputFile(name);
        await new File(uri).move(file);
        return { uri: file.uri, name, format: 'pdf' };
    },
    async printPdf({ uri }) {
        try {
            await printAsync({ uri });
        } catch (error) {
            if (getErrorCode(error) !== PRINT_CANCELLED_CODE) throw error;
        }
    },
};
