import { AppState, type AppStateStatus } from 'react-native';

import { createQueryClient } from '@/hooks/query-client';
import { startAppServices } from '@/services/app-services';

import { createDevPlatform } from '../../dev/dev-platform';
import { resetDatabases } from './expo-sqlite';
import { resetStores } from './mmkv';
import { createProviders } from './providers';
import {
    advanceTime,
    createFeedbackPlayerStub as mockCreateFeedbackPlayer,
    pairSensors,
} from './session-harness';

jest.mock('expo-sqlite', () => jest.requireActual('./expo-sqlite'));
jest.mock('react-native-mmkv', () => jest.requireActual('./mmkv'));
jest.mock('@/services/feedback/feedback-player', () => ({
    createFeedbackPlayer: () => mockCreateFeedbackPlayer(),
}));

/** The app's own services with both replay sensors paired, and providers for `renderHook`. */
export async function startPairedApp() {
    resetDatabases();
    resetStores();
    const addAppStateListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    AppState.currentState = 'active';
    const devPlatform = createDevPlatform();
    const services = await startAppServices(devPlatform.platform);
    await pairSensors(services.sensors);
    const queryClient = createQueryClient({ onMutationError: jest.fn() });
    const wrapper = createProviders(services, queryClient);

    function setAppState(state: AppStateStatus): void {
        AppState.currentState = state;
        for (const [, listener] of addAppStateListener.mock.calls) listener(state);
    }

    return { ...devPlatform, services, setAppState, wrapper };
}

/** `startPairedApp` with a running session that has finished its calibration. */
export async function startAppSession() {
    const app = await startPairedApp();
    const sessionId = await app.services.session.actions.start();
    await advanceTime(3_000);
    return { ...app, sessionId };
}
