/** A smaller gain in text size does not justify scrolling sideways. */
const MIN_ENLARGEMENT_RATIO = 1.25;

type Conditions = {
  /** The scale at which the canvas fills the available width. */
  maxFittedScale: number;
  preferredScale: number;
  fontScale: number;
};

/** `enlargedScale` is defined only if `fontScale` needs a canvas well beyond the available width. */
export function getCanvasScales({ maxFittedScale, preferredScale, fontScale }: Conditions): {
  fittedScale: number;
  enlargedScale?: number;
} {
  const fittedScale = Math.min(Math.max(preferredScale, fontScale), maxFittedScale);
  const needsEnlargement = fontScale > Math.max(1, fittedScale) * MIN_ENLARGEMENT_RATIO;
  return { fittedScale, enlargedScale: needsEnlargement ? fontScale : undefined };
}
