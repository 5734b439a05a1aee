import type { FileService, PickedFile } from '@shared/services/types';

const blobsByUri = new Map<string, Blob>();

export function storeBlob(blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    blobsByUri.set(uri, blob);
    return uri;
}

function getBlob(uri: string): Blob {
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
    async shareFile({ uri, name }) {
        Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    },
    removeTemporaryFiles: async () => [...blobsByUri.keys()].forEach(removeBlob),
};
