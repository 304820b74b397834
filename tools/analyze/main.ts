import { Option, program } from 'commander';
import Papa from 'papaparse';

import { getExpectedDirection, HANDEDNESS_VALUES, type Handedness } from '@/catalog/terms';

import { readCsvFile } from '../csv/files';
import { parseRecording } from '../csv/recording';
import { CsvError } from '../csv/table';
import { describeAttempt } from './describe-attempt';
import { detectElements } from './detect-elements';
import { computeEdgeAngles } from './edge-angles';
import { loadExamples } from './load-examples';

interface AnalyzeOptions {
    handedness: Handedness;
    examples?: string;
    edgeAngles?: boolean;
}

function printEdgeAngles(files: string[]): void {
    if (files.length > 1) {
        program.error(`error: --edge-angles takes one file, received ${files.length}`);
    }
    const rows = readCsvFile(files[0], parseRecording);
    const data = computeEdgeAngles(rows).map((edgeDeg, index) => [
        rows[index].frame.timestampMs,
        rows[index].foot,
        Math.round(edgeDeg * 100) / 100,
    ]);
    console.log(Papa.unparse([['timestamp_ms', 'foot', 'edge_deg'], ...data], { newline: '\n' }));
}

function printAttempts(files: string[], options: AnalyzeOptions): void {
    const examples = options.examples ? loadExamples(options.examples, console.warn) : [];
    const expectedDirection = getExpectedDirection(options.handedness);
    for (const file of files) {
        for (const element of detectElements(readCsvFile(file, parseRecording), { examples })) {
            console.log(JSON.stringify(describeAttempt(file, element, expectedDirection)));
        }
    }
}

// A reader such as `head` may close the pipe early, which is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
});

program
    .name('npm run -s analyze --')
    .description(
        'Runs the motion pipeline over CSV recordings and prints one JSON line an attempt.',
    )
    .argument('<file...>', 'recordings, each analyzed from a fresh state')
    .addOption(
        new Option('--handedness <hand>', 'sets the expected direction of rotation')
            .choices(HANDEDNESS_VALUES)
            .default('right'),
    )
    .option('--examples <labels_csv>', 'takes the labelled elements as personal examples first')
    .addOption(
        new Option('--edge-angles', "prints each frame's roll as CSV instead").conflicts(
            'examples',
        ),
    )
    .action((files: string[], options: AnalyzeOptions) => {
        try {
            if (options.edgeAngles) printEdgeAngles(files);
            else printAttempts(files, options);
        } catch (error) {
            if (!(error instanceof CsvError)) throw error;
            console.error(`error: ${error.message}`);
            process.exitCode = 1;
        }
    })
    .parse();
