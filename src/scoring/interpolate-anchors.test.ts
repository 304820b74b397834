import { interpolateAnchors } from './interpolate-anchors';

const OUTPUTS = [0, 50, 100];

test.each([
    [-5, 0],
    [5, 25],
    [10, 50],
    [20, 75],
    [99, 100],
])('between ascending anchors, %p maps to %p', (value, expected) => {
    expect(interpolateAnchors(value, [0, 10, 30], OUTPUTS)).toBe(expected);
});

test.each([
    [99, 0],
    [20, 25],
    [5, 75],
    [-5, 100],
])('between descending anchors, %p maps to %p', (value, expected) => {
    expect(interpolateAnchors(value, [30, 10, 0], OUTPUTS)).toBe(expected);
});
