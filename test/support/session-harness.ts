import { FEET, type Foot } from '@/catalog/terms';
import { attempts, sessions } from '@/db/schema';
import type { DetectedElement } from '@/motion/types';
import type { FeedbackPlayer } from '@/services/feedback/feedback-player';
import type { SensorLink } from '@/services/sensors/sensor-link';
import { type SensorManager, startSensorManager } from '@/services/sensors/sensor-manager';
import type { PipelineFactory } from '@/services/session/element-detector';
import { startSessionService } from '@/services/session/session-service';

import { createDevPlatform } from '../../dev/dev-platform';
import { REPLAY_SENSORS } from '../../dev/sensors/replay-sensors';
import { createTestDatabase, type TestDatabase } from './database';
import { createTestFlagStore } from './flags';
import { buildElement, NOW_MS } from './records';

export type SessionHarness = Awaited<ReturnType<typeof startSessionHarness>>;

interface HarnessOptions {
    /** The database of an earlier harness, to simulate a relaunch. */
    database?: TestDatabase;
    /** Defaults to a stub that emits only what `detectElement` and `holdElement` give it. */
    createPipeline?: PipelineFactory;
    /** Defaults to the replay link. */
    sensorLink?: SensorLink;
}

/** Long enough for the replay link to connect and for the first frames to arrive. */
export const CONNECT_TIME_MS = 1_000;

/** Runs each test of the calling file on fake timers that start at `NOW_MS`. */
export function installFakeTimers(): void {
    beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
    afterEach(() => jest.clearAllTimers());
}

export function advanceTime(durationMs: number): Promise<void> {
    return jest.advanceTimersByTimeAsync(durationMs);
}

/** Connects the replay sensor that is worn on `wornFoot`, up to the choice of a foot. */
export async function connectSensor(sensors: SensorManager, wornFoot: Foot): Promise<void> {
    void sensors.actions.pairSensor({ ...REPLAY_SENSORS[wornFoot], signal: 'strong' });
    await advanceTime(CONNECT_TIME_MS);
}

export async function pairSensors(sensors: SensorManager, feet: readonly Foot[] = FEET) {
    for (const foot of feet) {
        await connectSensor(sensors, foot);
        await sensors.actions.assignFoot(foot);
    }
}

function createPipelineStub() {
    const heldElements: DetectedElement[] = [];
    let emitElement: (element: DetectedElement) => void = () => {};
    const pipeline = {
        /** False from a flush by the service until the next frame. */
        isReceivingFrames: false,
        pushFrame() {
            pipeline.isReceivingFrames = true;
        },
        flush() {
            pipeline.isReceivingFrames = false;
            pipeline.emitHeldElements();
        },
        emitHeldElements: () => heldElements.splice(0).forEach(emitElement),
        restartCalibration: jest.fn(),
        setExamples: jest.fn(),
    };
    const createPipeline = jest.fn<ReturnType<PipelineFactory>, Parameters<PipelineFactory>>(
        ({ onElement }) => {
            emitElement = onElement;
            return pipeline;
        },
    );
    return { pipeline, createPipeline, heldElements };
}

export function createFeedbackPlayerStub(): jest.Mocked<FeedbackPlayer> {
    return {
        prepare: jest.fn(),
        playDetection: jest.fn(),
        playItemCompleted: jest.fn(),
        playWarning: jest.fn(),
        release: jest.fn(),
    };
}

/** The sensor manager and the session service on the replay link and real SQLite. */
export async function startSessionHarness(options: HarnessOptions = {}) {
    const { platform, link, clock, foregroundServiceStore } = createDevPlatform();
    const database = options.database ?? (await createTestDatabase());
    const flags = createTestFlagStore();
    const feedbackPlayer = createFeedbackPlayerStub();
    const stub = createPipelineStub();
    const sensors = await startSensorManager({ database, link: options.sensorLink ?? link, clock });
    const session = await startSessionService({
        database,
        flags,
        clock,
        sensors,
        feedbackPlayer,
        foregroundService: platform.foregroundService,
        createPipeline: options.createPipeline ?? stub.createPipeline,
    });

    /** Gives the stub an element that it emits at the next flush. */
    function holdElement(overrides: Partial<DetectedElement> = {}): void {
        stub.heldElements.push(buildElement({ startMs: clock.getTimeMs(), ...overrides }));
    }

    return {
        database,
        flags,
        link,
        clock,
        sensors,
        session,
        feedbackPlayer,
        foregroundService: platform.foregroundService,
        pipeline: stub.pipeline,
        createPipeline: stub.createPipeline,
        holdElement,
        /** Emits an element from the stub and waits for its write. */
        async detectElement(overrides: Partial<DetectedElement> = {}): Promise<void> {
            holdElement(overrides);
            stub.pipeline.emitHeldElements();
            await advanceTime(0);
        },
        getLiveSession: () => session.store.getState().liveSession,
        getPairedSensors: () => sensors.store.getState().pairedSensors,
        isForegroundServiceRunning: () => foregroundServiceStore.getState().isRunning,
        listAttemptRows: () => database.read((executor) => executor.select().from(attempts)),
        listSessionRows: () => database.read((executor) => executor.select().from(sessions)),
        setDiskFull(isFull: boolean): void {
            database.failStatements(isFull ? (sql) => /^(insert|update|delete)/.test(sql) : null);
        },
        async enterForeground(): Promise<void> {
            await Promise.all([session.handleForeground(), sensors.handleForeground()]);
        },
        /** Stops without ending the session, as a kill does. */
        async stop(): Promise<void> {
            await session.stop();
            await sensors.stop();
        },
    };
}

/** A harness with paired sensors and a session that has received its first frames. */
export async function startRunningSession(options: HarnessOptions & { feet?: Foot[] } = {}) {
    const harness = await startSessionHarness(options);
    await pairSensors(harness.sensors, options.feet);
    await harness.session.actions.start();
    await advanceTime(100);
    return harness;
}
