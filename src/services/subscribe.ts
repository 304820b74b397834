import type { Emitter, EventType, Handler } from 'mitt';

import type { Unsubscribe } from './sensors/sensor-link';

/** `emitter.on` with the matching `off` as its result. */
export function subscribe<Events extends Record<EventType, unknown>, Name extends keyof Events>(
    emitter: Emitter<Events>,
    name: Name,
    handler: Handler<Events[Name]>,
): Unsubscribe {
    emitter.on(name, handler);
    return () => emitter.off(name, handler);
}
