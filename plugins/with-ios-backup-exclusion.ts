import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** The first statement of `didFinishLaunchingWithOptions`, which precedes any database access. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

/** The default directories of expo-sqlite and react-native-mmkv. The flag covers their contents. */
const EXCLUSION_SOURCE = `    for directoryName in ["SQLite", "mmkv"] {
      var directory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
        try directory.setResourceValues(resourceValues)
      } catch {
        NSLog("Cannot exclude %@ from backup: %@", directoryName, error.localizedDescription)
      }
    }`;

/** iOS has no manifest key for backups, so the app flags its data directories at each launch. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
    withAppDelegate(config, (modConfig) => {
        // Throws if a new Expo template no longer contains the anchor.
        modConfig.modResults.contents = CodeGenerator.mergeContents({
            tag: 'edgewise-backup-exclusion',
            src: modConfig.modResults.contents,
            newSrc: EXCLUSION_SOURCE,
            anchor: LAUNCH_ANCHOR,
            offset: 0,
            comment: '    //',
        }).contents;
        return modConfig;
    });

export default withIosBackupExclusion;
