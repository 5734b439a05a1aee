import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

const BYTES_PER_ID = 16;
const randomBytes = new Uint8Array(BYTES_PER_ID * 1024);
let byteOffset = randomBytes.length;

/** Random bytes are buffered so that a large import makes one native call per 1024 ids. */
export function createId(): string {
    if (byteOffset === randomBytes.length) {
        getRandomValues(randomBytes);
        byteOffset = 0;
    }
    const random = randomBytes.subarray(byteOffset, byteOffset + BYTES_PER_ID);
    byteOffset += BYTES_PER_ID;
    return createUuid({ random });
}
