import type { ConnectionStatus } from '@/stores/sensor-store';

import type { Clock } from '../platform-services';
import type { SensorInfo, SensorLink } from './sensor-link';

/** Shorter silences are normal: notifications arrive in bursts. */
const SILENCE_WARNING_MS = 2_000;
/** A link can stay connected without delivering frames; after this long it is reopened. */
const SILENCE_RECONNECT_MS = 5_000;
/** Minimum time between the starts of two connection attempts. */
const RETRY_INTERVAL_MS = 3_000;
/** Retries end this long after the last frame, or after the call to `startRetries`. */
export const RETRY_WINDOW_MS = 60_000;

interface SupervisorOptions {
    sensorId: string;
    link: Pick<SensorLink, 'connect' | 'disconnect'>;
    clock: Clock;
    onStatusChange: (status: ConnectionStatus) => void;
    onConnect: (info: SensorInfo) => void;
}

/**
 * The silence watchdog and the retry loop of one sensor. It owns no timer: timers stop in the
 * background, so the caller invokes `checkDeadlines` on every event and each check reads the clock.
 */
export class ConnectionSupervisor {
    status: ConnectionStatus = 'disconnected';
    private isLinkOpen = false;
    private windowStartMs = 0;
    private lastAttemptMs = -Infinity;
    /** Identifies the attempt in progress, so that the result of a cancelled one is ignored. */
    private pendingAttempt: symbol | null = null;

    constructor(private readonly options: SupervisorOptions) {}

    /** Takes over a connection that pairing has opened. */
    adoptConnection(): void {
        this.isLinkOpen = true;
        this.recordFrames(this.options.clock.getTimeMs());
    }

    recordFrames(arrivalMs: number): void {
        this.windowStartMs = arrivalMs;
        this.setStatus('connected');
    }

    /** Retries at once, since iOS may suspend the process before a timer fires. */
    handleDisconnect(): void {
        this.isLinkOpen = false;
        this.checkDeadlines();
    }

    /** Opens a new retry window, unless one is open already. */
    startRetries(): void {
        if (this.status !== 'disconnected') return;
        this.windowStartMs = this.options.clock.getTimeMs();
        this.lastAttemptMs = -Infinity;
        this.setStatus('connecting');
        this.checkDeadlines();
    }

    checkDeadlines(): void {
        if (this.status === 'disconnected') return;
        const nowMs = this.options.clock.getTimeMs();
        // The phone's clock can be set back, which must not postpone a deadline.
        this.windowStartMs = Math.min(this.windowStartMs, nowMs);
        this.lastAttemptMs = Math.min(this.lastAttemptMs, nowMs);

        const silenceMs = nowMs - this.windowStartMs;
        if (silenceMs >= RETRY_WINDOW_MS) {
            void this.disconnect();
            return;
        }
        if (this.status === 'connected' && silenceMs >= SILENCE_WARNING_MS) {
            this.setStatus('reconnecting');
        }
        const needsConnection = !this.isLinkOpen || silenceMs >= SILENCE_RECONNECT_MS;
        const isAttemptDue = nowMs - this.lastAttemptMs >= RETRY_INTERVAL_MS;
        if (needsConnection && isAttemptDue && this.pendingAttempt === null) {
            this.lastAttemptMs = nowMs;
            void this.attemptConnection(RETRY_WINDOW_MS - silenceMs);
        }
    }

    /** Ends the retries and closes the link. */
    disconnect(): Promise<void> {
        this.pendingAttempt = null;
        this.isLinkOpen = false;
        const disconnection = this.options.link.disconnect(this.options.sensorId);
        this.setStatus('disconnected');
        return disconnection;
    }

    private async attemptConnection(timeoutMs: number): Promise<void> {
        const { link, sensorId, onConnect } = this.options;
        const attempt = Symbol('connection attempt');
        this.pendingAttempt = attempt;
        if (this.isLinkOpen) {
            this.isLinkOpen = false;
            await link.disconnect(sensorId);
            if (this.pendingAttempt !== attempt) return;
        }
        // A rejection needs no handling: the next `checkDeadlines` retries.
        const info = await link.connect(sensorId, timeoutMs).catch(() => null);
        if (this.pendingAttempt !== attempt) return;
        this.pendingAttempt = null;
        if (info === null) return;
        this.isLinkOpen = true;
        onConnect(info);
    }

    private setStatus(status: ConnectionStatus): void {
        if (status === this.status) return;
        this.status = status;
        this.options.onStatusChange(status);
    }
}
