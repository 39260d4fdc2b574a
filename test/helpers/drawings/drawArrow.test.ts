import { drawArrow } from '../../../src/helpers/drawings/drawArrow';

describe('drawArrow', () => {
  it('points the head along the last segment', () => {
    const [, head] = drawArrow({ kind: 'arrow', points: '0,0 40,0 40,50', colour: 'blue' });

    expect(head.d).toBe('M40,50 43.63,43.4 36.37,43.4Z');
  });

  it('rejects a single point', () => {
    expect(() => drawArrow({ kind: 'arrow', points: '4,5', colour: 'blue' })).toThrow(
      'points must hold at least two points, but is "4,5"',
    );
  });
});
