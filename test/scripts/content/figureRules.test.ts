import { findFigureErrors } from '../../../scripts/content/figureRules';
import { createFigure, FIGURE_KINDS } from '../../support/sampleFigures';

function listErrors(figure, id = 'sample') {
  return findFigureErrors({ figures: {}, questions: [{ id, figure }], writtenQuestions: [] }, []);
}

it.each(FIGURE_KINDS)('accepts a correct %s', kind => {
  expect(listErrors(createFigure(kind))).toEqual([]);
});

it.each([
  ['table', 'row 0 has 1 cells, expected 2', { rows: [['Proton']] }],
  ['lineGraph', 'y 61 is outside 0 to 60', { series: [{ style: 'points', points: [[0, 61]] }] }],
  ['pieChart', 'slices total 80, expected 100', { slices: [{ label: 'Nitrogen', value: 80 }] }],
  [
    'displayedFormula',
    'O at row 0, column 2 has 1 bonds, expected 2',
    { structures: [{ rows: ['H - O'] }] },
  ],
  ['displayedFormula', 'cell "|" is not valid', { structures: [{ rows: ['H | H'] }] }],
  ['displayedFormula', 'exceeds 254', { structures: [{ rows: [`H${' - O'.repeat(20)} - H`] }] }],
  [
    'dotAndCross',
    'O has 4 outer electrons',
    { molecules: [{ centre: { symbol: 'O', lonePairCount: 2 }, neighbours: [] }] },
  ],
  ['reactionProfile', 'peak energy 40 is outside', { peakEnergy: 40 }],
  ['chromatogram', 'distanceCm 4 is outside 0 to 3', { solventFrontCm: 3 }],
  ['diagram', 'unknown drawingId "missing"', { drawingId: 'missing' }],
  ['diagram', 'has no label "missing"', { labels: { missing: 'X' } }],
])('rejects a %s with: %s', (kind, message, overrides) => {
  expect(listErrors(createFigure(kind, overrides))).toContainEqual(
    expect.stringContaining(message),
  );
});

it('rejects a correct figure that is listed as deliberately wrong', () => {
  expect(listErrors(createFigure('displayedFormula'), '4.7.2.1-04')).toHaveLength(1);
});
