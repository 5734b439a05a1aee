import { isNoteTooLong, MAX_NOTE_LENGTH } from '@entities/entry/entry';

/** Enforces MAX_NOTE_LENGTH by shortening the inserted text, so that text after the cursor is never dropped. */
export function limitNoteEdit(previousNote: string, nextNote: string): string {
    if (!isNoteTooLong(nextNote)) return nextNote;
    const previousCharacters = Array.from(previousNote);
    const nextCharacters = Array.from(nextNote);
    const commonSuffix: string[] = [];
    while (previousCharacters.length > 0 && previousCharacters.at(-1) === nextCharacters.at(-1)) {
        previousCharacters.pop();
        commonSuffix.unshift(...nextCharacters.splice(-1));
    }
    return [...nextCharacters.slice(0, MAX_NOTE_LENGTH - commonSuffix.length), ...commonSuffix].join('');
}
