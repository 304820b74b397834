import { ConnectionSupervisor } from './connection-supervisor';
import type { SensorInfo, SensorLink } from './sensor-link';

const STEP_MS = 250;

/** A connected sensor whose last frame arrived at time 0, and whose connection attempts fail. */
function createConnectedSupervisor() {
    let nowMs = 0;
    const attemptTimesMs: number[] = [];
    const connect = jest.fn(async (_id: string, _timeoutMs?: number): Promise<SensorInfo> => {
        attemptTimesMs.push(nowMs);
        throw new Error('Out of range');
    });
    const disconnect = jest.fn(async () => {});
    const onConnect = jest.fn();
    const link: Pick<SensorLink, 'connect' | 'disconnect'> = { connect, disconnect };
    const supervisor = new ConnectionSupervisor({
        sensorId: 'sensor',
        link,
        clock: { getTimeMs: () => nowMs },
        onStatusChange: () => {},
        onConnect,
    });
    supervisor.adoptConnection();

    const setClock = (timeMs: number) => (nowMs = timeMs);
    async function runUntil(timeMs: number) {
        while (nowMs < timeMs) {
            await new Promise(setImmediate);
            nowMs += STEP_MS;
            supervisor.checkDeadlines();
        }
        await new Promise(setImmediate);
    }
    return { supervisor, connect, disconnect, onConnect, attemptTimesMs, setClock, runUntil };
}

test.each([
    [1_750, 'connected'],
    [2_000, 'reconnecting'],
    [59_750, 'reconnecting'],
    [60_000, 'disconnected'],
])('after %i ms of silence the status is %s', async (silenceMs, expectedStatus) => {
    const { supervisor, runUntil } = createConnectedSupervisor();

    await runUntil(silenceMs);

    expect(supervisor.status).toBe(expectedStatus);
});

test('a disconnect event connects synchronously, with the rest of the window as the timeout', () => {
    const { supervisor, connect, setClock } = createConnectedSupervisor();
    setClock(500);

    supervisor.handleDisconnect();

    expect(connect.mock.calls).toEqual([['sensor', 59_500]]);
});

test('retries run every 3 s and end 60 s after the last frame', async () => {
    const { supervisor, attemptTimesMs, runUntil } = createConnectedSupervisor();

    supervisor.handleDisconnect();
    await runUntil(90_000);

    expect(attemptTimesMs).toEqual(Array.from({ length: 20 }, (_, index) => index * 3_000));
});

test('repeated disconnect events start one retry loop', async () => {
    const { supervisor, attemptTimesMs, runUntil } = createConnectedSupervisor();

    supervisor.handleDisconnect();
    supervisor.handleDisconnect();
    await runUntil(1_000);
    supervisor.handleDisconnect();
    await runUntil(7_000);

    expect(attemptTimesMs).toEqual([0, 3_000, 6_000]);
});

test('a disconnect event during the retries does not extend the window', async () => {
    const { supervisor, runUntil } = createConnectedSupervisor();
    await runUntil(50_000);

    supervisor.handleDisconnect();
    await runUntil(60_000);

    expect(supervisor.status).toBe('disconnected');
});

test('a link that is silent for 5 s is closed and then reopened', async () => {
    const { connect, disconnect, attemptTimesMs, runUntil } = createConnectedSupervisor();

    await runUntil(5_000);

    expect(attemptTimesMs).toEqual([5_000]);
    expect(disconnect.mock.invocationCallOrder[0]).toBeLessThan(
        connect.mock.invocationCallOrder[0],
    );
});

test('attempts do not overlap', async () => {
    const { supervisor, connect, runUntil } = createConnectedSupervisor();
    connect.mockReturnValue(new Promise(() => {}));

    supervisor.handleDisconnect();
    await runUntil(30_000);

    expect(connect).toHaveBeenCalledTimes(1);
});

test('the window ends by the clock when no check ran in between', () => {
    const { supervisor, setClock } = createConnectedSupervisor();
    setClock(61_000);

    supervisor.checkDeadlines();

    expect(supervisor.status).toBe('disconnected');
});

test('a clock that is set back does not hide a silence', async () => {
    const { supervisor, setClock, runUntil } = createConnectedSupervisor();
    setClock(-3_600_000);

    await runUntil(-3_597_000);

    expect(supervisor.status).toBe('reconnecting');
});

test('an attempt that succeeds after a disconnect is ignored', async () => {
    const { supervisor, connect, onConnect, runUntil } = createConnectedSupervisor();
    connect.mockResolvedValue({ firmware: null, suggestedFoot: null });

    supervisor.handleDisconnect();
    await supervisor.disconnect();
    await runUntil(1_000);

    expect(onConnect).not.toHaveBeenCalled();
});
