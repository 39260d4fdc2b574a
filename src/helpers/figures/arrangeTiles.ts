import type { Label, Layer, Scene, Shape } from '../../types/scene';
import { sumValues } from './geometry';
import { anchorLabel, BOLD_STYLE, createLabel, MUTED_STYLE } from './labels';
import { mergeLayers, stackScenes, translateLayer } from './layers';
import { measureLongestWord } from './measureText';
import { traceBox } from './paths';

const MIN_GAP = 8;
const MAX_GAP = 24;
const PREFIX_GAP = 7;
const CAPTION_GAP = 7;
const ROW_GAP = 20;
const MAX_PREFIX_WIDTH = 64;
const BADGE_WIDTH = 28;
const PREFIX_STYLE = { ...BOLD_STYLE, fontSize: 15 };

/** One of several pictures in a figure, with its own caption. */
export type Tile = {
  picture: Scene;
  /** The height within `picture` that lines up across a row. The default is its middle. */
  axisY?: number;
  prefix?: string;
  label?: string;
  detail?: string;
};

function createPrefix({ prefix = '' }: Tile): Label {
  return createLabel(prefix.replace(' ', '\u00a0\u00a0'), PREFIX_STYLE, MAX_PREFIX_WIDTH);
}

function measurePrefix(tile: Tile): number {
  return tile.prefix === undefined ? 0 : createPrefix(tile).width + PREFIX_GAP;
}

function measureBody(tile: Tile, maxWidth: number): number {
  const captionWidth = Math.max(
    measureLongestWord(tile.label ?? '', BOLD_STYLE),
    measureLongestWord(tile.detail ?? '', MUTED_STYLE),
  );
  return Math.max(tile.picture.width, Math.min(captionWidth, maxWidth - measurePrefix(tile)));
}

/** The least width that `tiles` need side by side. */
export function measureRow(tiles: Tile[], maxWidth: number): number {
  const widths = tiles.map(tile => measurePrefix(tile) + measureBody(tile, maxWidth));
  return sumValues(widths) + MIN_GAP * (tiles.length - 1);
}

function packRows(tiles: Tile[], maxWidth: number, maxTileCount: number): Tile[][] {
  const rows: Tile[][] = [];
  for (const tile of tiles) {
    const row = rows[rows.length - 1];
    if (row && row.length < maxTileCount && measureRow([...row, tile], maxWidth) <= maxWidth) {
      row.push(tile);
    } else {
      rows.push([tile]);
    }
  }
  return rows;
}

/** An equation that needs several rows breaks at its arrow first; other rows are evened out. */
function splitIntoRows(tiles: Tile[], maxWidth: number): Tile[][] {
  const rows = packRows(tiles, maxWidth, tiles.length);
  const arrowIndex = tiles.findIndex((tile, index) => index > 0 && /[→⇌]/.test(tile.prefix ?? ''));
  if (rows.length > 1 && arrowIndex > 0) {
    const sides = [tiles.slice(0, arrowIndex), tiles.slice(arrowIndex)];
    return sides.flatMap(side => splitIntoRows(side, maxWidth));
  }
  const evenRows = packRows(tiles, maxWidth, Math.ceil(tiles.length / rows.length));
  return evenRows.length === rows.length ? evenRows : rows;
}

function getAxisY({ axisY, picture }: Tile): number {
  return axisY ?? picture.height / 2;
}

/** A one-letter label such as P or S sits on a badge, so that it is not read as an atom. */
function drawBadge({ label = '', detail }: Tile, { x, y, width, height }: Label): Shape[] {
  const badge = {
    x: x + (width - BADGE_WIDTH) / 2,
    y: y - 2,
    width: BADGE_WIDTH,
    height: height + 4,
  };
  return /^[A-Z]$/.test(label) && !detail ? [{ path: traceBox(badge, 7), fill: 'border' }] : [];
}

function layOutRow(tiles: Tile[], maxWidth: number): Scene {
  const spareWidth = Math.max(0, maxWidth - measureRow(tiles, maxWidth)) / tiles.length;
  const cells = tiles.map(tile => {
    const minWidth = measureBody(tile, maxWidth);
    const label = createLabel(tile.label ?? '', BOLD_STYLE, minWidth + spareWidth);
    const detail = createLabel(tile.detail ?? '', MUTED_STYLE, minWidth + spareWidth);
    const width = Math.max(tile.picture.width, label.width, detail.width);
    return { tile, label, detail, width, prefix: createPrefix(tile) };
  });
  const usedWidth = sumValues(cells.map(cell => measurePrefix(cell.tile) + cell.width));
  const hasPrefix = tiles.some(tile => tile.prefix !== undefined);
  const gap = hasPrefix
    ? MIN_GAP
    : Math.min((maxWidth - usedWidth) / (tiles.length - 1 || 1), MAX_GAP);
  const axisY = Math.max(
    ...cells.map(cell => Math.max(getAxisY(cell.tile), cell.prefix.height / 2)),
  );
  const depths = cells.map(({ tile, prefix }) =>
    Math.max(tile.picture.height - getAxisY(tile), prefix.height / 2),
  );
  const labelY = axisY + Math.max(...depths) + CAPTION_GAP;
  const detailY = labelY + Math.max(...cells.map(cell => cell.label.height));
  const bottom = detailY + Math.max(...cells.map(cell => cell.detail.height));

  const layers: Layer[] = [];
  let x = 0;
  for (const { tile, label, detail, width, prefix } of cells) {
    const centreX = x + measurePrefix(tile) + width / 2;
    const origin = { x: centreX - tile.picture.width / 2, y: axisY - getAxisY(tile) };
    const caption = anchorLabel(label, 'top', { x: centreX, y: labelY });
    const labels = [
      anchorLabel(prefix, 'right', { x: origin.x - PREFIX_GAP, y: axisY }),
      caption,
      anchorLabel(detail, 'top', { x: centreX, y: detailY }),
    ].filter(({ lines }) => lines.length > 0);
    layers.push(translateLayer(tile.picture, origin), { shapes: drawBadge(tile, caption), labels });
    x = centreX + width / 2 + gap;
  }
  return {
    ...mergeLayers(layers),
    width: x - gap,
    height: bottom === labelY ? labelY - CAPTION_GAP : bottom,
  };
}

/** Arranges tiles in centred rows. The scene exceeds `maxWidth` only if a single tile does. */
export function arrangeTiles(tiles: Tile[], maxWidth: number): Scene {
  return stackScenes(
    splitIntoRows(tiles, maxWidth).map(row => layOutRow(row, maxWidth)),
    ROW_GAP,
  );
}
