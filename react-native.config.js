module.exports = {
    dependencies: {
        // It provides only the Android foreground service. On iOS it would add notification code.
        'react-native-notify-kit': { platforms: { ios: null } },
    },
};
