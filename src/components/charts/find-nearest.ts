/** The item whose position is closest to `target`. `items` must not be empty. */
export function findNearest<Item>(
    items: Item[],
    target: number,
    getPosition: (item: Item) => number,
): Item {
    const getDistance = (item: Item) => Math.abs(getPosition(item) - target);
    return items.reduce((best, item) => (getDistance(item) < getDistance(best) ? item : best));
}
