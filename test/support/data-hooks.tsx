import { act } from '@testing-library/react-native';

import { createQueryClient } from '@/hooks/query-client';
import type { AppServices } from '@/services/app-services';

import { createTestDatabase } from './database';
import { createTestFlagStore } from './flags';
import { createProviders } from './providers';
import { NOW_MS } from './records';

/** Providers for `renderHook`, with only the services that the data hooks use. */
export async function createHookHarness() {
    const database = await createTestDatabase();
    const flags = createTestFlagStore();
    const clock = { getTimeMs: jest.fn(() => NOW_MS) };
    const session = { reloadExamples: jest.fn(async () => undefined) };
    const services = { database, flags, clock, session } as unknown as AppServices;
    const onMutationError = jest.fn();
    const queryClient = createQueryClient({ onMutationError });
    const wrapper = createProviders(services, queryClient);

    return { database, flags, clock, session, queryClient, onMutationError, wrapper };
}

export type HookHarness = Awaited<ReturnType<typeof createHookHarness>>;

/** Lets queries, mutations and their notifications finish under fake timers. */
export function flushQueries(durationMs = 100): Promise<void> {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
