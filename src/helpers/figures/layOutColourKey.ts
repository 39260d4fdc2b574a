import type { FigureOfKind, SubstanceColour } from '../../types/figures';
import type { Scene, Shape } from '../../types/scene';
import { arrangeTiles } from './arrangeTiles';
import { getBoundingBox } from './geometry';
import { cropLayer } from './layers';
import { traceBox, traceCircle } from './paths';

const MAX_TILE_WIDTH = 76;
const TILE_GAP = 8;
const PICTURE_HEIGHT = 76;
const BACKDROP = { x: -25, y: -7, width: 50, height: PICTURE_HEIGHT + 14 };

// Every path is centred on x = 0.
const FLAME_PATH =
  'M2 1C3 14 17 24 17 39C17 50 9 57 0 57C-9 57 -17 50 -17 39C-17 31 -12 27 -10 20C-7 22 -6 25 -6 27C-2 20 -4 9 2 1Z';
const FLAME_CORE_PATH = 'M0 34C3 40 7 43 7 49C7 54 3 57 0 57C-3 57 -7 54 -7 49C-7 43 -3 40 0 34Z';
const BURNER_PATH = 'M-8 60H8V64H6V75H-6V64H-8Z';
const TUBE_PATH = 'M-16 2H16M-13 2V62A13 13 0 0 0 13 62V2';
const LIQUID_PATH = 'M-13 22Q0 28 13 22V62A13 13 0 0 1 -13 62Z';
const SEDIMENT_PATH = 'M-13 52Q-9 46 -5 50Q0 44 5 49Q9 46 13 51V62A13 13 0 0 1 -13 62Z';
const HIGHLIGHT_PATH = 'M-7.5 32V58';
const SPECKS = [
  { x: -6, y: 32 },
  { x: 5, y: 31 },
  { x: 0, y: 37 },
  { x: -7, y: 42 },
  { x: 7, y: 40 },
];

type ColourKey = FigureOfKind<'colourKey'>;

function drawSample(shape: ColourKey['shape'], substance: SubstanceColour): Shape[] {
  const fill = { substance };
  const tube: Shape = { path: TUBE_PATH, stroke: 'textMuted', strokeWidth: 1.75 };
  switch (shape) {
    case 'flame':
      return [
        { path: FLAME_PATH, stroke: 'inputBorder', opacity: 0.5 },
        { path: FLAME_PATH, fill },
        { path: FLAME_CORE_PATH, fill: { substance: 'white' }, opacity: 0.45 },
        { path: BURNER_PATH, fill: 'inputBorder' },
      ];
    case 'solution':
      return [
        { path: LIQUID_PATH, fill, stroke: 'inputBorder' },
        { path: HIGHLIGHT_PATH, stroke: { substance: 'white' }, strokeWidth: 2.5, opacity: 0.45 },
        tube,
      ];
    case 'precipitate':
      return [
        // A white precipitate is only visible against a dark background.
        { path: traceBox(BACKDROP, 12), fill: { substance: 'black' }, opacity: 0.85 },
        { path: LIQUID_PATH, fill: 'onHero', opacity: 0.14 },
        {
          path: SEDIMENT_PATH + SPECKS.map(speck => traceCircle(speck, 2)).join(''),
          fill,
          stroke: substance === 'black' ? 'onHeroMuted' : undefined,
        },
        { ...tube, stroke: 'onHeroMuted' },
      ];
  }
}

export function layOutColourKey({ shape, items }: ColourKey, width: number): Scene {
  const columnCount = items.length <= 4 ? items.length : 3;
  const tileWidth = Math.min(Math.floor(width / columnCount) - TILE_GAP * 2, MAX_TILE_WIDTH);
  const cell = { x: -tileWidth / 2, y: 0, width: tileWidth, height: PICTURE_HEIGHT };
  const bounds = shape === 'precipitate' ? getBoundingBox([cell, BACKDROP]) : cell;
  const tiles = items.map(({ label, colour }) => ({
    picture: cropLayer({ shapes: drawSample(shape, colour), labels: [] }, bounds),
    label,
    detail: colour,
  }));
  return arrangeTiles(tiles, width);
}
