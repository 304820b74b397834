import path from 'node:path';

import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
    XML,
} from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';

/** Android traverses each domain separately, so excluding `root` does not cover the others. */
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const EXCLUSIONS = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const withRulesFile: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const { platformProjectRoot } = modConfig.modRequest;
            await XML.writeXMLAsync({
                path: path.join(
                    platformProjectRoot,
                    `app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`,
                ),
                xml: {
                    'data-extraction-rules': {
                        'cloud-backup': EXCLUSIONS,
                        'device-transfer': EXCLUSIONS,
                    },
                },
            });
            return modConfig;
        },
    ]);

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfer; these do. */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
    withAndroidManifest(withRulesFile(config), (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
        return modConfig;
    });

export default withAndroidBackupExclusion;
