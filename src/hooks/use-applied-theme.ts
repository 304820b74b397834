import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

import { themes } from '@/theme/themes';

import { useFlag } from './use-flag';

/** Keeps every style sheet on the theme that the skater chose. */
export function useAppliedTheme(): void {
    const [preference] = useFlag('theme');
    const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
    const themeName = preference === 'system' ? systemThemeName : preference;

    useLayoutEffect(() => {
        UnistylesRuntime.setTheme(themeName);
        UnistylesRuntime.setRootViewBackgroundColor(themes[themeName].colors.background);
    }, [themeName]);
}
