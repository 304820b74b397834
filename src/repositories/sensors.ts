import { eq, or } from 'drizzle-orm';

import { getOtherFoot } from '@/catalog/terms';
import type { Database } from '@/db/database';
import { sensors } from '@/db/schema';
import { parseSensorName } from '@/helpers/input-rules';

export type SavedSensor = typeof sensors.$inferSelect;

type SensorAssignment = Pick<typeof sensors.$inferInsert, 'id' | 'name' | 'foot' | 'firmware'>;

type SensorChanges = Partial<Omit<SavedSensor, 'id' | 'foot'>>;

export function listSensors(database: Database): Promise<SavedSensor[]> {
    return database.read((executor) => executor.select().from(sensors).orderBy(sensors.foot));
}

/**
 * Replaces the sensor on `assignment.foot`. A known sensor keeps the name that the skater gave it,
 * and its calibration unless it moves to the other boot.
 */
export function assignSensor(database: Database, assignment: SensorAssignment): Promise<void> {
    const { id, foot } = assignment;
    return database.write(async (executor) => {
        const replacedSensors = await executor
            .delete(sensors)
            .where(or(eq(sensors.id, id), eq(sensors.foot, foot)))
            .returning();
        const knownSensor = replacedSensors.find((sensor) => sensor.id === id);
        await executor.insert(sensors).values({
            ...knownSensor,
            ...assignment,
            name: knownSensor?.name ?? assignment.name,
            calibration: knownSensor?.foot === foot ? knownSensor.calibration : null,
        });
    });
}

export function updateSensor(database: Database, id: string, changes: SensorChanges) {
    return database.write(async (executor) => {
        const name = changes.name === undefined ? undefined : parseSensorName(changes.name);
        await executor
            .update(sensors)
            .set({ ...changes, name })
            .where(eq(sensors.id, id));
    });
}

/** Moves each sensor to the other foot, which invalidates its calibration. */
export function swapSensorFeet(database: Database): Promise<void> {
    return database.write(async (executor) => {
        // An update would violate the unique foot after its first row.
        const removedSensors = await executor.delete(sensors).returning();
        for (const sensor of removedSensors) {
            const foot = getOtherFoot(sensor.foot);
            await executor.insert(sensors).values({ ...sensor, foot, calibration: null });
        }
    });
}

export function forgetSensor(database: Database, id: string): Promise<void> {
    return database.write(async (executor) => {
        await executor.delete(sensors).where(eq(sensors.id, id));
    });
}
