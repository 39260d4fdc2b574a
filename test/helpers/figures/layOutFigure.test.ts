import fc from 'fast-check';
import { readTopicFiles, readTopics } from '../../../scripts/content/readContentFiles';
import { areBoxesOverlapping, isBoxInside } from '../../../src/helpers/figures/geometry';
import { MIN_LAYOUT_WIDTH } from '../../../src/helpers/figures/getFigureViewport';
import { layOutFigure } from '../../../src/helpers/figures/layOutFigure';
import { createFigure } from '../../support/sampleFigures';

const TOLERANCE = 1;

function listLayoutErrors(figure, width = MIN_LAYOUT_WIDTH) {
  const scene = layOutFigure(figure, width);
  const bounds = {
    x: -TOLERANCE,
    y: -TOLERANCE,
    width: scene.width + TOLERANCE * 2,
    height: scene.height + TOLERANCE * 2,
  };
  const { labels } = scene;
  return [
    ...(scene.width > width + TOLERANCE ? [`width ${scene.width}`] : []),
    ...(scene.shapes.some(({ path }) => /NaN|Infinity/.test(path)) ? ['invalid path'] : []),
    ...labels.filter(label => label.fontSize < 12).map(label => `small: ${label.lines}`),
    ...labels.filter(label => !isBoxInside(label, bounds)).map(label => `clipped: ${label.lines}`),
    ...labels.flatMap((label, index) =>
      labels
        .slice(0, index)
        .filter(other => areBoxesOverlapping(label, other, -TOLERANCE))
        .map(other => `overlap: ${label.lines} and ${other.lines}`),
    ),
  ];
}

function listTexts(figure) {
  return layOutFigure(figure, MIN_LAYOUT_WIDTH).labels.map(label => label.lines.join(' '));
}

const word = fc.constantFrom(
  'W',
  'pH',
  'with',
  'energy',
  'CO₂ + 2H₂O',
  'Hydrochloric',
  'poly(tetrafluoroethene)',
);
const text = fc.array(word, { minLength: 1, maxLength: 4 }).map(words => words.join(' '));
const percentage = fc.integer({ min: 0, max: 100 });
const axis = fc.record({
  label: text,
  min: fc.constantFrom(0, -1000),
  max: fc.constantFrom(100, 25000),
  step: fc.constantFrom(undefined, 0.5, 20, 5000),
});
const level = fc.constantFrom('zero', 'reactants', 'products', 'peak', 'catalysedPeak');
const colour = fc.constant('red');

function createList(entries, maxLength) {
  return fc.array(fc.record(entries), { maxLength });
}

const FIGURE_ARBITRARIES = {
  lineGraph: {
    xAxis: axis,
    yAxis: axis,
    series: createList(
      {
        label: text,
        style: fc.constantFrom('curve', 'line', 'guide', 'points'),
        points: fc.array(fc.tuple(percentage, percentage), { maxLength: 4 }),
      },
      4,
    ),
    annotations: createList({ x: percentage, y: percentage, text }, 3),
  },
  barChart: { valueAxis: axis, bars: createList({ label: text, value: percentage }, 8) },
  pieChart: { slices: createList({ label: text, value: percentage }, 6) },
  electronShells: {
    particles: createList(
      {
        symbol: fc.constantFrom('', 'Mg', '11p 12n'),
        shells: fc.array(fc.nat(8), { maxLength: 4 }),
        mark: fc.constant('dot'),
        charge: fc.integer({ min: -3, max: 3 }),
        label: text,
      },
      4,
    ),
  },
  displayedFormula: {
    structures: createList(
      {
        rows: fc.constantFrom(['O = O'], ['HO - [] - OH']),
        prefix: fc.constantFrom(undefined, '→', '+ 2n'),
        label: text,
      },
      5,
    ),
  },
  reactionProfile: {
    reactantsLabel: text,
    productsLabel: text,
    reactantsEnergy: percentage,
    productsEnergy: percentage,
    peakEnergy: fc.constant(100),
    catalysedPeakEnergy: fc.option(percentage, { nil: undefined }),
    energyAxis: fc.option(axis, { nil: undefined }),
    arrows: createList({ from: level, to: level, label: text }, 4),
  },
  chromatogram: {
    solventFrontCm: fc.constantFrom(1, 7.5, 24),
    hasRuler: fc.boolean(),
    lanes: createList({ label: text, spots: createList({ distanceCm: fc.nat(1), colour }, 2) }, 5),
  },
  phScale: { markers: createList({ pH: fc.nat(14), label: text }, 6) },
  colourKey: {
    shape: fc.constantFrom('flame', 'precipitate'),
    items: createList({ label: text, colour }, 6),
  },
  lineSpectra: { spectra: createList({ label: text, wavelengthsNm: fc.constant([400, 700]) }, 6) },
  buretteReadings: { readings: createList({ label: text, volumeCm3: fc.nat(50) }, 2) },
};

