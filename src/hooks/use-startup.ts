import { useEffect, useState } from 'react';

import { NewerDatabaseError } from '@/db/migrate';
import type { AppServices } from '@/services/app-services';

type Startup =
    | { status: 'starting' }
    | { status: 'ready'; services: AppServices }
    | { status: 'failed'; isDatabaseNewer: boolean; retry: () => void };

export function useStartup(getServices: () => Promise<AppServices>): Startup {
    const [startup, setStartup] = useState<Startup>({ status: 'starting' });

    useEffect(() => {
        function loadServices() {
            getServices().then(
                (services) => setStartup({ status: 'ready', services }),
                (error: unknown) => {
                    const isDatabaseNewer = error instanceof NewerDatabaseError;
                    setStartup({ status: 'failed', isDatabaseNewer, retry: loadServices });
                },
            );
        }
        loadServices();
    }, [getServices]);

    return startup;
}
