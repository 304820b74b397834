import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

/** Native settings come from the root config, which builds the development client. */
const config: ExpoConfig = {
    name: 'Edgewise',
    slug: 'edgewise',
    scheme: 'edgewise',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    web: { favicon: '../assets/images/favicon.png' },
    experiments: { reactCompiler: true },
};

export default config;
