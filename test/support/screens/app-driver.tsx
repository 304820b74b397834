import './native-mocks';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { readFileSync } from 'node:fs';
import { Profiler } from 'react';

import { openDatabase } from '@/db/expo-database';
import { updateProfile } from '@/repositories/profile';
import { assignSensor } from '@/repositories/sensors';
import { AppProviders } from '@/screens/root/app-providers';
import { startAppServices } from '@/services/app-services';

import { createDevPlatform } from '../../../dev/dev-platform';
import { REPLAY_SENSORS } from '../../../dev/sensors/replay-sensors';
import { createTechniqueRows } from '../../../dev/skater/movements';
import { replayRecording } from '../../../dev/skater/replay-recording';
import { parseRecording } from '../../../tools/csv/recording';
import { resetDatabases } from '../expo-sqlite';
import { resetStores } from '../mmkv';
import { NOW_MS, planTechniques } from '../records';

/** Long enough for a query, a write and the render after it. */
const SETTLE_TIME_MS = 200;
const TIME_STEP_MS = 100;

/** The first test of a file loads and transforms every route. */
const COLD_START_TIMEOUT_MS = 300_000;

/** Covers the pause before a replay and the wait between an element's end and its attempt. */
const EMISSION_DELAY_MS = 4000;

let devPlatform;
let runningServices = null;
let commitCount = 0;

jest.setTimeout(COLD_START_TIMEOUT_MS);

beforeEach(async () => {
    resetDatabases();
    resetStores();
    devPlatform = createDevPlatform();
    // sql.js loads its WebAssembly on real timers.
    await getDatabase();
    jest.useFakeTimers({ now: NOW_MS });
});

afterEach(async () => {
    await stopApp();
    jest.useRealTimers();
});

export const getLink = () => devPlatform.link;
export const getDatabaseName = () => devPlatform.platform.databaseName;
const getDatabase = () => openDatabase(getDatabaseName());

/** Advances in steps, so that renders and the timers that they set interleave as on a phone. */
export async function advanceTime(durationMs = SETTLE_TIME_MS) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
        await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
    }
}

async function stopApp() {
    const services = runningServices;
    runningServices = null;
    await act(async () => services?.stop());
}

async function startServices() {
    runningServices = await startAppServices(devPlatform.platform);
    return runningServices;
}

function Providers({ children }) {
    return (
        <Profiler id="app" onRender={() => commitCount++}>
            <AppProviders getServices={startServices}>{children}</AppProviders>
        </Profiler>
    );
}

export async function launchApp(initialUrl = '/') {
    renderRouter('src/routes', { initialUrl, wrapper: Providers });
    await advanceTime(5 * SETTLE_TIME_MS);
}

export async function restartApp({ afterMs = 0, initialUrl = '/' } = {}) {
    screen.unmount();
    await stopApp();
    jest.setSystemTime(Date.now() + afterMs);
    await launchApp(initialUrl);
}

/** Stores a finished onboarding and a paired sensor for each of `feet`. Returns the database. */
export async function seedSkater({ feet = [], ...profile } = {}) {
    const database = await getDatabase();
    await updateProfile(database, { onboardingDone: true, ...profile }, NOW_MS);
    for (const foot of feet) {
        const { id, name } = REPLAY_SENSORS[foot];
        await assignSensor(database, { id, name, foot });
    }
    return database;
}

/** An open sheet is rendered last, so its controls win. */
export function getControl(name, role = 'button') {
    return screen.getAllByRole(role, { name }).at(-1);
}

export async function press(name, role = 'button') {
    fireEvent.press(getControl(name, role));
    await advanceTime();
}

export async function typeText(label, text) {
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
    await advanceTime();
}

async function startSession() {
    await press('Start session');
    await advanceTime(3000);
}

export async function startPlannedSession(techniqueIds, feet = ['left', 'right']) {
    await planTechniques(await seedSkater({ feet }), techniqueIds);
    await launchApp();
    await startSession();
}

function waitForPlayback(rows) {
    return advanceTime(rows.at(-1).arrivalMs - rows[0].arrivalMs + EMISSION_DELAY_MS);
}

/** Replays a file of dev/recordings through the stand-in, as the control panel does. */
export async function replayFile(name) {
    const rows = parseRecording(readFileSync(`dev/recordings/${name}.csv`, 'utf8'));
    void replayRecording(rows, getLink(), runningServices.sensors.actions.swapFeet);
    await waitForPlayback(rows);
}

export async function skateTechnique(techniqueId, options) {
    const rows = createTechniqueRows(techniqueId, options);
    void getLink().play(rows);
    await waitForPlayback(rows);
}

/** The number of React commits, anywhere in the app, while `task` runs. */
export async function countCommits(task) {
    const initialCount = commitCount;
    await task();
    return commitCount - initialCount;
}

export async function openLatestAttempt() {
    fireEvent.press(screen.getByTestId('latest-attempt'));
    await advanceTime();
}

export { act, fireEvent, screen };
