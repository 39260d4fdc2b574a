import { drawVessel } from '../../../src/helpers/drawings/drawVessel';

describe('drawVessel', () => {
  it.each([
    { kind: 'beaker', level: 0.5, expectedStart: [-30, 50] },
    { kind: 'conicalFlask', level: 0.9, expectedStart: [-9, 10] },
    { kind: 'conicalFlask', level: 0.35, expectedStart: [-19.5, 65] },
    { kind: 'roundFlask', level: 0.3, expectedStart: [-30, 70] },
  ])(
    'starts the liquid at the wall of a $kind filled to $level',
    ({ kind, level, expectedStart }) => {
      const contents = [{ colour: 'water', level }];

      const shapes = drawVessel({ kind, at: [0, 0], size: [60, 100], contents });

      const liquid = shapes.find(shape => shape.fill === 'water');
      const [x, y] = liquid.d.match(/-?[\d.]+/g).map(Number);
      expect(x).toBeCloseTo(expectedStart[0]);
      expect(y).toBeCloseTo(expectedStart[1]);
    },
  );
});
