const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Migrations are .sql files, which Babel inlines as strings.
config.resolver.sourceExts.push('sql');

module.exports = config;
