import { randomLcg, randomNormal, randomUniform } from 'd3-random';
import { BufferGeometry, CanvasTexture, Points, PointsMaterial, Vector3 } from 'three';

import { FEET } from '@/catalog/terms';
import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '@/motion/units';

import { BODY_DIMENSIONS, type BootPose, type SkaterPose } from '../../simulator/model/pose';
import { getIcePoint } from './tracings';

/** For each pose, in proportion to the square root of the blade's sideways speed in m/s. */
const FLAKES_PER_POSE = 5;
const FLAKE_SIZE_M = 0.06;
/** Air slows a flake with this time constant. */
const DRAG_TIME_S = 0.3;
/** Snow is light, so that drag also softens its fall. */
const FALL_ACCELERATION_MPS2 = 0.4 * GRAVITY_MPS2;
const MAX_LIFETIME_S = 1.1;
const SPRITE_SIZE_PX = 32;

interface Flake {
    birthS: number;
    lifetimeS: number;
    origin: Vector3;
    velocity: Vector3;
}

function emitFlakes(boot: BootPose, birthS: number, source: () => number): Flake[] {
    const uniform = randomUniform.source(source);
    const scatter = randomNormal.source(source)(0, 0.3);
    const skidMps = Math.abs(boot.skidMps);
    const headingRad = boot.headingDeg * RADIANS_PER_DEGREE;
    const across = new Vector3(-Math.sin(headingRad), Math.cos(headingRad), 0);
    return Array.from({ length: Math.round(FLAKES_PER_POSE * Math.sqrt(skidMps)) }, () => ({
        birthS,
        lifetimeS: uniform(0.3, MAX_LIFETIME_S)(),
        origin: getIcePoint(boot, uniform(-1, 1)() * BODY_DIMENSIONS.bladeHalfLengthM),
        velocity: new Vector3(scatter(), scatter(), uniform(0.3, 1.5)() * Math.sqrt(skidMps))
            .addScaledVector(across, uniform(1.1, 2.2)() * boot.skidMps)
            .add(new Vector3(across.y, -across.x, 0).multiplyScalar(boot.glideMps)),
    }));
}

function getFlakePosition({ birthS, origin, velocity }: Flake, timeS: number): Vector3 {
    const ageS = timeS - birthS;
    const driftS = DRAG_TIME_S * (1 - Math.exp(-ageS / DRAG_TIME_S));
    const position = origin.clone().addScaledVector(velocity, driftS);
    const fallM = FALL_ACCELERATION_MPS2 * DRAG_TIME_S * (ageS - driftS);
    return position.setZ(Math.max(position.z - fallM, origin.z));
}

function createFlakeSprite(): CanvasTexture<OffscreenCanvas> {
    const canvas = new OffscreenCanvas(SPRITE_SIZE_PX, SPRITE_SIZE_PX);
    const context = canvas.getContext('2d')!;
    const radius = SPRITE_SIZE_PX / 2;
    const gradient = context.createRadialGradient(radius, radius, 0, radius, radius, radius);
    gradient.addColorStop(0, '#ffffffff');
    gradient.addColorStop(1, '#ffffff00');
    context.fillStyle = gradient;
    context.fillRect(0, 0, SPRITE_SIZE_PX, SPRITE_SIZE_PX);
    return new CanvasTexture(canvas);
}

/** The spray that skidding blades throw. */
export function createSnow(poses: SkaterPose[]) {
    const source = randomLcg(0.5);
    const flakes = poses.flatMap((pose) =>
        FEET.filter((foot) => pose[foot].contact === 'skid').flatMap((foot) =>
            emitFlakes(pose[foot], pose.timeS, source),
        ),
    );
    const geometry = new BufferGeometry().setFromPoints(flakes.map(({ origin }) => origin));
    const material = new PointsMaterial({
        size: FLAKE_SIZE_M,
        map: createFlakeSprite(),
        transparent: true,
        depthWrite: false,
    });
    const object = new Points(geometry, material);
    object.renderOrder = 1;
    object.frustumCulled = false;
    return {
        object,
        setTime(timeS: number) {
            const positions = flakes
                .filter(({ birthS, lifetimeS }) => birthS <= timeS && timeS < birthS + lifetimeS)
                .map((flake) => getFlakePosition(flake, timeS));
            geometry.setFromPoints(positions).setDrawRange(0, positions.length);
        },
    };
}
