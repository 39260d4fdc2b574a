import type { Layer, Scene, SceneColour, Shape } from '../../types/scene';
import { anchorLabel, createLabel, PLAIN_STYLE } from './labels';
import { mergeLayers, translateLayer } from './layers';

const SERIES_COLOURS: SceneColour[] = ['blue', 'orange', 'green', 'violet', 'pink', 'teal'];

const SAMPLE_GAP = 7;
const ROW_GAP = 4;
const FIRST_LINE_CENTRE_Y = 8;

export type LegendEntry = {
  text: string;
  /** Drawn from x = 0 to `width`, centred on y = 0. */
  sample?: Shape & { width: number };
};

export function getSeriesColour(index: number): SceneColour {
  return SERIES_COLOURS[index % SERIES_COLOURS.length] ?? 'blue';
}

/** Lists one entry below another. The scene is as wide as its longest entry. */
export function layOutLegend(entries: LegendEntry[], maxWidth: number): Scene {
  const layers: Layer[] = [];
  let y = 0;
  let width = 0;
  for (const { text, sample } of entries) {
    const x = sample ? sample.width + SAMPLE_GAP : 0;
    const label = anchorLabel(createLabel(text, PLAIN_STYLE, maxWidth - x), 'topLeft', { x, y: 0 });
    const shapes = sample ? [{ ...sample, offset: { x: 0, y: FIRST_LINE_CENTRE_Y } }] : [];
    layers.push(translateLayer({ shapes, labels: [label] }, { x: 0, y }));
    y += label.height + ROW_GAP;
    width = Math.max(width, x + label.width);
  }
  return { ...mergeLayers(layers), width, height: Math.max(0, y - ROW_GAP) };
}
