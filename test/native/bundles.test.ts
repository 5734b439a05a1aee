import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createTemporaryDirectory, runExpoBinary } from './expo-cli';

const outputDirectory = createTemporaryDirectory();
// The Hermes compiler has no binary for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
runExpoBinary('cli', [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeFlags,
]);

for (const platform of ['ios', 'android']) {
    const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
    const sourceMapPath = join(
        bundleDirectory,
        readdirSync(bundleDirectory).find(name => name.endsWith('.map'))
    );
    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    const projectSources = sources.filter(path => !path.includes('node_modules'));

    test(`the ${platform} bundle has the real device services`, context => {
        context.diagnostic(`${platform} bundle: ${statSync(sourceMapPath.replace(/\.map$/, '')).size} bytes`);
        assert.ok(projectSources.includes('/src/shared/services/device/device-services.ts'));
    });

    test(`the ${platform} bundle has nothing from dev/ or the tests`, () => {
        assert.deepEqual(
            projectSources.filter(path => /^\/(dev|test|e2e|bench)\/|\.test\./.test(path)),
            []
        );
    });

    test(`the ${platform} bundle has no library's index of all icons, functions or code pages`, () => {
        assert.deepEqual(
            sources.filter(path => /lucide-react-native\.m?js$|date-fns\/index\.|cpexcel/.test(path)),
            []
        );
    });
}
