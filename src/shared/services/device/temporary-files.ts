import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { APP_IDENTIFIER } from '../../app-identity';

const OUTPUT_DIRECTORY = 'Exports';
// expo-print and expo-document-picker write to the other two.
const TEMPORARY_DIRECTORIES = [OUTPUT_DIRECTORY, 'Print', 'DocumentPicker'];
const IOS_PICKER_DIRECTORY = `tmp/${APP_IDENTIFIER}-Inbox`;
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
    const directories = TEMPORARY_DIRECTORIES.map(name => new Directory(Paths.cache, name));
    if (Platform.OS === 'ios') directories.push(new Directory(Paths.document.parentDirectory, IOS_PICKER_DIRECTORY));
    directories.filter(directory => directory.exists).forEach(directory => directory.delete());
}
