const axis = { label: 'Time in s', min: 0, max: 60, step: 20 };

const FIGURE_DATA = {
  table: { columns: ['Particle', 'Charge'], rows: [['Proton', '+1']] },
  lineGraph: {
    xAxis: axis,
    yAxis: axis,
    series: [
      {
        label: 'Powder',
        style: 'curve',
        points: [
          [0, 0],
          [20, 30],
          [60, 40],
        ],
      },
    ],
  },
  barChart: { valueAxis: axis, bars: [{ label: 'Zinc', value: 30 }] },
  pieChart: {
    slices: [
      { label: 'Nitrogen', value: 80 },
      { label: 'Oxygen', value: 20 },
    ],
  },
  electronShells: {
    particles: [{ symbol: 'Cl', shells: [2, 8, 8], mark: 'cross', gainedCount: 1, charge: -1 }],
  },
  dotAndCross: {
    molecules: [
      {
        centre: { symbol: 'N', lonePairCount: 1 },
        neighbours: [{ symbol: 'N', sharedPairCount: 3, lonePairCount: 1 }],
      },
    ],
  },
  displayedFormula: { structures: [{ rows: ['O = C = O'] }] },
  reactionProfile: {
    reactantsLabel: 'Reactants',
    productsLabel: 'Products',
    reactantsEnergy: 50,
    peakEnergy: 90,
    productsEnergy: 20,
    arrows: [{ from: 'reactants', to: 'peak', label: 'Activation energy' }],
  },
  chromatogram: {
    solventFrontCm: 8,
    hasRuler: true,
    lanes: [{ label: 'Ink', spots: [{ distanceCm: 4, colour: 'red' }] }],
  },
  phScale: { markers: [{ pH: 7, label: 'Water' }] },
  colourKey: { shape: 'flame', items: [{ label: 'Potassium', colour: 'lilac' }] },
  flowChart: { steps: [{ title: 'Filter' }, { title: 'Dry', detail: 'Pat with paper' }] },
  lineSpectra: { spectra: [{ label: 'Sodium', wavelengthsNm: [589] }] },
  buretteReadings: { readings: [{ label: 'Final', volumeCm3: 24.7 }] },
  diagram: { drawingId: 'titration' },
};

export const FIGURE_KINDS = Object.keys(FIGURE_DATA);

export function createFigure(kind, overrides = {}) {
  return {
    kind,
    description: `A sample ${kind.toLowerCase()}.`,
    ...FIGURE_DATA[kind],
    ...overrides,
  };
}
