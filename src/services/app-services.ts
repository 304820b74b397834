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
function subscribeToForeground(listener: () => void): Unsubscribe {
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') wasInBackground = true;
        if (state !== 'active' || !wasInBackground) return;
        wasInBackground = false;
        listener();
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
    const unsubscribeFromForeground = subscribeToForeground(() => {
        // The session goes first: after a suspension the sensors' deadlines have passed as well,
        // and the suspension is the reason to show.
        void session.handleForeground();
        void sensors.handleForeground();
    });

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
            unsubscribeFromForeground();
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
