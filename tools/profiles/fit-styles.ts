import type { ProfileStyle } from '@/catalog/profiles';
import type { Quantities } from '@/motion/elements/element-family';
import { getAverage } from '@/motion/signals/list-statistics';

/** Enough for slow and fast skaters, each in two variants such as the left and the right foot. */
const MAX_STYLE_COUNT = 4;
const MIN_SAMPLES_PER_STYLE = 12;
/** A smaller cluster is a handful of bad detections, not a style. */
const MIN_CLUSTER_SHARE = 0.05;
const ITERATION_COUNT = 20;
/** Real skaters vary more than the simulator's. */
const SPREAD_INFLATION = 1.25;
const SIGNIFICANT_DIGITS = 3;

function roundValue(value: number): number {
    return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** A feature that fewer than half of the samples have is left out. */
function fitStyle(samples: Quantities[], minSpreads: Quantities): ProfileStyle {
    const style: ProfileStyle = {};
    for (const [name, minSpread] of Object.entries(minSpreads)) {
        const values = samples.flatMap((sample) => sample[name] ?? []);
        if (values.length === 0 || values.length < samples.length / 2) continue;
        const mean = getAverage(values);
        const deviation = Math.sqrt(getAverage(values.map((value) => (value - mean) ** 2)));
        const spread = Math.max(minSpread, SPREAD_INFLATION * deviation);
        style[name] = [roundValue(mean), roundValue(spread)];
    }
    return style;
}

function getSquaredDistance(sample: Quantities, style: ProfileStyle, minSpreads: Quantities) {
    return Object.keys(style).reduce(
        (sum, name) => sum + (((sample[name] - style[name][0]) / minSpreads[name]) ** 2 || 0),
        0,
    );
}

/** k-means in units of `minSpreads`, from the given clusters. */
function refineClusters(initial: Quantities[][], minSpreads: Quantities): Quantities[][] {
    const samples = initial.flat();
    let clusters = initial;
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
        const styles = clusters.map((cluster) => fitStyle(cluster, minSpreads));
        const next: Quantities[][] = styles.map(() => []);
        for (const sample of samples) {
            const distances = styles.map((style) => getSquaredDistance(sample, style, minSpreads));
            next[distances.indexOf(Math.min(...distances))].push(sample);
        }
        clusters = next.filter((cluster) => cluster.length > 0);
    }
    return clusters;
}

/** Splits the cluster and feature with the most scatter at that feature's mean. */
function splitWidestCluster(clusters: Quantities[][], minSpreads: Quantities): Quantities[][] {
    const [widest] = clusters
        .flatMap((cluster) =>
            Object.entries(fitStyle(cluster, minSpreads)).map(([name, [mean, spread]]) => {
                const scatter = cluster.length * (spread / minSpreads[name]) ** 2;
                return { cluster, name, mean, scatter };
            }),
        )
        .sort((a, b) => b.scatter - a.scatter);
    const isAbove = (sample: Quantities) => sample[widest.name] > widest.mean;
    const halves = [
        widest.cluster.filter(isAbove),
        widest.cluster.filter((sample) => !isAbove(sample)),
    ];
    if (halves.some((half) => half.length === 0)) return clusters;
    return [...clusters.filter((cluster) => cluster !== widest.cluster), ...halves];
}

/** Groups one technique's samples into a few styles. The result depends on the samples alone. */
export function fitStyles(samples: Quantities[], minSpreads: Quantities): ProfileStyle[] {
    if (samples.length === 0) return [];
    const styleCount = Math.min(MAX_STYLE_COUNT, samples.length / MIN_SAMPLES_PER_STYLE);
    let clusters = [samples];
    for (let count = 2; count <= styleCount; count++) {
        clusters = refineClusters(splitWidestCluster(clusters, minSpreads), minSpreads);
    }
    return clusters
        .filter((cluster) => cluster.length >= MIN_CLUSTER_SHARE * samples.length)
        .map((cluster) => fitStyle(cluster, minSpreads));
}
