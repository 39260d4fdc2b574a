import fc from 'fast-check';
import { sampleMonotoneCurve } from '../../../src/helpers/figures/curves';

it('never falls between points that do not fall', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(200), { minLength: 2, maxLength: 8 }), values => {
      const points = values
        .sort((first, second) => first - second)
        .map((y, index) => ({ x: index * 30, y }));

      const samples = sampleMonotoneCurve(points);

      expect(samples.filter(({ y }, index) => y < samples[index - 1]?.y - 1e-9)).toEqual([]);
    }),
  );
});

it('passes through every point', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 32, y: 64 },
    { x: 64, y: 32 },
  ];

  expect(sampleMonotoneCurve(points)).toEqual(expect.arrayContaining(points));
});
