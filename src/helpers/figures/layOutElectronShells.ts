import type { FigureOfKind } from '../../types/figures';
import type { Box, Layer, Scene } from '../../types/scene';
import { arrangeTiles, measureRow, type Tile } from './arrangeTiles';
import { drawElectrons, positionShellElectrons, type Electron } from './electrons';
import { createSquare, getBoundingBox } from './geometry';
import { anchorLabel, BOLD_STYLE, createLabel } from './labels';
import { cropLayer, mergeLayers } from './layers';
import { traceCircle } from './paths';

/** Distances between shells, tried in order until every particle fits on one row. */
const SHELL_SPACINGS = [15, 13, 12, 11, 10, 9];
const WRAPPED_SHELL_SPACING = 11;
const BRACKET_ARM_LENGTH = 6;
const MAX_SYMBOL_WIDTH = 40;
const CENTRE = { x: 0, y: 0 };

type Particle = FigureOfKind<'electronShells'>['particles'][number];

function formatCharge(charge: number): string {
  const magnitude = Math.abs(charge);
  return `${magnitude === 1 ? '' : magnitude}${charge > 0 ? '+' : '−'}`;
}

function drawBrackets(charge: number, halfSide: number): Layer & { bounds: Box } {
  const path = [-1, 1]
    .map(side => {
      const armX = side * (halfSide - BRACKET_ARM_LENGTH);
      return `M${armX} ${-halfSide}H${side * halfSide}V${halfSide}H${armX}`;
    })
    .join('');
  const label = anchorLabel(
    createLabel(formatCharge(charge), { ...BOLD_STYLE, fontSize: 14 }),
    'topLeft',
    { x: halfSide + 2, y: -halfSide - 5 },
  );
  return {
    shapes: [{ path, stroke: 'text', strokeWidth: 1.5 }],
    labels: [label],
    bounds: getBoundingBox([createSquare(CENTRE, halfSide + 1), label]),
  };
}

function listElectrons(particle: Particle, radii: number[], pairSpacing: number): Electron[] {
  const { shells, mark, gainedCount = 0 } = particle;
  const gainedMark = mark === 'dot' ? 'cross' : 'dot';
  return radii.flatMap((radius, shellIndex) => {
    const electronCount = shells[shellIndex] ?? 0;
    const ownCount = electronCount - (shellIndex === shells.length - 1 ? gainedCount : 0);
    const shell = { radius, isFirst: shellIndex === 0, pairSpacing };
    return positionShellElectrons(electronCount, shell).map((position, index) => ({
      ...position,
      mark: index < ownCount ? mark : gainedMark,
    }));
  });
}

function createParticleTile(particle: Particle, shellSpacing: number): Tile {
  const style = { ...BOLD_STYLE, fontSize: shellSpacing >= 13 ? 14 : 12 };
  const symbol = anchorLabel(
    createLabel(particle.symbol, style, MAX_SYMBOL_WIDTH),
    'centre',
    CENTRE,
  );
  const electronRadius = Math.min(1.2 + shellSpacing * 0.17, 3.5);
  const innerRadius = Math.max(shellSpacing + 6, Math.hypot(symbol.width, symbol.height) / 2 + 1);
  const radii = particle.shells.map((_, index) => innerRadius + index * shellSpacing);
  const extent = Math.max(innerRadius, ...radii) + electronRadius + 1;
  const hasSymbol = symbol.lines.length > 0;
  const atom: Layer = {
    shapes: [
      { path: traceCircle(CENTRE, 5), fill: hasSymbol ? undefined : 'textMuted' },
      { path: radii.map(radius => traceCircle(CENTRE, radius)).join(''), stroke: 'inputBorder' },
      ...drawElectrons(listElectrons(particle, radii, electronRadius * 3.2), electronRadius),
    ],
    labels: hasSymbol ? [symbol] : [],
  };
  const brackets = particle.charge ? drawBrackets(particle.charge, extent + 3) : undefined;
  const bounds = brackets?.bounds ?? createSquare(CENTRE, extent);
  return {
    picture: cropLayer(mergeLayers(brackets ? [atom, brackets] : [atom]), bounds),
    axisY: -bounds.y,
    label: particle.label,
  };
}

export function layOutElectronShells(
  { particles }: FigureOfKind<'electronShells'>,
  width: number,
): Scene {
  const createTiles = (shellSpacing: number): Tile[] =>
    particles.map(particle => createParticleTile(particle, shellSpacing));
  const shellSpacing = SHELL_SPACINGS.find(
    spacing => measureRow(createTiles(spacing), width) <= width,
  );
  return arrangeTiles(createTiles(shellSpacing ?? WRAPPED_SHELL_SPACING), width);
}
