const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/**
 * Each has an ES module build and another build, and Metro would bundle both: our code imports the
 * first, while @hookform/resolvers and the components of unistyles load the second.
 */
const DUAL_PACKAGE_NAMES = ['react-hook-form', 'react-native-unistyles'];

function resolveRequest(context, moduleName, platform) {
    const isESMImport = context.isESMImport && !DUAL_PACKAGE_NAMES.includes(moduleName);
    return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    // Migrations are .sql files, which Babel inlines as strings.
    config.resolver.sourceExts.push('sql');
    config.resolver.resolveRequest = resolveRequest;
    return config;
}

/** For an Expo project in a subdirectory of the repository, which also runs in a browser. */
function createNestedMetroConfig(projectRoot) {
    const config = createMetroConfig(projectRoot);
    config.watchFolders = [path.dirname(__dirname)];
    // A browser loads SQLite as WebAssembly.
    config.resolver.assetExts.push('wasm');
    return config;
}

module.exports = { createMetroConfig, createNestedMetroConfig };
