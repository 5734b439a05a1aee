import type { FileService, PickedFile } from '@shared/services/types';

import { PDF_ENDPOINT_PATH } from '../server/pdf-endpoint-path';

const blobsByUri = new Map<string, Blob>();

export function storeBlob(blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    blobsByUri.set(uri, blob);
    return uri;
}

export function getBlob(uri: string): Blob {
    const blob = blobsByUri.get(uri);
    if (!blob) throw new Error(`No file with uri=${uri}`);
    return blob;
}

function removeBlob(uri: string): void {
    URL.revokeObjectURL(uri);
    blobsByUri.delete(uri);
}

function openFileChooser(): Promise<PickedFile | null> {
    return new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
        input.onchange = input.oncancel = () => {
            const file = input.files?.[0];
            input.remove();
            resolve(file ? { uri: storeBlob(file), name: file.name, byteCount: file.size } : null);
        };
        document.body.append(input);
        input.click();
    });
}

export const fileStandIn: FileService = {
    pickFile: openFileChooser,
    readFile: async ({ uri }) => new Uint8Array(await getBlob(uri).arrayBuffer()),
    removeFile: async ({ uri }) => removeBlob(uri),
    writeFile: async (name, format, bytes) => ({ uri: storeBlob(new Blob([bytes])), name, format }),
    async shareFile({ uri, name, format }) {
        const href = format === 'pdf' ? storeBlob(await convertToPdf(getBlob(uri))) : uri;
        Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    removeTemporaryFiles: async () => [...blobsByUri.keys()].forEach(removeBlob),
};

async function convertToPdf(html: Blob): Promise<Blob> {
    const response = await fetch(PDF_ENDPOINT_PATH, { method: 'POST', body: await html.text() });
    if (!response.ok) throw new Error(`PDF endpoint returned status=${response.status}: ${await response.text()}`);
    return response.blob();
}
