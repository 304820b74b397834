import { Platform } from 'react-native';

/** Registers the tests of one platform on that platform's preset only. */
export function describePlatform(platform: 'android' | 'ios', defineTests: () => void): void {
    if (Platform.OS === platform) describe(platform, defineTests);
}
