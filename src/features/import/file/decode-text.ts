import { ImportError } from './import-error';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const UTF16_SIGNATURES = [
    [0xff, 0xfe],
    [0xfe, 0xff],
];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
    return signature.every((byte, index) => bytes[index] === byte);
}

/** Only selects the message. No other encoding is attempted. */
function explainDecodeFailure(bytes: Uint8Array): ImportError {
    const isUtf16 = UTF16_SIGNATURES.some(signature => hasSignature(bytes, signature));
    return new ImportError(bytes.includes(0) && !isUtf16 ? 'binary' : 'encoding');
}

/** Strict UTF-8, with all line ends converted to LF. */
export function decodeText(bytes: Uint8Array): string {
    if (hasSignature(bytes, ZIP_SIGNATURE)) throw new ImportError('archive');
    let text: string;
    try {
        text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw explainDecodeFailure(bytes);
    }
    // Only the first line is checked, because an exported note may contain any character.
    if (/^[^\r\n\0]*\0/.test(text)) throw new ImportError('binary');
    return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}
