/** Packages that publish only ES modules or untranspiled React Native source. */
const TRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@gorhom',
    '@shopify',
    'standard-navigation',
    'd3-',
    'internmap',
    'nanoid',
    'three',
];

/** As in the app, the React Compiler memoizes our components and hooks. It skips their tests. */
const COMPILED_SOURCE_PATTERN = '^(?!.*(/node_modules/|\\.test\\.)).*/src/.*\\.tsx?$';

function createSharedOptions(platform) {
    const caller = { name: 'metro', bundler: 'jest', platform };
    const babelTransformer = ['babel-jest', { caller }];
    const compilingTransformer = [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
    ];
    return {
        transform: {
            [COMPILED_SOURCE_PATTERN]: compilingTransformer,
            '\\.[jt]sx?$': babelTransformer,
            '\\.mjs$': babelTransformer,
        },
        transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`],
        moduleNameMapper: {
            '^@/(.*)$': '<rootDir>/src/$1',
            // The CommonJS entry of three is deprecated, and tests use only its math classes.
            '^three$': '<rootDir>/node_modules/three/build/three.core.js',
            // Metro takes the source; the CommonJS build's gesture callbacks are not worklets.
            '^react-native-gesture-handler/ReanimatedSwipeable$':
                '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
            '^lucide-react-native/icons/(.*)$':
                '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
        },
    };
}

/** Plain TypeScript modules: `*.test.ts`, run once in Node. */
const logicProject = {
    ...createSharedOptions('ios'),
    displayName: 'logic',
    testEnvironment: 'node',
    testMatch: ['<rootDir>/**/*.test.ts'],
};

/** Screens and modules that import React Native: `*.test.tsx`, run on each phone preset. */
function createPlatformProject(platform) {
    return {
        ...createSharedOptions(platform),
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/**/*.test.tsx'],
        resolver: 'react-native-worklets/jest/resolver.js',
    };
}

module.exports = {
    testTimeout: 120_000,
    projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
