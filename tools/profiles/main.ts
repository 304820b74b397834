import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Option, program } from 'commander';

import { SENSOR_SETS, type Profile } from '@/catalog/profiles';
import { TECHNIQUES, type Technique } from '@/catalog/techniques';
import { FAMILIES, type Family } from '@/catalog/terms';
import { ELEMENT_FAMILIES } from '@/motion/elements/element-families';

import { collectSamples } from './collect-samples';
import { fitStyles } from './fit-styles';

const PROFILES_PATH = path.join(__dirname, '../../src/catalog/profiles.json');
const RECORDINGS_PER_TECHNIQUE = 120;

function buildProfile(technique: Technique): Profile {
    const samples = collectSamples(technique, RECORDINGS_PER_TECHNIQUE);
    const counts = SENSOR_SETS.map((sensorSet) => `${sensorSet} ${samples[sensorSet].length}`);
    console.log(`${technique.id}: ${counts.join(', ')} of ${RECORDINGS_PER_TECHNIQUE} found`);
    const minSpreads = ELEMENT_FAMILIES[technique.family].featureSpreads;
    return {
        both: fitStyles(samples.both, minSpreads),
        left: fitStyles(samples.left, minSpreads),
        right: fitStyles(samples.right, minSpreads),
    };
}

/** One style a line, in catalog order, so that a diff shows which styles changed. */
function formatProfiles(profiles: Record<string, Profile>): string {
    const entries = TECHNIQUES.filter(({ modelKey }) => profiles[modelKey]).map(({ modelKey }) => {
        const sensorSets = SENSOR_SETS.map((sensorSet) => {
            const styles = profiles[modelKey][sensorSet].map((style) => JSON.stringify(style));
            return `    "${sensorSet}": [\n      ${styles.join(',\n      ')}\n    ]`;
        });
        return `  "${modelKey}": {\n${sensorSets.join(',\n')}\n  }`;
    });
    return `{\n${entries.join(',\n')}\n}\n`;
}

function writeProfiles(families: readonly Family[]): void {
    const rebuilt = TECHNIQUES.filter(({ family }) => families.includes(family)).map(
        (technique) => [technique.modelKey, buildProfile(technique)],
    );
    const current = JSON.parse(readFileSync(PROFILES_PATH, 'utf8'));
    writeFileSync(PROFILES_PATH, formatProfiles({ ...current, ...Object.fromEntries(rebuilt) }));
}

program
    .name('npm run profiles --')
    .description('Rebuilds the bundled classifier profiles from the simulator.')
    .addOption(
        new Option('--family <name...>', 'rebuilds only these families and keeps the others')
            .choices(FAMILIES)
            .default(FAMILIES),
    )
    .action((options: { family: Family[] }) => writeProfiles(options.family))
    .parse();
