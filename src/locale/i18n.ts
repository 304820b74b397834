// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import coaching from './en/coaching.json';
import common from './en/common.json';
import device from './en/device.json';
import screens from './en/screens.json';

const resources = { coaching, common, device, screens };

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'screens';
        resources: typeof resources;
    }
}

export const i18n = createInstance();

void i18n.init({
    lng: 'en',
    defaultNS: 'screens',
    resources: { en: resources },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names such as "O'Neil".
    interpolation: { escapeValue: false },
});
