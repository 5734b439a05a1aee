import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { PROJECT_ROOT } from './expo-cli';

// A syntax check only. Nothing here compiles or type-checks Swift or Kotlin.
registerDynamicLanguage({ kotlin, swift });

const MODULES_DIRECTORY = join(PROJECT_ROOT, 'modules');
const nativePaths = readdirSync(MODULES_DIRECTORY, { recursive: true }).filter(path => /\.(swift|kt)$/.test(path));
assert.ok(nativePaths.length > 0, `No native source in ${MODULES_DIRECTORY}`);

for (const path of nativePaths) {
    const source = readFileSync(join(MODULES_DIRECTORY, path), 'utf8');

    test(`${path} has no syntax error`, () => {
        const root = parse(path.endsWith('.kt') ? 'kotlin' : 'swift', source).root();
        assert.deepEqual(
            root.findAll({ rule: { kind: 'ERROR' } }).map(node => node.text()),
            []
        );
    });

    if (/Module\.\w+$/.test(path)) {
        test(`${path} defines exactly the functions of its TypeScript declaration`, () => {
            const declaration = readFileSync(join(MODULES_DIRECTORY, path.split(/[\\/]/)[0], 'index.ts'), 'utf8');
            assert.deepEqual(
                source.match(/(?<=AsyncFunction(<\w+>)?\(")\w+/g),
                declaration.match(/\w+(?=\(.*\): Promise)/g)
            );
        });
    }
}
