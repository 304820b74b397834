import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { showSaveError, ToastHost } from '@/components/toast';
import { createQueryClient } from '@/hooks/query-client';
import { ServicesContext } from '@/hooks/use-services';
import { useStartup } from '@/hooks/use-startup';
import { i18n } from '@/locale/i18n';
import type { AppServices } from '@/services/app-services';
import { FONT_ASSETS } from '@/theme/fonts';

import { StartupErrorScreen } from './startup-error-screen';

interface AppProvidersProps {
    getServices: () => Promise<AppServices>;
    children: ReactNode;
}

/** Renders `children` once the fonts and the database are ready; until then the splash shows. */
export function AppProviders({ getServices, children }: AppProvidersProps) {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const startup = useStartup(getServices);
    const [queryClient] = useState(() => createQueryClient({ onMutationError: showSaveError }));

    if (startup.status === 'starting' || !(areFontsLoaded || fontError)) {
        return null;
    }
    if (startup.status === 'failed') {
        return (
            <I18nextProvider i18n={i18n}>
                <StartupErrorScreen
                    isDatabaseNewer={startup.isDatabaseNewer}
                    onRetry={startup.retry}
                />
            </I18nextProvider>
        );
    }
    return (
        <I18nextProvider i18n={i18n}>
            <ServicesContext value={startup.services}>
                <QueryClientProvider client={queryClient}>
                    <GestureHandlerRootView>
                        <KeyboardProvider>
                            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                            <ToastHost />
                        </KeyboardProvider>
                    </GestureHandlerRootView>
                </QueryClientProvider>
            </ServicesContext>
        </I18nextProvider>
    );
}
