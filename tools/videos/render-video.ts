import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { type Browser, chromium } from '@playwright/test';
import { build } from 'esbuild';

import type { TechniqueId } from '@/catalog/terms';
import type { VideoPhase } from '@/catalog/video-phases';

import { findChromium } from '../chromium';
import { FRAMES_PER_SECOND, getPosterPath, getVideoPath } from './video-format';

/** The x264 quality and bitrate cap at which the 22 videos fit their 12 MB budget. */
const CONSTANT_RATE_FACTOR = 25;
const MAX_BITRATE_KBPS = 620;
/** The end dissolves into the first frame over this time, so that the loop has no cut. */
const LOOP_DISSOLVE_S = 0.25;
/** On ffmpeg's JPEG scale, from 2 (best) to 31. */
const POSTER_QUALITY = 5;

async function runFfmpeg(options: string[][], outputPath: string): Promise<void> {
    await promisify(execFile)('ffmpeg', ['-v', 'error', '-y', ...options.flat(), outputPath]);
}

function encodeVideo(framePattern: string, frameCount: number, outputPath: string) {
    const durationS = frameCount / FRAMES_PER_SECOND;
    const filters = [
        'split[clip][copy]',
        `[copy]trim=end_frame=1,tpad=stop_mode=clone:stop_duration=${LOOP_DISSOLVE_S}[first]`,
        `[clip][first]xfade=duration=${LOOP_DISSOLVE_S}:offset=${durationS - LOOP_DISSOLVE_S},` +
            'scale=out_color_matrix=bt709:out_range=tv,format=yuv420p',
    ];
    return runFfmpeg(
        [
            ['-framerate', `${FRAMES_PER_SECOND}`, '-i', framePattern],
            ['-filter_complex', filters.join(';'), '-frames:v', `${frameCount}`],
            ['-c:v', 'libx264', '-preset', 'slow', '-crf', `${CONSTANT_RATE_FACTOR}`],
            ['-maxrate', `${MAX_BITRATE_KBPS}k`, '-bufsize', `${1.5 * MAX_BITRATE_KBPS}k`],
            // Level 3.1 plays on every phone; this quantizer mode limits banding in the dark ice.
            ['-level', '3.1', '-aq-mode', '3'],
            ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
            ['-movflags', '+faststart'],
        ],
        outputPath,
    );
}

/** Software WebGL needs no GPU, and gives the same picture on every machine. */
export function launchBrowser(): Promise<Browser> {
    return chromium.launch({
        executablePath: findChromium(),
        args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    });
}

export async function bundlePageScript(): Promise<string> {
    const entryPoint = path.join(__dirname, 'stage', 'page.ts');
    const { outputFiles } = await build({ entryPoints: [entryPoint], bundle: true, write: false });
    return outputFiles[0].text;
}

/** Writes the video and the poster of `techniqueId`, and returns the video's captions. */
export async function renderVideo(
    browser: Browser,
    pageScript: string,
    techniqueId: TechniqueId,
): Promise<VideoPhase[]> {
    const frameDirectory = await mkdtemp(path.join(tmpdir(), 'edgewise-frames-'));
    const getFramePath = (index: number | '%d') => path.join(frameDirectory, `${index}.jpg`);
    const page = await browser.newPage();
    try {
        await page.addScriptTag({ content: pageScript });
        const stage = await page.evaluateHandle((id) => window.createStage(id), techniqueId);
        const { frameCount, phases, posterFrameIndex } = await stage.evaluate(
            ({ summary }) => summary,
        );
        for (let index = 0; index < frameCount; index++) {
            const jpeg = await stage.evaluate(({ renderFrame }, at) => renderFrame(at), index);
            await writeFile(getFramePath(index), jpeg, 'base64');
        }
        await encodeVideo(getFramePath('%d'), frameCount, getVideoPath(techniqueId));
        await runFfmpeg(
            [['-i', getFramePath(posterFrameIndex), '-q:v', `${POSTER_QUALITY}`]],
            getPosterPath(techniqueId),
        );
        return phases;
    } finally {
        await page.close();
        await rm(frameDirectory, { recursive: true });
    }
}
