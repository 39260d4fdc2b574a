import type { FigureOfKind } from '../../types/figures';
import type { Point, Scene } from '../../types/scene';
import { arrangeTiles, type Tile } from './arrangeTiles';
import { drawElectrons, positionPair, type Electron } from './electrons';
import { createSquare, getBoundingBox, listIndexes, offsetPoint } from './geometry';
import { anchorLabel, BOLD_STYLE, createLabel } from './labels';
import { cropLayer } from './layers';
import { traceCircle } from './paths';

const ELECTRON_RADIUS = 3.1;
const PAIR_SPACING = 9.5;
const SINGLE_BOND_OVERLAP = 15;
const MULTIPLE_BOND_OVERLAP = 22;
const SYMBOL_STYLE = { ...BOLD_STYLE, fontSize: 14 };
const ORIGIN = { x: 0, y: 0 };

type Molecule = FigureOfKind<'dotAndCross'>['molecules'][number];
type Atom = { symbol: string; centre: Point; symbolCentre: Point; electrons: Electron[] };

function getShellRadius(symbol: string): number {
  return symbol === 'H' ? 21 : 31;
}

function listLonePairs(
  symbol: string,
  centre: Point,
  angles: number[],
  mark: Electron['mark'],
): Electron[] {
  return angles
    .flatMap(angle => positionPair(centre, getShellRadius(symbol), angle, PAIR_SPACING))
    .map(position => ({ ...position, mark }));
}

/** A single pair lies along the overlap; each pair of a multiple bond lies across it. */
function listSharedPairs(midpoint: Point, bondAngle: number, pairCount: number): Electron[] {
  const pairAngle = pairCount === 1 ? bondAngle + 90 : bondAngle;
  return listIndexes(pairCount).flatMap((index): Electron[] => {
    const centre = offsetPoint(
      midpoint,
      bondAngle + 90,
      (index - (pairCount - 1) / 2) * PAIR_SPACING,
    );
    return [
      { ...offsetPoint(centre, pairAngle, -PAIR_SPACING * 0.45), mark: 'dot' },
      { ...offsetPoint(centre, pairAngle, PAIR_SPACING * 0.45), mark: 'cross' },
    ];
  });
}

function createNeighbour(
  { symbol, sharedPairCount, lonePairCount }: Molecule['neighbours'][number],
  bondAngle: number,
  centralRadius: number,
): Atom {
  const overlap = sharedPairCount > 1 ? MULTIPLE_BOND_OVERLAP : SINGLE_BOND_OVERLAP;
  const centre = offsetPoint(ORIGIN, bondAngle, centralRadius + getShellRadius(symbol) - overlap);
  const midpoint = offsetPoint(ORIGIN, bondAngle, centralRadius - overlap / 2);
  const lonePairAngles = listIndexes(lonePairCount).map(
    index => bondAngle + 180 + (360 * (index + 1)) / (lonePairCount + 1),
  );
  return {
    symbol,
    centre,
    symbolCentre: offsetPoint(centre, bondAngle, 5),
    electrons: [
      ...listSharedPairs(midpoint, bondAngle, sharedPairCount),
      ...listLonePairs(symbol, centre, lonePairAngles, 'cross'),
    ],
  };
}

/** Bonds and lone pairs are spaced evenly round the central atom, whose electrons are the dots. */
function listAtoms({ centre, neighbours }: Molecule): Atom[] {
  const angleStep = 360 / (neighbours.length + centre.lonePairCount);
  const isBent = neighbours.length === 2 && centre.lonePairCount > 0;
  const getAngle = (index: number): number => (isBent ? 90 - angleStep / 2 : 0) + index * angleStep;
  const lonePairAngles = listIndexes(centre.lonePairCount).map(index =>
    getAngle(neighbours.length + index),
  );
  return [
    {
      symbol: centre.symbol,
      centre: ORIGIN,
      symbolCentre: { x: neighbours.length === 1 ? -5 : 0, y: 0 },
      electrons: listLonePairs(centre.symbol, ORIGIN, lonePairAngles, 'dot'),
    },
    ...neighbours.map((neighbour, index) =>
      createNeighbour(neighbour, getAngle(index), getShellRadius(centre.symbol)),
    ),
  ];
}

function createMoleculeTile(molecule: Molecule): Tile {
  const atoms = listAtoms(molecule);
  const electrons = atoms.flatMap(atom => atom.electrons);
  const shells = atoms.map(atom => traceCircle(atom.centre, getShellRadius(atom.symbol)));
  const labels = atoms.map(atom =>
    anchorLabel(createLabel(atom.symbol, SYMBOL_STYLE), 'centre', atom.symbolCentre),
  );
  const bounds = getBoundingBox([
    ...atoms.map(atom => createSquare(atom.centre, getShellRadius(atom.symbol) + 1)),
    ...electrons.map(electron => createSquare(electron, ELECTRON_RADIUS + 1)),
    ...labels,
  ]);
  const picture = cropLayer(
    {
      shapes: [
        { path: shells.join(''), stroke: 'inputBorder' },
        ...drawElectrons(electrons, ELECTRON_RADIUS),
      ],
      labels,
    },
    bounds,
  );
  return { picture, axisY: -bounds.y, label: molecule.label };
}

export function layOutDotAndCross(
  { molecules }: FigureOfKind<'dotAndCross'>,
  width: number,
): Scene {
  return arrangeTiles(molecules.map(createMoleculeTile), width);
}
