import { layOutChromatogram } from '../../../src/helpers/figures/layOutChromatogram';

it('outlines a black spot in the text colour, which contrasts with the dark card', () => {
  const lanes = [{ label: 'Ink', spots: [{ distanceCm: 2, colour: 'black' }] }];

  const { shapes } = layOutChromatogram({ solventFrontCm: 8, hasRuler: false, lanes }, 300);

  expect(shapes.find(shape => shape.fill?.substance === 'black').stroke).toBe('text');
});
