import { Group } from 'three';

import { FEET } from '@/catalog/terms';

import type { BodyPose } from '../body/skeleton';
import { createHead } from './head';
import { createHand, createLeg } from './limbs';
import { createSkate } from './skate';
import { type Airflow, createSkirt } from './skirt';
import { createTorso } from './torso';

export function createFigure() {
    const parts = [
        createTorso(),
        createSkirt(),
        ...createHead(),
        ...FEET.flatMap((side) => [createLeg(side), createHand(side), ...createSkate(side)]),
    ];
    const group = new Group();
    for (const { mesh } of parts) {
        mesh.castShadow = true;
        // The bounds of a deforming mesh are those of its first pose.
        mesh.frustumCulled = false;
        group.add(mesh);
    }
    return {
        group,
        setPose(pose: BodyPose, airflow: Airflow) {
            parts.forEach((part) => part.setPose(pose, airflow));
        },
    };
}
