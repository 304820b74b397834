import type { TechniqueId } from '@/catalog/terms';

export const VIDEO_WIDTH_PX = 960;
export const VIDEO_HEIGHT_PX = 720;
export const FRAMES_PER_SECOND = 30;

export function getVideoPath(techniqueId: TechniqueId): string {
    return `assets/videos/${techniqueId}.mp4`;
}

export function getPosterPath(techniqueId: TechniqueId): string {
    return `assets/posters/${techniqueId}.jpg`;
}
