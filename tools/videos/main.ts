import { readFile, stat, writeFile } from 'node:fs/promises';

import { Argument, program } from 'commander';

import { TECHNIQUE_IDS, type TechniqueId } from '@/catalog/terms';
import type { VideoPhase } from '@/catalog/video-phases';

import { bundlePageScript, launchBrowser, renderVideo } from './render-video';
import { getVideoPath } from './video-format';

const PHASES_PATH = 'src/catalog/video-phases.json';

async function savePhases(techniqueId: TechniqueId, phases: VideoPhase[]): Promise<void> {
    const savedPhases: unknown = JSON.parse(await readFile(PHASES_PATH, 'utf8'));
    const updatedPhases = Object.assign({}, savedPhases, { [techniqueId]: phases });
    await writeFile(PHASES_PATH, `${JSON.stringify(updatedPhases, null, 4)}\n`);
}

async function renderVideos(techniqueIds: TechniqueId[]): Promise<void> {
    const pageScript = await bundlePageScript();
    const browser = await launchBrowser();
    try {
        for (const techniqueId of techniqueIds) {
            await savePhases(techniqueId, await renderVideo(browser, pageScript, techniqueId));
            const { size } = await stat(getVideoPath(techniqueId));
            console.log(`${getVideoPath(techniqueId)} ${Math.round(size / 1000)} kB`);
        }
    } finally {
        await browser.close();
    }
}

program
    .name('npm run videos --')
    .description('Renders demonstration videos, posters and captions. Needs Chromium and ffmpeg.')
    .addArgument(
        new Argument('[techniques...]').choices(TECHNIQUE_IDS).default(TECHNIQUE_IDS, 'all'),
    )
    .action(renderVideos)
    .parseAsync()
    .catch((error: Error) => program.error(error.message));
