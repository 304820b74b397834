import { StyleSheet } from 'react-native-unistyles';

import { themes } from './themes';

type AppThemes = typeof themes;

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        dark: AppThemes['dark'];
        light: AppThemes['light'];
    }
}

StyleSheet.configure({ themes, settings: { initialTheme: 'dark' } });
