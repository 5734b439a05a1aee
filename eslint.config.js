const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Highest layer first. A layer imports only from the layers after it.
const LAYERS = ['dev', 'app', 'src/widgets', 'src/features', 'src/entities', 'src/shared', 'modules'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'test/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) }));
const featureZones = readdirSync(join(__dirname, 'src/features')).map(feature => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [`./${feature}`],
    message: 'Compose features in src/widgets or app.',
}));

module.exports = defineConfig([
    { ignores: ['dist', 'ios', 'android', 'test-results', '**/.expo'] },
    expoConfig,
    {
        settings: { 'import/resolver': { typescript: { project: join(__dirname, 'tsconfig.json') } } },
        rules: {
            curly: ['error', 'multi-line'],
            'import/no-restricted-paths': [
                'error',
                { basePath: __dirname, zones: [...layerZones, ...featureZones, { target: 'index.ts', from: 'dev' }] },
            ],
        },
    },
    // Tests combine layers, and jest.mock factories can only use require().
    {
        files: TEST_FILES,
        rules: { 'import/no-restricted-paths': 'off', '@typescript-eslint/no-require-imports': 'off' },
    },
    { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-floating-promises': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        },
    },
    {
        files: ['app/**', 'src/**'].map(directory => `${directory}/*.{ts,tsx}`),
        ignores: [...TEST_FILES, 'src/shared/theme/colors.ts'],
        rules: {
            // Log data must not reach the network or the system log.
            'no-console': 'error',
            'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'window', 'document'],
            'no-restricted-imports': [
                'error',
                {
                    paths: [
                        {
                            name: 'react-native',
                            importNames: ['Alert', 'Modal'],
                            message: 'Native alerts and modals render above the lock screen. Use Sheet.',
                        },
                    ],
                    patterns: ['@test/*'],
                },
            ],
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Define colors in theme/colors.ts.' },
                {
                    selector: 'Literal[value=/(^| )-?(ml|mr|pl|pr|left|right)-[0-9[]/]',
                    message: 'Use start and end classes so that right-to-left layouts mirror.',
                },
                {
                    selector: 'CallExpression[callee.property.name=/^get(FullYear|Month|Date|Day|Hours|Minutes)$/]',
                    message: 'Hermes caches the time zone. Use @shared/dates.',
                },
            ],
        },
    },
]);
