import fc from 'fast-check';

import { NOW_MS } from '../../../test/support/records';
import {
    advanceTime,
    installFakeTimers,
    type SessionHarness,
    startRunningSession,
    startSessionHarness,
} from '../../../test/support/session-harness';

const SEED = 20_270_110;
const HOUR_MS = 3_600_000;

installFakeTimers();

/** Commands are not awaited, so that they overlap with whatever follows. */
const COMMAND_NAMES = [
    'start',
    'pause',
    'resume',
    'reconnect',
    'continueWithOneSensor',
    'end',
] as const;

const EVENTS = {
    dropLeft: ({ link }) => link.dropSensor('left'),
    dropRight: ({ link }) => link.dropSensor('right'),
    restoreSensors: ({ link }) => link.restoreSensors(),
    stall: ({ link }) => link.stall(3_000),
    bluetoothOff: ({ link }) => link.setBluetoothStatus('poweredOff'),
    bluetoothOn: ({ link }) => link.setBluetoothStatus('ready'),
    swapFeet: ({ sensors }) => sensors.actions.swapFeet().catch(() => {}),
    fillDisk: ({ setDiskFull }) => setDiskFull(true),
    freeDisk: ({ setDiskFull }) => setDiskFull(false),
    suspendOneMinute: () => jest.setSystemTime(Date.now() + 61_000),
    suspendOneDay: () => jest.setSystemTime(Date.now() + 24 * HOUR_MS),
    enterForeground: ({ enterForeground }) => enterForeground(),
} satisfies Record<string, (harness: SessionHarness) => unknown>;

const stepArbitrary = fc.oneof(
    fc.record({ command: fc.constantFrom(...COMMAND_NAMES) }),
    fc.record({ event: fc.constantFrom(...(Object.keys(EVENTS) as (keyof typeof EVENTS)[])) }),
    fc.record({ waitMs: fc.constantFrom(0, 500, 3_000) }),
    fc.record({ element: fc.constantFrom('emitted', 'held') }),
    fc.record({ recovery: fc.constantFrom('restoreAll', 'restoreAll', 'relaunch') }),
);
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 40 });
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Removes every fault and gets a session running, so that a sequence does not stay stuck. */
async function restoreAll(harness: SessionHarness): Promise<void> {
    harness.setDiskFull(false);
    harness.link.restoreSensors();
    harness.link.setBluetoothStatus('ready');
    harness.sensors.actions.reconnectSensors();
    await advanceTime(4_000);
    await harness.session.actions.start().catch(() => {});
    await harness.session.actions.resume();
}

/** Runs `steps`, then ends the session. Each element is identified by its `durationMs`. */
async function runSteps(steps: Step[]) {
    jest.setSystemTime(NOW_MS);
    let harness = await startRunningSession();
    const detectedIds: number[] = [];
    const announcedIds: number[] = [];
    const openSessionCounts: number[] = [];
    const recordAnnouncements = () =>
        harness.session.events.on('attemptSaved', ({ attempt }) =>
            announcedIds.push(attempt.durationMs),
        );
    recordAnnouncements();

    for (const step of steps) {
        if ('command' in step) void harness.session.actions[step.command]().catch(() => {});
        if ('event' in step) void EVENTS[step.event](harness);
        if ('waitMs' in step) await advanceTime(step.waitMs);
        if ('element' in step && harness.pipeline.isReceivingFrames) {
            harness.holdElement({ durationMs: detectedIds.push(detectedIds.length + 1) });
            if (step.element === 'emitted') harness.pipeline.emitHeldElements();
        }
        if ('recovery' in step) await restoreAll(harness);
        if ('recovery' in step && step.recovery === 'relaunch') {
            // A kill loses what was never shown, so the pipeline is emptied first.
            harness.pipeline.emitHeldElements();
            await harness.stop();
            harness = await startSessionHarness({ database: harness.database });
            recordAnnouncements();
        }
        if ('waitMs' in step || 'recovery' in step) {
            const rows = await harness.listSessionRows();
            openSessionCounts.push(rows.filter(({ state }) => state !== 'ended').length);
        }
    }

    await restoreAll(harness);
    await harness.session.actions.end();
    const savedIds = (await harness.listAttemptRows()).map(({ durationMs }) => durationMs);
    const sessionStates = (await harness.listSessionRows()).map(({ state }) => state);
    await harness.stop();
    await harness.database.close();
    return { detectedIds, announcedIds, savedIds, openSessionCounts, sessionStates };
}

test('no order of events gives two open sessions or leaves one open after the end', async () => {
    await fc.assert(
        fc.asyncProperty(stepsArbitrary, async (steps) => {
            const { openSessionCounts, sessionStates } = await runSteps(steps);

            expect(Math.max(0, ...openSessionCounts)).toBeLessThanOrEqual(1);
            expect(new Set(sessionStates)).toEqual(new Set(['ended']));
        }),
        { seed: SEED, numRuns: 15 },
    );
});

test('in any order of events, each element is saved and announced exactly once', async () => {
    await fc.assert(
        fc.asyncProperty(stepsArbitrary, async (steps) => {
            const { detectedIds, announcedIds, savedIds } = await runSteps(steps);

            expect(savedIds).toEqual(detectedIds);
            expect(announcedIds).toEqual(detectedIds);
        }),
        { seed: SEED + 1, numRuns: 40 },
    );
});
