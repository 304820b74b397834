const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** A directory may import from its own layer and from the layers below it. */
const LAYERS = [
    ['dev', 'tools', 'test', 'e2e', 'index.ts'],
    ['src/routes', 'src/register-app.tsx'],
    ['src/screens'],
    ['src/components', 'src/hooks'],
    ['src/services', 'src/stores'],
    ['src/repositories'],
    ['src/scoring'],
    ['src/motion'],
    ['src/catalog', 'src/db', 'src/helpers', 'src/theme', 'src/locale'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point down the layers in docs/architecture.md, never up.',
}));

function restrictImports(group, message) {
    return {
        '@typescript-eslint/no-restricted-imports': [
            'error',
            { patterns: [{ group, message, allowTypeImports: true }] },
        ],
    };
}

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'drizzle', 'playwright-report']),
    expoConfig,
    {
        settings: { 'import/resolver': { typescript: true } },
        rules: {
            'max-lines': ['error', 300],
            // The type checker covers these, and the rules misread dual ES and CommonJS packages.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-empty-object-type': 'off',
        },
    },
    {
        files: ['src/**'],
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': ['error', { zones: layerZones }],
            'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
            'no-restricted-properties': [
                'error',
                {
                    object: 'router',
                    property: 'push',
                    message: 'Use router.navigate: push opens a screen twice on a double tap.',
                },
            ],
        },
    },
    {
        files: ['src/{screens,components}/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: restrictImports(
            ['@/services/**', '@/repositories/**', '@/db/**'],
            'Screens reach data and services only through hooks and stores.',
        ),
    },
    {
        files: ['src/{motion,scoring}/**/*.ts'],
        ignores: TEST_FILES,
        rules: restrictImports(
            ['react', 'react-*', 'expo', 'expo-*', 'node:*'],
            'The app, the tools and the tests all run this code, so it stays plain TypeScript.',
        ),
    },
    { files: ['**/*.js'], languageOptions: { globals: globals.node } },
    {
        files: TEST_FILES,
        languageOptions: { globals: globals.jest },
        // jest.mock factories are hoisted above imports, so they load modules with require.
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
]);
