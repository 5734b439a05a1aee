import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readFixture(relativePath: string) {
    return readFileSync(join(__dirname, 'fixtures', relativePath));
}

export function readJsonFixture(relativePath: string) {
    return JSON.parse(readFixture(relativePath).toString());
}
