import type { FigureOfKind } from '../../types/figures';
import type { Box, Label, Layer, Point, SceneColour } from '../../types/scene';
import type { Tile } from './arrangeTiles';
import { getBoundingBox, listIndexes } from './geometry';
import { anchorLabel, BOLD_STYLE, createLabel } from './labels';
import { cropLayer, mergeLayers } from './layers';
import {
  CHAIN_CELL,
  findAtom,
  parseStructure,
  type GridPosition,
  type Structure,
  type StructureAtom,
  type StructureBond,
} from './parseStructure';
import { traceBox, traceHorizontal, traceVertical } from './paths';
import { BOND_GAP, listColumnPositions, measureAtom, type StructureSize } from './structureMetrics';

const BOND_LINE_SPACING = 4;
const BRACKET_GAP = 9;
const OPEN_BOND_LENGTH = 18;
/** Keeps structures that have no `+` between them from reading as one molecule. */
const SIDE_MARGIN = 4;

type StructureData = FigureOfKind<'displayedFormula'>['structures'][number];

function getAtomColour(text: string): SceneColour {
  if (/Cl|Br|^[FI]$/.test(text)) {
    return 'green';
  }
  if (text.includes('O')) {
    return 'pink';
  }
  return /N(?![a-z])/.test(text) ? 'blue' : 'text';
}

function drawRepeatBrackets({ x, y, width, height }: Box): Layer {
  const [top, bottom] = [y - 2, y + height + 2];
  const traceBracket = (edgeX: number, arm: number): string =>
    `M${edgeX + arm} ${top}Q${edgeX} ${top + 2} ${edgeX} ${top + 10}` +
    `V${bottom - 10}Q${edgeX} ${bottom - 2} ${edgeX + arm} ${bottom}`;
  const right = x + width + BRACKET_GAP;
  const subscript = createLabel('n', { ...BOLD_STYLE, fontSize: 13 });
  return {
    shapes: [
      {
        path: traceBracket(x - BRACKET_GAP, 6) + traceBracket(right, -6),
        stroke: 'text',
        strokeWidth: 1.5,
      },
    ],
    labels: [anchorLabel(subscript, 'left', { x: right + 2, y: bottom - 1 })],
  };
}

/** The row with the most horizontal bonds, which lines up with `+` and `→`. */
function findChainRow({ bonds }: Structure): number {
  const rows = bonds
    .filter(({ start, end }) => start.row === end.row)
    .map(({ start }) => start.row);
  const countBonds = (row: number): number => rows.filter(other => other === row).length;
  return [...rows].sort((first, second) => countBonds(second) - countBonds(first))[0] ?? 0;
}

export function createStructureTile(
  { rows, isRepeatUnit, prefix, label }: StructureData,
  size: StructureSize,
): Tile {
  const structure = parseStructure(rows);
  const { atoms, bonds } = structure;
  const columnPositions = listColumnPositions(structure, size);
  const halfAtomHeight = size.fontSize * 0.4 + BOND_GAP + 1;
  const rowPitch = halfAtomHeight * 2 + size.bondLength;
  const getPoint = ({ row, column }: GridPosition): Point => ({
    x: columnPositions[column] ?? 0,
    y: row * rowPitch,
  });
  const getAtomBox = (atom: StructureAtom): Box => {
    const { left, right } = measureAtom(atom, size.fontSize);
    const { x, y } = getPoint(atom);
    return { x: x - left, y: y - size.fontSize / 2, width: left + right, height: size.fontSize };
  };
  const body = getBoundingBox(atoms.map(getAtomBox));

  /** A bond to an empty position extends past the atoms, and so through any brackets. */
  const getBondBox = ({ start, end }: StructureBond): Box => {
    const [from, to] = [getPoint(start), getPoint(end)];
    if (start.row !== end.row) {
      return { x: from.x, y: from.y + halfAtomHeight, width: 0, height: size.bondLength };
    }
    const [first, second] = [findAtom(atoms, start), findAtom(atoms, end)];
    const left =
      first || !isRepeatUnit
        ? from.x + measureAtom(first, size.fontSize).right + BOND_GAP
        : body.x - OPEN_BOND_LENGTH;
    const right =
      second || !isRepeatUnit
        ? to.x - measureAtom(second, size.fontSize).left - BOND_GAP
        : body.x + body.width + OPEN_BOND_LENGTH;
    return { x: left, y: from.y, width: right - left, height: 0 };
  };
  const bondPaths = bonds.flatMap(bond => {
    const { x, y, width, height } = getBondBox(bond);
    return listIndexes(bond.order).map(index => {
      const offset = (index - (bond.order - 1) / 2) * BOND_LINE_SPACING;
      return height === 0
        ? traceHorizontal(y + offset, x, x + width)
        : traceVertical(x + offset, y, y + height);
    });
  });
  const chainPaths = atoms
    .filter(({ text }) => text === CHAIN_CELL)
    .map(atom => traceBox(getAtomBox(atom), 2));
  const labels: Label[] = atoms
    .filter(({ text }) => text !== CHAIN_CELL)
    .map(atom => {
      const style = { fontSize: size.fontSize, isBold: true, colour: getAtomColour(atom.text) };
      const { x, width } = getAtomBox(atom);
      return anchorLabel(createLabel(atom.text, style), 'centre', {
        x: x + width / 2,
        y: getPoint(atom).y,
      });
    });
  const layer = mergeLayers([
    {
      shapes: [
        { path: chainPaths.join(''), fill: 'surfaceMuted', stroke: 'textMuted', strokeWidth: 1.5 },
        { path: bondPaths.join(''), stroke: 'textMuted', strokeWidth: 1.5 },
      ],
      labels,
    },
    ...(isRepeatUnit ? [drawRepeatBrackets(body)] : []),
  ]);
  const bounds = getBoundingBox([body, ...layer.labels, ...bonds.map(getBondBox)]);
  const axisY = findChainRow(structure) * rowPitch - bounds.y;
  const margin = prefix === undefined ? SIDE_MARGIN : 0;
  const picture = cropLayer(layer, {
    ...bounds,
    x: bounds.x - margin,
    width: bounds.width + margin * 2,
  });
  return { picture, axisY, prefix, label };
}
