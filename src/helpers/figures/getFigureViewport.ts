import { clampValue } from './geometry';

/** The width inside a figure card on a 320-wide screen. Every figure must fit in it. */
export const MIN_LAYOUT_WIDTH = 254;

const PREFERRED_LAYOUT_WIDTH = 300;
const MAX_LAYOUT_WIDTH = 360;
const TYPICAL_LAYOUT_HEIGHT = 260;
const MAX_WINDOW_HEIGHT_FRACTION = 0.55;
const MAX_ZOOM = 1.4;

type Conditions = { width: number; windowHeight: number; fontScale: number; textScale: number };

/**
 * A figure is laid out at `layoutWidth` and magnified by `zoom`. The zoom rises with the available
 * width and the system's text size, and is limited so that a typical figure fits the window.
 */
export function getFigureViewport({ width, windowHeight, fontScale, textScale }: Conditions): {
  layoutWidth: number;
  zoom: number;
} {
  const automaticZoom = Math.min(
    width / PREFERRED_LAYOUT_WIDTH,
    (windowHeight * MAX_WINDOW_HEIGHT_FRACTION) / TYPICAL_LAYOUT_HEIGHT,
    MAX_ZOOM * textScale,
  );
  const zoom = Math.min(Math.max(1, automaticZoom, fontScale), width / MIN_LAYOUT_WIDTH);
  return { layoutWidth: clampValue(width / zoom, MIN_LAYOUT_WIDTH, MAX_LAYOUT_WIDTH), zoom };
}
