import { existsSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { sumValues } from '../../src/helpers/figures/geometry';
import { MIN_LAYOUT_WIDTH } from '../../src/helpers/figures/getFigureViewport';
import { BURETTE_CAPACITY_CM3 } from '../../src/helpers/figures/layOutBuretteReadings';
import { layOutFigure } from '../../src/helpers/figures/layOutFigure';
import { WAVELENGTH_AXIS } from '../../src/helpers/figures/layOutLineSpectra';
import { MAX_PH } from '../../src/helpers/figures/layOutPhScale';
import { drawingSchema } from '../../src/types/drawings';
import type { Figure, FigureOfKind } from '../../src/types/figures';
import type { ContentRule } from './contentRule';
import { findMoleculeErrors, findStructureErrors } from './findStructureErrors';
import { CONTENT_DIRECTORY, readJsonFile } from './readContentFiles';

const PERCENTAGE_SUM_TOLERANCE = 1;
/** Questions that ask the learner to find the mistake in a structure. */
const DELIBERATELY_WRONG_FIGURE_IDS = ['4.2.1.4-04', '4.7.2.1-04', '4.7.3.1-05'];

function findValuesOutside(
  name: string,
  values: number[],
  { min, max }: { min: number; max: number },
): string[] {
  return values
    .filter(value => value < min || value > max)
    .map(value => `${name} ${value} is outside ${min} to ${max}`);
}

function findGraphErrors({
  series,
  annotations = [],
  xAxis,
  yAxis,
}: FigureOfKind<'lineGraph'>): string[] {
  const points = [
    ...series.flatMap(({ points }) => points.map(([x, y]) => ({ x, y }))),
    ...annotations,
  ];
  const isUnordered = series.some(
    ({ style, points }) =>
      style === 'curve' && points.some(([x], index) => x <= (points[index - 1]?.[0] ?? -Infinity)),
  );
  return [
    ...findValuesOutside(
      'x',
      points.map(({ x }) => x),
      xAxis,
    ),
    ...findValuesOutside(
      'y',
      points.map(({ y }) => y),
      yAxis,
    ),
    ...(isUnordered ? ['the x values of a curve do not increase'] : []),
  ];
}

function findProfileErrors(figure: FigureOfKind<'reactionProfile'>): string[] {
  const { reactantsEnergy, productsEnergy, peakEnergy, catalysedPeakEnergy, energyAxis } = figure;
  const peakRange = { min: Math.max(reactantsEnergy, productsEnergy), max: peakEnergy };
  const usesCatalysedPeak = figure.arrows.some(({ from, to }) =>
    [from, to].includes('catalysedPeak'),
  );
  return [
    ...findValuesOutside('peak energy', [catalysedPeakEnergy ?? peakEnergy], peakRange),
    ...(energyAxis
      ? findValuesOutside('energy', [reactantsEnergy, productsEnergy, peakEnergy], energyAxis)
      : []),
    ...(usesCatalysedPeak && catalysedPeakEnergy === undefined
      ? ['an arrow uses catalysedPeak without catalysedPeakEnergy']
      : []),
  ];
}

function findDiagramErrors({ drawingId, labels = {} }: FigureOfKind<'diagram'>): string[] {
  const file = `drawings/${drawingId}.json`;
  if (!existsSync(path.join(CONTENT_DIRECTORY, file))) {
    return [`unknown drawingId "${drawingId}"`];
  }
  const drawing = v.safeParse(drawingSchema, readJsonFile(file));
  if (!drawing.success) {
    return [`${file}: ${v.summarize(drawing.issues)}`];
  }
  return Object.keys(labels)
    .filter(labelId => !drawing.output.labels.some(({ id }) => id === labelId))
    .map(labelId => `drawing "${drawingId}" has no label "${labelId}"`);
}

function findDataErrors(figure: Figure): string[] {
  switch (figure.kind) {
    case 'table':
      return figure.rows.flatMap((row, index) =>
        row.length === figure.columns.length
          ? []
          : [`row ${index} has ${row.length} cells, expected ${figure.columns.length}`],
      );
    case 'lineGraph':
      return findGraphErrors(figure);
    case 'barChart':
      return findValuesOutside(
        'value',
        figure.bars.map(({ value }) => value),
        figure.valueAxis,
      );
    case 'pieChart': {
      const total = sumValues(figure.slices.map(({ value }) => value));
      return Math.abs(total - 100) > PERCENTAGE_SUM_TOLERANCE
        ? [`slices total ${total}, expected 100`]
        : [];
    }
    case 'electronShells':
      return figure.particles.flatMap(({ shells, gainedCount = 0 }) =>
        findValuesOutside('gainedCount', [gainedCount], { min: 0, max: shells.at(-1) ?? 0 }),
      );
    case 'dotAndCross':
      return figure.molecules.flatMap(findMoleculeErrors);
    case 'displayedFormula':
      return figure.structures.flatMap(findStructureErrors);
    case 'reactionProfile':
      return findProfileErrors(figure);
    case 'chromatogram': {
      const distancesCm = figure.lanes.flatMap(({ spots }) => spots.map(spot => spot.distanceCm));
      return findValuesOutside('distanceCm', distancesCm, { min: 0, max: figure.solventFrontCm });
    }
    case 'phScale':
      return findValuesOutside(
        'pH',
        figure.markers.map(({ pH }) => pH),
        { min: 0, max: MAX_PH },
      );
    case 'lineSpectra':
      return findValuesOutside(
        'wavelength',
        figure.spectra.flatMap(({ wavelengthsNm }) => wavelengthsNm),
        WAVELENGTH_AXIS,
      );
    case 'buretteReadings':
      return findValuesOutside(
        'volumeCm3',
        figure.readings.map(({ volumeCm3 }) => volumeCm3),
        { min: 0, max: BURETTE_CAPACITY_CM3 },
      );
    case 'diagram':
      return findDiagramErrors(figure);
    case 'colourKey':
    case 'flowChart':
      return [];
  }
}

/** A scene that is wider than the narrowest card is scaled down, which shrinks its text too far. */
function findWidthErrors(figure: Figure): string[] {
  if (figure.kind === 'table' || figure.kind === 'flowChart' || figure.kind === 'diagram') {
    return [];
  }
  const width = Math.round(layOutFigure(figure, MIN_LAYOUT_WIDTH).width);
  return width > MIN_LAYOUT_WIDTH ? [`width ${width} exceeds ${MIN_LAYOUT_WIDTH}`] : [];
}

function listErrors(id: string, figure: Figure): string[] {
  const dataErrors = findDataErrors(figure);
  if (!DELIBERATELY_WRONG_FIGURE_IDS.includes(id)) {
    return [...dataErrors, ...findWidthErrors(figure)];
  }
  return dataErrors.length > 0
    ? findWidthErrors(figure)
    : ['is in DELIBERATELY_WRONG_FIGURE_IDS but has no error'];
}

export const findFigureErrors: ContentRule = ({ figures, questions, writtenQuestions }) =>
  [
    ...Object.entries(figures).map(([id, figure]) => ({ id, figure })),
    ...questions,
    ...writtenQuestions,
  ].flatMap(({ id, figure }) =>
    figure ? listErrors(id, figure).map(error => `${id}: ${error}`) : [],
  );
