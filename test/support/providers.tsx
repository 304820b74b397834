import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/hooks/use-services';
import type { AppServices } from '@/services/app-services';

/** The `wrapper` option of `renderHook`. */
export function createProviders(services: AppServices, queryClient: QueryClient) {
    return function Providers({ children }: PropsWithChildren) {
        return (
            <ServicesContext value={services}>
                <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
            </ServicesContext>
        );
    };
}
