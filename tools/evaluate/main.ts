import path from 'node:path';

import { program } from 'commander';

import { resolveCallerPath } from '../csv/files';
import { CsvError } from '../csv/table';
import { evaluateMovements } from './movement-rows';
import { formatConfusionMatrix, type Outcome } from './outcomes';
import { evaluatePractices } from './practice-rows';
import { evaluateJumps } from './recorded-jump-rows';
import { evaluateOrientation, evaluateWalking } from './recorded-rows';
import { formatReport, type ReportRow } from './report';

function printSection(title: string, rows: ReportRow[], outcomes: Outcome[]): void {
    console.log(formatReport(title, rows));
    if (outcomes.length > 0) console.log(`${formatConfusionMatrix(outcomes)}\n`);
    if (rows.some((row) => !row.isMet)) process.exitCode = 1;
}

function evaluateRecordings(directory: string): void {
    const root = resolveCallerPath(directory);
    const jumps = evaluateJumps(path.join(root, 'jumps'));
    const rows = [
        ...jumps.rows,
        ...evaluateWalking(path.join(root, 'walking')),
        ...evaluateOrientation(path.join(root, 'orientation')),
    ];
    if (rows.length === 0) {
        program.error(
            `error: ${directory} has no recordings under jumps/, walking/ or orientation/`,
        );
    }
    printSection('Real recordings', rows, jumps.outcomes);
}

function evaluateSimulation(): void {
    const practices = evaluatePractices();
    printSection(
        'Simulated skaters',
        [...practices.rows, ...evaluateMovements()],
        practices.outcomes,
    );
}

program
    .name('npm run evaluate --')
    .description('Measures detection and scoring accuracy. Exits with 1 on a missed target.')
    .argument('[directory]', 'real recordings under jumps/, walking/ and orientation/')
    .option('--no-simulation', 'evaluates only the recordings in the directory')
    .action((directory: string | undefined, options: { simulation: boolean }) => {
        if (!directory && !options.simulation)
            program.error('error: --no-simulation needs a directory');
        try {
            if (directory) evaluateRecordings(directory);
        } catch (error) {
            if (!(error instanceof CsvError)) throw error;
            program.error(`error: ${error.message}`);
        }
        if (options.simulation) evaluateSimulation();
    })
    .parse();
