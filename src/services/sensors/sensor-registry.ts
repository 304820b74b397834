import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';

import type { Foot } from '@/catalog/terms';
import type { Database } from '@/db/database';
import type { Calibration } from '@/motion/types';
import {
    assignSensor,
    forgetSensor,
    listSensors,
    type SavedSensor,
    swapSensorFeet,
    updateSensor,
} from '@/repositories/sensors';
import type { PairedSensor, PairedSensors, SensorStore } from '@/stores/sensor-store';

import type { Clock } from '../platform-services';
import { runOptional } from '../platform/promises';
import { ConnectionSupervisor } from './connection-supervisor';
import type { SensorLink } from './sensor-link';

/** Cold cuts a battery's capacity, so the warning comes while a practice's worth is left. */
const LOW_BATTERY_PCT = 20;
/** A smaller rise is measurement noise, which would cause a render and a write at each check. */
const MIN_BATTERY_RISE_PCT = 5;

interface RegistryOptions {
    database: Database;
    link: SensorLink;
    clock: Clock;
    store: SensorStore;
    /** A sensor was added, removed or moved to the other foot. */
    onAssignmentChange: () => void;
}

interface RegistryEntry {
    sensor: SavedSensor;
    supervisor: ConnectionSupervisor;
}

type NewSensor = Pick<SavedSensor, 'id' | 'name' | 'foot' | 'firmware'>;
type ReportedValues = Partial<Omit<SavedSensor, 'id' | 'name' | 'foot'>>;

function toPairedSensor({ sensor, supervisor }: RegistryEntry): PairedSensor {
    const { id, name, foot, firmware, batteryPct, calibration } = sensor;
    return {
        id,
        name,
        foot,
        firmware,
        batteryPct,
        isBatteryLow: batteryPct !== null && batteryPct <= LOW_BATTERY_PCT,
        connection: supervisor.status,
        isToeLiftChecked: Boolean(calibration?.toeAxis),
    };
}

/** The saved sensors, each with its connection supervisor, mirrored into the store. */
export class SensorRegistry {
    readonly entries = new Map<string, RegistryEntry>();
    /** Keeps each write together with the reload that follows it. */
    private readonly writeMutex = new Mutex();

    constructor(private readonly options: RegistryOptions) {}

    load(): Promise<void> {
        return this.writeAndReload(async () => {});
    }

    /** Saves a sensor that pairing has connected, in place of any other on that foot. */
    async addSensor(sensor: NewSensor): Promise<void> {
        await this.writeAndReload((database) => assignSensor(database, sensor));
        this.entries.get(sensor.id)?.supervisor.adoptConnection();
        this.refreshBatteries();
        this.options.onAssignmentChange();
    }

    async forgetSensor(sensorId: string): Promise<void> {
        await this.writeAndReload((database) => forgetSensor(database, sensorId));
        this.options.onAssignmentChange();
    }

    async swapFeet(): Promise<void> {
        await this.writeAndReload(swapSensorFeet);
        this.options.onAssignmentChange();
    }

    renameSensor(sensorId: string, name: string): Promise<void> {
        return this.writeAndReload((database) => updateSensor(database, sensorId, { name }));
    }

    getCalibrations(): Partial<Record<Foot, Calibration>> {
        const calibrations: Partial<Record<Foot, Calibration>> = {};
        for (const { sensor } of this.entries.values()) {
            if (sensor.calibration) calibrations[sensor.foot] = sensor.calibration;
        }
        return calibrations;
    }

    saveCalibration(foot: Foot, calibration: Calibration): void {
        for (const { sensor } of this.entries.values()) {
            if (sensor.foot === foot) this.recordValues(sensor.id, { calibration });
        }
    }

    refreshBatteries(): void {
        for (const { sensor } of this.entries.values()) {
            const batteryPct = this.options.link.battery(sensor.id);
            if (batteryPct === null) continue;
            const risePct = batteryPct - (sensor.batteryPct ?? Infinity);
            if (risePct < 0 || risePct >= MIN_BATTERY_RISE_PCT) {
                this.recordValues(sensor.id, { batteryPct });
            }
        }
    }

    /** Disconnects every sensor and waits for the pending writes. The rows stay saved. */
    async unload(): Promise<void> {
        await this.writeMutex.runExclusive(() => this.replaceSensors([]));
    }

    private writeAndReload(write: (database: Database) => Promise<unknown>): Promise<void> {
        return this.writeMutex.runExclusive(async () => {
            await write(this.options.database);
            await this.replaceSensors(await listSensors(this.options.database));
        });
    }

    /**
     * For values that the sensor or the pipeline reports again at the next connection: they take
     * effect at once, and a failed write costs only their cached copy.
     */
    private recordValues(sensorId: string, values: ReportedValues): void {
        const entry = this.entries.get(sensorId);
        if (!entry) return;
        entry.sensor = { ...entry.sensor, ...values };
        this.publishSensors();
        void runOptional(() =>
            this.writeAndReload((database) => updateSensor(database, sensorId, values)),
        );
    }

    private async replaceSensors(sensors: SavedSensor[]): Promise<void> {
        const previousEntries = new Map(this.entries);
        this.entries.clear();
        for (const sensor of sensors) {
            const supervisor =
                previousEntries.get(sensor.id)?.supervisor ?? this.createSupervisor(sensor.id);
            this.entries.set(sensor.id, { sensor, supervisor });
            previousEntries.delete(sensor.id);
        }
        this.publishSensors();
        await Promise.all(
            [...previousEntries.values()].map(({ supervisor }) => supervisor.disconnect()),
        );
    }

    private createSupervisor(sensorId: string): ConnectionSupervisor {
        const { link, clock } = this.options;
        return new ConnectionSupervisor({
            sensorId,
            link,
            clock,
            onStatusChange: (status) => {
                this.publishSensors();
                if (status === 'connected' || status === 'reconnecting') {
                    this.recordValues(sensorId, { lastSeenAtMs: clock.getTimeMs() });
                }
            },
            onConnect: ({ firmware }) => {
                if (firmware !== null) this.recordValues(sensorId, { firmware });
            },
        });
    }

    /** Keeps the identity of whatever is unchanged, so that only real changes cause a render. */
    private publishSensors(): void {
        const previous = this.options.store.getState().pairedSensors;
        const pairedSensors: PairedSensors = { left: null, right: null };
        for (const entry of this.entries.values()) {
            const sensor = toPairedSensor(entry);
            const previousSensor = previous[sensor.foot];
            pairedSensors[sensor.foot] = shallow(sensor, previousSensor) ? previousSensor : sensor;
        }
        if (!shallow(pairedSensors, previous)) this.options.store.setState({ pairedSensors });
    }
}
