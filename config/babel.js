/** `sourceDirectory` is relative to the Expo project root; unistyles skips files outside it. */
function createBabelConfig(sourceDirectory) {
    return {
        presets: ['babel-preset-expo'],
        plugins: [
            ['inline-import', { extensions: ['.sql'] }],
            ['react-native-unistyles/plugin', { root: sourceDirectory }],
        ],
    };
}

module.exports = { createBabelConfig };
