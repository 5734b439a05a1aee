const { compilerOptions } = require('./tsconfig.json');

// Not UTC, and with clock changes at midnight, so that any use of the process's time zone fails a test.
process.env.TZ = 'America/Santiago';

const ESM_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    '@expo',
    'expo',
    '@gorhom',
    '@reduxjs/toolkit',
    'immer',
    'lucide-react-native',
    'nativewind',
    'react-redux',
    'standard-navigation',
    'uuid',
    'xlsx',
];

module.exports = {
    preset: 'jest-expo',
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/dev'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testTimeout: 120_000,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
        `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: Object.fromEntries(
        Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
            `^${alias.replace('*', '(.*)')}$`,
            target.replace('./', '<rootDir>/').replace('*', '$1'),
        ])
    ),
};
