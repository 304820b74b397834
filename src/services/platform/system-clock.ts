import type { Clock } from '../platform-services';

export const systemClock: Clock = { getTimeMs: () => Date.now() };
