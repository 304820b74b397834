import type { Calibration } from '@/motion/types';

import { createTestDatabase, type TestDatabase } from '../../test/support/database';
import { assignSensor, forgetSensor, listSensors, swapSensorFeet, updateSensor } from './sensors';

const calibration: Calibration = { upAxis: [0, 0, 1], toeAxis: [1, 0, 0], gyroBiasDps: [0, 0, 0] };

let database: TestDatabase;

beforeEach(async () => {
    database = await createTestDatabase();
    await assignSensor(database, { id: 'A', name: 'Skate sensor', foot: 'left' });
    await updateSensor(database, 'A', { name: 'Blue strap', calibration });
});

test('a new sensor replaces the one on its foot', async () => {
    await assignSensor(database, { id: 'B', name: 'WT901BLE67', foot: 'left' });

    expect(await listSensors(database)).toMatchObject([{ id: 'B', calibration: null }]);
});

test('pairing a sensor again keeps its name and calibration', async () => {
    await assignSensor(database, { id: 'A', name: 'Skate sensor', foot: 'left' });

    expect(await listSensors(database)).toMatchObject([{ name: 'Blue strap', calibration }]);
});

test('assigning a sensor to the other foot clears its calibration', async () => {
    await assignSensor(database, { id: 'A', name: 'Skate sensor', foot: 'right' });

    expect(await listSensors(database)).toMatchObject([{ foot: 'right', calibration: null }]);
});

test('swapping moves both sensors and clears their calibrations', async () => {
    await assignSensor(database, { id: 'B', name: 'WT901BLE67', foot: 'right' });

    await swapSensorFeet(database);

    expect(await listSensors(database)).toMatchObject([
        { id: 'B', foot: 'left', calibration: null },
        { id: 'A', foot: 'right', calibration: null },
    ]);
});

test('a blank name is refused', async () => {
    await expect(updateSensor(database, 'A', { name: ' ' })).rejects.toThrow(
        'name must have 1 to 30 characters, received " "',
    );
});

test('a forgotten sensor is no longer listed', async () => {
    await forgetSensor(database, 'A');

    expect(await listSensors(database)).toEqual([]);
});
