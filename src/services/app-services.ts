import { AppState } from 'react-native';

import type { Database } from '@/db/database';
import { openDatabase } from '@/db/expo-database';
import { openFlagStore } from '@/db/mmkv-flags';
import { createMotionPipeline } from '@/motion/pipeline';
import { deleteAllRows } from '@/repositories/maintenance';

import { createFeedbackPlayer } from './feedback/feedback-player';
import type { PlatformServices } from './platform-services';
import type { Unsubscribe } from './sensors/sensor-link';
import { startSensorManager } from './sensors/sensor-manager';
import { startSessionService } from './session/session-service';

export type AppServices = Awaited<ReturnType<typeof startServicesOn>>;

/** Ignores iOS's `inactive`, in which the app keeps running behind a system overlay. */
function subscribeToAppState(onBackground: () => void, onForeground: () => void): Unsubscribe {
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') {
            wasInBackground = true;
            onBackground();
        } else if (state === 'active' && wasInBackground) {
            wasInBackground = false;
            onForeground();
        }
    });
    return () => subscription.remove();
}

async function startServicesOn(database: Database, platform: PlatformServices) {
    const { clock, foregroundService, systemSettings } = platform;
    const flags = openFlagStore(platform.flagStoreName);
    const sensors = await startSensorManager({ database, link: platform.sensorLink, clock });
    const session = await startSessionService({
        database,
        flags,
        clock,
        sensors,
        foregroundService,
        feedbackPlayer: createFeedbackPlayer(),
        createPipeline: createMotionPipeline,
    }).catch(async (error: unknown) => {
        await sensors.stop();
        throw error;
    });

    function handleBackground(): void {
        // Without a session, 200 frames a second would only drain the phone and the sensors.
        if (session.store.getState().liveSession === null) sensors.disconnectSensors();
    }

    function handleForeground(): void {
        // The session goes first: after a suspension the sensors' deadlines have passed as well,
        // and the suspension is the reason to show.
        void session.handleForeground();
        void sensors.handleForeground();
    }

    const unsubscribeFromAppState = subscribeToAppState(handleBackground, handleForeground);

    return {
        database,
        flags,
        clock,
        systemSettings,
        sensors,
        session,
        async deleteAllData(): Promise<void> {
            await session.discardSession(() => deleteAllRows(database));
            await sensors.reloadSensors();
            await session.reloadExamples();
            flags.clear();
        },
        async stop(): Promise<void> {
            unsubscribeFromAppState();
            await session.stop();
            await sensors.stop();
            await database.close();
        },
    };
}

/** Rejects with nothing left running, so that a retry can call it again. */
export async function startAppServices(platform: PlatformServices): Promise<AppServices> {
    const database = await openDatabase(platform.databaseName);
    try {
        return await startServicesOn(database, platform);
    } catch (error) {
        await database.close();
        throw error;
    }
}
