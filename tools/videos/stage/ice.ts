import { randomLcg, randomUniform } from 'd3-random';
import {
    CanvasTexture,
    Color,
    Group,
    Mesh,
    PlaneGeometry,
    RepeatWrapping,
    type ShaderMaterial,
    ShadowMaterial,
    type Vector3,
} from 'three';
import { Reflector } from 'three/addons/objects/Reflector.js';

import { VIDEO_HEIGHT_PX, VIDEO_WIDTH_PX } from '../video-format';

export const UNLIT_ICE_COLOR = '#0b1a2e';
const ICE_SIZE_M = 80;
const SHADOW_AREA_SIZE_M = 3.8;
const SCRATCH_TILE_SIZE_M = 9;
const SCRATCH_TEXTURE_SIZE_PX = 1024;
const SCRATCH_COUNT = 90;
/** Rendering the reflection this much smaller blurs it, as skated ice does. */
const REFLECTION_DOWNSCALE = 3;

const ICE_SHADER = {
    uniforms: {
        // Reflector sets the first three. `color` is the ice in the middle of the spotlight.
        color: { value: null },
        tDiffuse: { value: null },
        textureMatrix: { value: null },
        unlitColor: { value: new Color(UNLIT_ICE_COLOR) },
        scratches: { value: null },
    },
    vertexShader: `
        uniform mat4 textureMatrix;
        varying vec4 reflectionUv;
        varying vec2 spotOffset;
        varying vec2 scratchUv;
        void main() {
            reflectionUv = textureMatrix * vec4(position, 1.0);
            spotOffset = position.xy;
            scratchUv = (modelMatrix * vec4(position, 1.0)).xy / ${SCRATCH_TILE_SIZE_M.toFixed(1)};
            gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
        }`,
    fragmentShader: `
        uniform vec3 color;
        uniform vec3 unlitColor;
        uniform sampler2D tDiffuse;
        uniform sampler2D scratches;
        varying vec4 reflectionUv;
        varying vec2 spotOffset;
        varying vec2 scratchUv;
        void main() {
            float falloff = 1.0 / (1.0 + dot(spotOffset, spotOffset) / 9.0);
            float scratch = texture2D(scratches, scratchUv).r;
            vec3 ice = mix(unlitColor, color * (1.0 + 0.5 * scratch), falloff * falloff);
            vec4 reflection = texture2DProj(tDiffuse, reflectionUv);
            gl_FragColor = vec4(ice * (1.0 - 0.2 * reflection.a) + 0.1 * reflection.rgb, 1.0);
            #include <colorspace_fragment>
        }`,
};

/** Faint old tracings. They show the skater's speed, since the camera moves with the skater. */
function createScratchTexture(): CanvasTexture<OffscreenCanvas> {
    const size = SCRATCH_TEXTURE_SIZE_PX;
    const canvas = new OffscreenCanvas(size, size);
    const context = canvas.getContext('2d')!;
    const random = randomUniform.source(randomLcg(0.5))();
    context.fillRect(0, 0, size, size);
    for (let index = 0; index < SCRATCH_COUNT; index++) {
        const radius = size * (0.1 + 0.4 * random());
        const startRad = 2 * Math.PI * random();
        const [x, y, endRad] = [size * random(), size * random(), startRad + 0.4 + random()];
        context.strokeStyle = `rgba(255, 255, 255, ${0.1 + 0.35 * random()})`;
        context.lineWidth = 0.8 + random();
        // Copies in the eight neighboring tiles make the texture repeat without a seam.
        for (const tileX of [-size, 0, size]) {
            for (const tileY of [-size, 0, size]) {
                context.beginPath();
                context.arc(x + tileX, y + tileY, radius, startRad, endRad);
                context.stroke();
            }
        }
    }
    const texture = new CanvasTexture(canvas);
    texture.wrapS = texture.wrapT = RepeatWrapping;
    return texture;
}

/** Reflective ice under a spotlight, with the surface that receives the skater's shadow. */
export function createIce() {
    const surface = new Reflector(new PlaneGeometry(ICE_SIZE_M, ICE_SIZE_M), {
        shader: ICE_SHADER,
        color: '#4f86b0',
        textureWidth: VIDEO_WIDTH_PX / REFLECTION_DOWNSCALE,
        textureHeight: VIDEO_HEIGHT_PX / REFLECTION_DOWNSCALE,
        multisample: 0,
    });
    (surface.material as ShaderMaterial).uniforms.scratches.value = createScratchTexture();

    const shadow = new Mesh(
        new PlaneGeometry(SHADOW_AREA_SIZE_M, SHADOW_AREA_SIZE_M),
        new ShadowMaterial({ color: '#06142a', opacity: 0.42, depthWrite: false }),
    );
    shadow.receiveShadow = true;
    shadow.position.z = 0.001;
    shadow.renderOrder = -1;

    const group = new Group().add(surface, shadow);
    return {
        group,
        moveSpotlight(target: Vector3) {
            group.position.set(target.x, target.y, 0);
        },
    };
}
