import { MeshPhongMaterial, type MeshPhongMaterialParameters } from 'three';

import type { Foot } from '@/catalog/terms';

/** The app's two series colors. They mark each skate's sensor and its tracing. */
export const FOOT_COLORS: Record<Foot, string> = { left: '#67e8f9', right: '#c4b5fd' };

export const DRESS_COLOR = '#d92662';
export const DRESS_TRIM_COLOR = '#ff9d8a';

/** Phong shading costs a software renderer much less than physically based shading. */
export function createMaterial(parameters: MeshPhongMaterialParameters): MeshPhongMaterial {
    return new MeshPhongMaterial({ specular: '#181818', shininess: 14, ...parameters });
}

export const MATERIALS = {
    skin: createMaterial({ color: '#e6ad8c', emissive: '#2a0f08' }),
    tights: createMaterial({ color: '#d9a07f', emissive: '#200b06', specular: '#2a2a2a' }),
    dress: createMaterial({ vertexColors: true, specular: '#3a2028' }),
    hair: createMaterial({ color: '#4a2a1c', specular: '#4a3528', shininess: 26 }),
    eyes: createMaterial({ color: '#3a2016' }),
    lips: createMaterial({ color: '#c2505c' }),
    trim: createMaterial({ color: DRESS_TRIM_COLOR }),
    leather: createMaterial({ color: '#f4f4f2', emissive: '#1c1c1e', shininess: 40 }),
    laces: createMaterial({ color: '#98a2b3' }),
    sole: createMaterial({ color: '#8a5a36' }),
    steel: createMaterial({ color: '#dbe4ee', emissive: '#59636e', specular: '#ffffff' }),
};
