import { getTechnique, TECHNIQUES } from './techniques';
import { TECHNIQUE_IDS, type TechniqueId } from './terms';

test('the catalog lists every technique id once, in order', () => {
    expect(TECHNIQUES.map((technique) => technique.id)).toEqual(TECHNIQUE_IDS);
});

test('no two techniques share a name or an alias', () => {
    const names = TECHNIQUES.flatMap(({ name, aliases }) => [name, ...aliases]);
    const normalizedNames = names.map((name) => name.toLowerCase());

    expect(new Set(normalizedNames).size).toBe(names.length);
});

test('unsided techniques name no side, because their text is never mirrored', () => {
    const unsidedText = TECHNIQUES.filter((technique) => !technique.sided)
        .flatMap(({ summary, cues }) => [summary, ...cues])
        .join(' ');

    expect(unsidedText).not.toMatch(/\b(left|right)\b/i);
});

test('getTechnique returns the entry with the given id', () => {
    expect(getTechnique('three_turn')).toMatchObject({ name: 'Three-turn', family: 'turn' });
});

test('getTechnique names an unknown id in its error', () => {
    expect(() => getTechnique('biellmann' as TechniqueId)).toThrow('received "biellmann"');
});
