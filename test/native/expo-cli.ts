import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';

export const PROJECT_ROOT = join(__dirname, '../..');

export function createTemporaryDirectory() {
    const directory = mkdtempSync(join(tmpdir(), 'tenmark-'));
    after(() => rmSync(directory, { recursive: true, force: true }));
    return directory;
}

/** Returns the standard output of a binary of the `expo` package. APP_VARIANT is unset unless `env` sets it. */
export function runExpoBinary(binary, commandArguments, { cwd = PROJECT_ROOT, env = {} } = {}) {
    return execFileSync(process.execPath, [require.resolve(`expo/bin/${binary}`), ...commandArguments], {
        cwd,
        env: { ...process.env, APP_VARIANT: undefined, CI: 'true', ...env },
        encoding: 'utf8',
        stdio: 'pipe',
        maxBuffer: Infinity,
    });
}
