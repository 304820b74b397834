/**
 * Maps `value` linearly between neighboring `anchors` onto `outputs`, and clamps beyond the ends.
 * The anchors strictly ascend or descend. d3-scale does the same for 0.1 MB of the bundle's limit.
 */
export function interpolateAnchors(value: number, anchors: number[], outputs: number[]): number {
    for (let index = 1; index < anchors.length; index++) {
        const fraction = (value - anchors[index - 1]) / (anchors[index] - anchors[index - 1]);
        if (fraction <= 1) {
            return (
                outputs[index - 1] + Math.max(fraction, 0) * (outputs[index] - outputs[index - 1])
            );
        }
    }
    return outputs[outputs.length - 1];
}
