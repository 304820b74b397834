import { useEffect } from 'react';
import { useStore } from 'zustand';

import { FEET } from '@/catalog/terms';
import { useServices } from '@/hooks/use-services';
import { listPairedSensors } from '@/stores/sensor-store';

import type { DevPlatform } from '../dev-platform';
import { REPLAY_SENSORS } from '../sensors/replay-sensors';
import { createToeLiftRows } from './movements';

/** Time to read the instruction. */
const TOE_LIFT_DELAY_MS = 8_000;

/** Lifts the toe of the boot whose sensor was paired last, so that its check succeeds. */
export function useAutomaticToeLift({ link, automaticSkaterStore }: DevPlatform): void {
    const { isEnabled } = useStore(automaticSkaterStore);
    const { sensors, session } = useServices();

    useEffect(() => {
        if (!isEnabled) return;
        let timer: ReturnType<typeof setTimeout> | undefined;
        const unsubscribe = sensors.store.subscribe((state, previous) => {
            const [ids, previousIds] = [state, previous].map(({ pairedSensors }) =>
                listPairedSensors(pairedSensors).map(({ id }) => id),
            );
            const newId = ids.find((id) => !previousIds.includes(id));
            const foot = FEET.find((candidate) => REPLAY_SENSORS[candidate].id === newId);
            if (!foot) return;
            clearTimeout(timer);
            timer = setTimeout(() => {
                const isSkating = session.store.getState().liveSession?.pauseReason === null;
                if (!isSkating) void link.play(createToeLiftRows(foot));
            }, TOE_LIFT_DELAY_MS);
        });
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    }, [isEnabled, link, sensors, session]);
}
