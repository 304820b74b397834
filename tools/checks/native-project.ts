import { cpSync, existsSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runOffline } from './expo-commands';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/images'];

type ManifestPermission = AndroidConfig.Manifest.ManifestUsesPermission;

/** Generates android/ and ios/ in a temporary copy, so that a developer's own stay untouched. */
export function generateNativeProject(): string {
    const directory = createTemporaryDirectory();
    for (const input of PREBUILD_INPUTS) {
        cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), {
            recursive: true,
        });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
    runOffline('expo', ['prebuild', '--no-install'], directory);
    return directory;
}

/** The directory of each package with native code that `platform` links, by package name. */
export function findLinkedPackages(platform: 'android' | 'ios'): Map<string, string> {
    const runAutolinking = (command: string) =>
        JSON.parse(runOffline('expo-modules-autolinking', [command, '-p', platform, '--json']));
    const expoModules: Record<string, { path: string }> = runAutolinking('search');
    const otherModules: Record<string, { root: string }> =
        runAutolinking('react-native-config').dependencies;

    return new Map([
        ...Object.entries(expoModules).map(([name, entry]) => [name, entry.path] as const),
        ...Object.entries(otherModules).map(([name, entry]) => [name, entry.root] as const),
    ]);
}

export function findLibraryManifests(): string[] {
    return [...findLinkedPackages('android').values()]
        .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
        .filter(existsSync);
}

export async function readPermissions(manifestPath: string): Promise<ManifestPermission[]> {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
}

/**
 * The sorted permission names that Gradle's manifest merger produces from `manifestPaths`, which
 * are in ascending priority. Manifests of Maven dependencies exist only in a Gradle build.
 */
export async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
    const names = new Set<string>();
    for (const manifestPath of manifestPaths) {
        for (const { $: attributes } of await readPermissions(manifestPath)) {
            const name = attributes['android:name'].replace('android.permission.', '');
            if (attributes['tools:node'] === 'remove') names.delete(name);
            else names.add(name);
        }
    }
    return [...names].sort();
}
