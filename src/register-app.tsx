// Style sheets read the themes when their modules load, so the themes are registered first.
import '@/theme/unistyles';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { AppProviders } from '@/screens/root/app-providers';
import { startAppServices, type AppServices } from '@/services/app-services';
import type { PlatformServices } from '@/services/platform-services';

const routes = require.context('./routes');

/** `Overlay` is rendered above the screens, inside every provider. */
export function registerApp(platform: PlatformServices, Overlay?: ComponentType): void {
    // The services live as long as the process, not as long as the React tree: during a session,
    // Android destroys the activity when it is swiped away and mounts a new tree on return.
    let services: Promise<AppServices> | null = null;

    function getServices(): Promise<AppServices> {
        services ??= startAppServices(platform).catch((error: unknown) => {
            services = null;
            throw error;
        });
        return services;
    }

    void SplashScreen.preventAutoHideAsync();

    registerRootComponent(function App() {
        return (
            <AppProviders getServices={getServices}>
                <ExpoRoot context={routes} />
                {Overlay && <Overlay />}
            </AppProviders>
        );
    });
}
