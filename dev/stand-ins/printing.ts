import type { PrintService } from '@shared/services/types';
import { getBlob, storeBlob } from './files';

/** The "PDF" holds the report's HTML. The file stand-in converts it when it is shared. */
export const printStandIn: PrintService = {
    async createPdf(name, html) {
        return { uri: storeBlob(new Blob([html], { type: 'text/html' })), name, format: 'pdf' };
    },
    async printPdf({ uri, name }) {
        const frame = Object.assign(document.createElement('iframe'), {
            title: name,
            hidden: true,
            srcdoc: await getBlob(uri).text(),
        });
        await new Promise(resolve => {
            frame.onload = resolve;
            document.body.append(frame);
        });
        frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
        frame.contentWindow?.print();
    },
};
