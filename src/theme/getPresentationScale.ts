const MIN_PRESENTATION_SCALE = 1.2;
const MAX_PRESENTATION_SCALE = 2;

/** The window that holds two phone-width panes and a question, at a text scale of 1. */
const REFERENCE_WINDOW = { width: 700, height: 480 };

/** Returns the text scale of presentation mode. It is a multiple of 0.1, so a small resize keeps it. */
export function getPresentationScale({ width, height }: { width: number; height: number }): number {
  const ratio = Math.min(width / REFERENCE_WINDOW.width, height / REFERENCE_WINDOW.height);
  const scale = Math.floor(ratio * 10) / 10;
  return Math.min(MAX_PRESENTATION_SCALE, Math.max(MIN_PRESENTATION_SCALE, scale));
}
