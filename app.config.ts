import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.edgewise.skating';
const DARK_BACKGROUND = '#0a0a0a';
const LIGHT_BACKGROUND = '#ffffff';

const config: ExpoConfig = {
    name: 'Edgewise',
    slug: 'edgewise',
    scheme: 'edgewise',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon.png',
            monochromeImage: './assets/images/adaptive-icon-monochrome.png',
            backgroundColor: DARK_BACKGROUND,
        },
    },
    experiments: { typedRoutes: false, reactCompiler: true },
    plugins: [
        ['expo-router', { root: 'src/routes' }],
        [
            'expo-splash-screen',
            {
                image: './assets/images/splash-icon-light.png',
                backgroundColor: LIGHT_BACKGROUND,
                dark: {
                    image: './assets/images/splash-icon-dark.png',
                    backgroundColor: DARK_BACKGROUND,
                },
            },
        ],
    ],
};

export default config;
