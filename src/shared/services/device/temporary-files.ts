import { Directory, File, Paths } from 'expo-file-system';

const OUTPUT_DIRECTORY = 'Exports';
// expo-print and expo-document-picker write to the other two.
const TEMPORARY_DIRECTORIES = [OUTPUT_DIRECTORY, 'Print', 'DocumentPicker'];
// A share target can read its file well after the share sheet has closed.
const MAX_FILE_AGE_MS = 60 * 60 * 1000;

/** Returns the location for a new file and removes expired ones, because the app can run for weeks between launches. */
export function prepareOutputFile(name: string): File {
    const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY);
    directory.create({ idempotent: true });
    for (const item of directory.list()) {
        const isExpired = item instanceof File && Date.now() - (item.lastModified ?? 0) > MAX_FILE_AGE_MS;
        if (isExpired || item.name === name) item.delete();
    }
    return new File(directory, name);
}

export function removeTemporaryDirectories(): void {
    for (const name of TEMPORARY_DIRECTORIES) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
    }
}
