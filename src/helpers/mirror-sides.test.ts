import { mirrorSides } from './mirror-sides';

test('left and right trade places and keep their case', () => {
    expect(mirrorSides('Left foot glides, right foot pushes')).toBe(
        'Right foot glides, left foot pushes',
    );
});

test('the directions of rotation trade places', () => {
    expect(mirrorSides('counter-clockwise, then clockwise')).toBe(
        'clockwise, then counter-clockwise',
    );
});

test('a word that only contains a side is unchanged', () => {
    expect(mirrorSides('Stay upright')).toBe('Stay upright');
});
