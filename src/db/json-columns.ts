import type { Family, Foot } from '@/catalog/terms';

// The formats of the JSON columns. Repositories assign them to and from the motion types, so a
// change there that stored rows would not satisfy fails the type check until it has a migration.

type Axis = [x: number, y: number, z: number];

export interface StoredCalibration {
    upAxis: Axis;
    toeAxis: Axis | null;
    gyroBiasDps: Axis;
}

export type StoredMeasurements = Record<Family, Record<string, number>>;

export interface StoredFeatures {
    version: number;
    values: Partial<StoredMeasurements>;
    singleFoot?: Foot;
}
