type ImportErrorReason =
    'empty' | 'tooLarge' | 'tooManyRows' | 'archive' | 'binary' | 'encoding' | 'openQuote' | 'unreadable';

/** Rejects a whole file. The message contains nothing of the file's content. */
export class ImportError extends Error {
    constructor(
        readonly reason: ImportErrorReason,
        readonly line: number = 0
    ) {
        super(`File rejected: reason=${reason}, line=${line}`);
    }
}