it.each(Object.entries(FIGURE_ARBITRARIES))(
  'neither overlaps nor clips the labels of a random %s',
  (kind, entries) => {
    fc.assert(
      fc.property(fc.record(entries), data => {
        expect(listLayoutErrors(createFigure(kind, data))).toEqual([]);
      }),
      { numRuns: 60 },
    );
  },
);

it.each([MIN_LAYOUT_WIDTH, 300, 360])(
  'neither overlaps nor clips the labels of any course figure at width %d',
  width => {
    const errors = readTopics()
      .map(readTopicFiles)
      .flatMap(files => [
        ...Object.entries(files.figures),
        ...[...files.questions, ...files.writtenQuestions].map(({ id, figure }) => [id, figure]),
      ])
      .filter(([, figure]) => figure && !['table', 'flowChart', 'diagram'].includes(figure.kind))
      .flatMap(([id, figure]) => listLayoutErrors(figure, width).map(error => `${id}: ${error}`));

    expect(errors).toEqual([]);
  },
);

it('moves the labels of coincident series to a legend', () => {
  const series = ['First', 'Second'].map(label => ({
    label,
    style: 'line',
    points: [
      [0, 0],
      [60, 60],
    ],
  }));

  const { labels } = layOutFigure(createFigure('lineGraph', { series }), MIN_LAYOUT_WIDTH);

  expect(labels.slice(-3).map(label => label.lines[0])).toEqual(['Time in s', 'First', 'Second']);
});

it('labels the energy change directly when both levels are equal', () => {
  const arrows = [{ from: 'reactants', to: 'products', label: 'No overall change' }];

  const texts = listTexts(createFigure('reactionProfile', { productsEnergy: 50, arrows }));

  expect(texts).toEqual(expect.arrayContaining(['Reactants', 'Products', 'No overall change']));
});

it('numbers a burette downwards', () => {
  const { labels } = layOutFigure(createFigure('buretteReadings'), MIN_LAYOUT_WIDTH);

  const textsFromTop = labels
    .sort((first, second) => first.y - second.y)
    .map(label => label.lines[0]);

  expect(textsFromTop).toEqual(['24', '25', '26', 'Final']);
});

it.each([
  [-1, '−'],
  [1, '+'],
  [-2, '2−'],
  [3, '3+'],
])('writes a charge of %d as %s', (charge, expected) => {
  const particles = [{ symbol: 'X', shells: [2, 8], mark: 'dot', charge }];

  expect(listTexts(createFigure('electronShells', { particles }))).toEqual(['X', expected]);
});

it('dashes only the guide of a graph whose lines are labelled directly', () => {
  const series = [
    {
      label: 'X',
      style: 'line',
      points: [
        [0, 0],
        [60, 60],
      ],
    },
    {
      label: 'Y',
      style: 'line',
      points: [
        [0, 0],
        [60, 10],
      ],
    },
    {
      style: 'guide',
      points: [
        [0, 0],
        [60, 35],
      ],
    },
  ];

  const { shapes } = layOutFigure(createFigure('lineGraph', { series }), MIN_LAYOUT_WIDTH);

  expect(shapes.filter(shape => shape.dash)).toHaveLength(1);
});
