import { detectElements } from '../../tools/analyze/detect-elements';
import { simulateCircle } from '../../tools/simulator/simulate-element';
import { readTrace } from './sample-blocks';

const [ELEMENT] = detectElements(
    simulateCircle({ seed: 1, leanDeg: 20, durationS: 6, direction: 'counterclockwise' }).rows,
);
const [LEFT_BLOCK] = ELEMENT.sampleBlocks;

test('a trace covers its element', () => {
    const trace = readTrace(LEFT_BLOCK);

    expect(Math.abs(trace[trace.length - 1].timeMs - ELEMENT.durationMs)).toBeLessThanOrEqual(40);
});

test('a counter-clockwise forward edge has a positive rotation and leans left', () => {
    const trace = readTrace(LEFT_BLOCK);

    const { rotationDps, edgeDeg } = trace[Math.floor(trace.length / 2)];

    expect([Math.round(rotationDps / 50), Math.round(edgeDeg / 5)]).toEqual([1, -4]);
});

test('a block is read from its own offset in a larger buffer', () => {
    const data = Uint8Array.of(9, ...LEFT_BLOCK.data).subarray(1);

    expect(readTrace({ ...LEFT_BLOCK, data })).toEqual(readTrace(LEFT_BLOCK));
});

test('an hour of nothing but attempts takes less than 1 MB', () => {
    const byteCount = ELEMENT.sampleBlocks.reduce((sum, { data }) => sum + data.byteLength, 0);

    expect((byteCount * 3_600_000) / ELEMENT.durationMs).toBeLessThan(1_000_000);
});
