import { z } from 'zod/v3';

import catalogEntries from './techniques.json';
import { CATEGORIES, FAMILIES, TECHNIQUE_IDS, type TechniqueId } from './terms';

const textSchema = z.string().min(1);

const techniqueSchema = z.strictObject({
    id: z.enum(TECHNIQUE_IDS),
    name: textSchema,
    category: z.enum(CATEGORIES),
    family: z.enum(FAMILIES),
    difficulty: z.number().int().min(1).max(5),
    /** The video and the words "left" and "right" are mirrored for a clockwise skater. */
    sided: z.boolean(),
    videoAsset: z.string().endsWith('.mp4'),
    /** Key of the technique's classifier profile. */
    modelKey: z.enum(TECHNIQUE_IDS),
    summary: textSchema,
    /** Written for a counter-clockwise skater; "left" and "right" only ever name a side. */
    cues: z.array(textSchema).min(3).max(4),
    /** Other names that the library search accepts. */
    aliases: z.array(textSchema),
});

export type Technique = z.infer<typeof techniqueSchema>;

/** The bundled catalog, in library order. */
export const TECHNIQUES: readonly Technique[] = z.array(techniqueSchema).parse(catalogEntries);

const techniquesById = new Map(TECHNIQUES.map((technique) => [technique.id, technique]));

export function getTechnique(id: TechniqueId): Technique {
    const technique = techniquesById.get(id);
    if (!technique) {
        throw new Error(`id must be a catalog technique id, received "${id}"`);
    }
    return technique;
}
