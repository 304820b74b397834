import { TECHNIQUES } from '@/catalog/techniques';

import { searchTechniques } from './search-techniques';

test.each([
    ['SLALOM', 'slalom'],
    ['  mohawk ', 'mohawk'],
    ['Áxel', 'axel'],
    ['A\u0301xel', 'axel'],
    ['three turn', 'three_turn'],
    ['3 turn', 'three_turn'],
    ['3-turn', 'three_turn'],
    ['t stop', 't_stop'],
    ['toeloop', 'toe_loop'],
    ['salcow', 'salchow'],
    ['swizels', 'forward_swizzles'],
    ['walts jump ⛸️', 'waltz_jump'],
])('"%s" finds %s first', (query, expectedId) => {
    expect(searchTechniques(query)[0].id).toBe(expectedId);
});

test.each(TECHNIQUES.map(({ name, id }) => [name, id]))(
    'the name "%s" finds its own technique first',
    (name, expectedId) => {
        expect(searchTechniques(name)[0].id).toBe(expectedId);
    },
);

test('a blank query returns the whole catalog', () => {
    expect(searchTechniques('  ')).toEqual(TECHNIQUES);
});

test.each(['quadruple', '%', 'axel'.repeat(10_000)])('query %# finds nothing', (query) => {
    expect(searchTechniques(query)).toEqual([]);
});
