const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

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
];

const shared = {
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
};

/** Plain TypeScript modules: `*.test.ts`, run once in Node. */
const logicProject = {
    ...shared,
    displayName: 'logic',
    testEnvironment: 'node',
    testMatch: ['<rootDir>/**/*.test.ts'],
    moduleNameMapper: sourceAlias,
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
};

/** Screens and modules that import React Native: `*.test.tsx`, run on each phone preset. */
function createPlatformProject(platform) {
    return {
        ...shared,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/**/*.test.tsx'],
        resolver: 'react-native-worklets/jest/resolver.js',
        moduleNameMapper: sourceAlias,
    };
}

module.exports = {
    testTimeout: 60_000,
    projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
