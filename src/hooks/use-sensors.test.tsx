import { act, renderHook } from '@testing-library/react-native';

import { createToeLiftRows } from '../../dev/skater/movements';
import { startPairedApp } from '../../test/support/app-harness';
import { flushQueries } from '../../test/support/data-hooks';
import { installFakeTimers } from '../../test/support/session-harness';
import { useSensorScan, useToeLiftCheck } from './use-sensors';

installFakeTimers();

test('the scan waits until Bluetooth access has been granted', async () => {
    const { wrapper, services } = await startPairedApp();
    const { result } = renderHook(() => useSensorScan(), { wrapper });
    expect(result.current.status).toBe('idle');

    await act(services.sensors.actions.requestAccess);

    expect(result.current.status).toBe('searching');
});

test('the scan stops while the app is in the background', async () => {
    const { wrapper, services, setAppState } = await startPairedApp();
    const { result } = renderHook(() => useSensorScan(), { wrapper });
    await act(services.sensors.actions.requestAccess);

    act(() => setAppState('background'));

    expect(result.current.status).toBe('idle');
});

test('swapping feet after a wrong foot starts the toe-lift check over', async () => {
    const { wrapper, services, link } = await startPairedApp();
    const { result } = renderHook(() => useToeLiftCheck('left'), { wrapper });
    async function liftRightToe() {
        await flushQueries(1_000);
        void link.play(createToeLiftRows('right'));
        await flushQueries(6_000);
    }
    await liftRightToe();
    expect(result.current).toBe('wrongFoot');

    await act(services.sensors.actions.swapFeet);
    expect(result.current).toBe('waiting');

    await liftRightToe();
    expect(result.current).toBe('confirmed');
});
