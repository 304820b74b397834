import { fitStyles } from './fit-styles';

const MIN_SPREADS = { rateDps: 10, edgeDeg: 2 };

function repeatSample(count: number, sample: Record<string, number>) {
    return Array.from({ length: count }, () => sample);
}

test('two distinct variants become two styles', () => {
    const samples = [...repeatSample(20, { rateDps: 100 }), ...repeatSample(20, { rateDps: 400 })];

    expect(fitStyles(samples, MIN_SPREADS)).toEqual([
        { rateDps: [400, 10] },
        { rateDps: [100, 10] },
    ]);
});

test('a few outliers make no style', () => {
    const samples = [...repeatSample(60, { rateDps: 100 }), { rateDps: 900 }];

    expect(fitStyles(samples, MIN_SPREADS)).toEqual([{ rateDps: [100, 10] }]);
});

test('a feature that most samples lack is left out', () => {
    const samples = [...repeatSample(8, { rateDps: 100 }), { rateDps: 100, edgeDeg: 5 }];

    expect(fitStyles(samples, MIN_SPREADS)).toEqual([{ rateDps: [100, 10] }]);
});
