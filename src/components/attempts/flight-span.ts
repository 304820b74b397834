import { getTechnique } from '@/catalog/techniques';
import type { Attempt } from '@/hooks/data-types';

/** When a jump was in the air, from the attempt's start. Undefined for any other attempt. */
export function getFlightSpan({ techniqueId, measurements }: Attempt) {
    const { takeoffOffsetMs, flightTimeMs } = measurements.jump;
    const isJump = techniqueId !== null && getTechnique(techniqueId).family === 'jump';

    if (!isJump || takeoffOffsetMs === undefined || flightTimeMs === undefined) {
        return undefined;
    }
    return { startMs: takeoffOffsetMs, endMs: takeoffOffsetMs + flightTimeMs };
}
