import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatRecording } from '../csv/recording';
import type { SimulatedRecording } from '../simulator/recording';
import { TYPICAL_SENSORS } from '../simulator/sensors/conditions';
import { simulateActivity, simulateElement } from '../simulator/simulate-element';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dev/recordings');

const SAMPLE_OPTIONS = {
    seed: 1,
    level: 'intermediate',
    direction: 'counterclockwise',
    // Clocks that start at 0 keep the files short and easy to read.
    sensors: { ...TYPICAL_SENSORS, maxClockOffsetMs: 0 },
} as const;

const RECORDINGS: Record<string, SimulatedRecording> = {
    'waltz-jump': simulateElement({ ...SAMPLE_OPTIONS, techniqueId: 'waltz_jump' }),
    'unknown-movement': simulateActivity({ ...SAMPLE_OPTIONS, activityId: 'twizzle' }),
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, { rows }] of Object.entries(RECORDINGS)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.csv`), formatRecording(rows));
    console.log(`${name}.csv: ${rows.length} rows`);
}
