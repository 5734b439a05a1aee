import type { PrintService, TemporaryFile } from '@shared/services/types';
import { PDF_ENDPOINT_PATH } from '../server/pdf-endpoint-path';
import { storeBlob } from './files';

// A page cannot open the print dialog on a PDF in every browser, so Print uses the HTML that the PDF was made from.
const htmlByFile = new WeakMap<TemporaryFile, string>();

export const printStandIn: PrintService = {
    async createPdf(name, html) {
        const response = await fetch(PDF_ENDPOINT_PATH, { method: 'POST', body: html });
        if (!response.ok) throw new Error(`PDF endpoint returned status=${response.status}: ${await response.text()}`);
        const file: TemporaryFile = { uri: storeBlob(await response.blob()), name, format: 'pdf' };
        htmlByFile.set(file, html);
        return file;
    },
    async printPdf(file) {
        const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: htmlByFile.get(file) });
        await new Promise(resolve => {
            frame.onload = resolve;
            document.body.append(frame);
        });
        frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
        frame.contentWindow?.print();
    },
};
