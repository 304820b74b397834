import { registerApp } from '@/register-app';

import { createDevPlatform } from './dev-platform';
import { createDevOverlay } from './panel/dev-overlay';
import { persistControls } from './persist-controls';

const devPlatform = createDevPlatform();
persistControls(devPlatform);
registerApp(devPlatform.platform, createDevOverlay(devPlatform));
