import { z } from 'zod/v3';

import profilesJson from './profiles.json';

export const SENSOR_SETS = ['both', 'left', 'right'] as const;
export type SensorSet = (typeof SENSOR_SETS)[number];

/** One style of a technique: each feature's mean and standard deviation. */
const styleSchema = z.record(z.string(), z.tuple([z.number(), z.number().positive()]));
const stylesSchema = z.array(styleSchema);
const profileSchema = z.object({ both: stylesSchema, left: stylesSchema, right: stylesSchema });

export type ProfileStyle = z.infer<typeof styleSchema>;
export type Profile = z.infer<typeof profileSchema>;

/** By each technique's `modelKey`. `npm run profiles` writes the file. */
export const PROFILES: Partial<Record<string, Profile>> = z
    .record(z.string(), profileSchema)
    .parse(profilesJson);
