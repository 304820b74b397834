import type { ForegroundService } from '../platform-services';

/**
 * iOS needs no service: its `bluetooth-central` background mode wakes the app for each
 * notification. Android uses foreground-service.android.ts, whose library is not linked on iOS.
 */
export function createForegroundService(): ForegroundService {
    return { start: () => Promise.resolve(), stop: () => Promise.resolve() };
}
