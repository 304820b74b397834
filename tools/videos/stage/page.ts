import { Fog, Scene, WebGLRenderer } from 'three';

import { getTechnique } from '@/catalog/techniques';
import type { TechniqueId } from '@/catalog/terms';

import { createCamera } from '../clip/camera-path';
import { createClip } from '../clip/create-clip';
import { createFigure } from '../figure/figure';
import { VIDEO_HEIGHT_PX, VIDEO_WIDTH_PX } from '../video-format';
import { createIce, UNLIT_ICE_COLOR } from './ice';
import { createLights } from './lights';
import { createSnow } from './snow';
import { createTracings } from './tracings';

// The entry point of the bundle that runs in Chromium. render-video.ts calls `window.createStage`.

/** Tracings fade into the dark between these distances from the camera. */
const FOG_RANGE_M = [7, 15];
/** Frames travel to ffmpeg as JPEG, which is far quicker to encode than PNG. */
const JPEG_QUALITY = 0.98;

function createStage(techniqueId: TechniqueId) {
    const { poses, frames, phases, posterFrameIndex } = createClip(techniqueId);
    const renderer = new WebGLRenderer({ antialias: true });
    renderer.setSize(VIDEO_WIDTH_PX, VIDEO_HEIGHT_PX);
    renderer.shadowMap.enabled = true;
    // The ice shader finds the skater's reflection by its alpha.
    renderer.setClearAlpha(0);

    const [figure, ice, lights] = [createFigure(), createIce(), createLights()];
    const { family } = getTechnique(techniqueId);
    const effects = [
        createTracings(poses, family),
        ...(family === 'stop' ? [createSnow(poses)] : []),
    ];
    const scene = new Scene().add(figure.group, ice.group, lights.group);
    scene.add(...effects.map(({ object }) => object));
    scene.fog = new Fog(UNLIT_ICE_COLOR, ...FOG_RANGE_M);

    return {
        summary: { frameCount: frames.length, phases, posterFrameIndex },
        /** Returns the frame as a base64 JPEG. */
        renderFrame(frameIndex: number): string {
            const { pose, body, velocity, spinRps, camera } = frames[frameIndex];
            const { timeS } = pose;
            figure.setPose(body, { wind: velocity.clone().negate(), spinRps, timeS });
            effects.forEach((effect) => effect.setTime(timeS));
            ice.moveSpotlight(camera.target);
            lights.aim(camera.target, camera.position);
            renderer.render(scene, createCamera(camera));
            return renderer.domElement.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1];
        },
    };
}

declare global {
    interface Window {
        createStage: typeof createStage;
    }
}

window.createStage = createStage;
