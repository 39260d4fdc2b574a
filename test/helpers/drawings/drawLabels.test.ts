import { drawLabels } from '../../../src/helpers/drawings/drawLabels';

const LABELS = [
  {
    id: 'anode',
    text: 'Carbon\nanode',
    detail: 'Positive',
    at: [60, 40],
    side: 'left',
    colour: 'pink',
  },
  { id: 'cathode', text: 'Cathode', at: [200, 40], side: 'right', targets: '180,50' },
];

describe('drawLabels', () => {
  it('draws every line of every label when there are no replacements', () => {
    const lines = drawLabels(LABELS).filter(shape => shape.kind === 'text');

    expect(lines.map(line => line.text)).toEqual(['Carbon', 'anode', 'Positive', 'Cathode']);
  });

  it('joins a label to its target with a leader line', () => {
    expect(drawLabels(LABELS)).toContainEqual(expect.objectContaining({ d: 'M200,40L180,50' }));
  });

  it('draws only a replaced label, without its detail or colour', () => {
    expect(drawLabels(LABELS, { anode: 'X' })).toMatchObject([{ text: 'X', colour: 'text' }]);
  });

  it('draws nothing for empty replacements', () => {
    expect(drawLabels(LABELS, {})).toEqual([]);
  });
});
