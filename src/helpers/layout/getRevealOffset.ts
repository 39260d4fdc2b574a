/** Room for the field's label. */
const TOP_MARGIN = 56;
/** Room for the keys and the message that follow a field. */
const BOTTOM_MARGIN = 160;

type Viewport = { offset: number; height: number };
type Field = { top: number; height: number };

/** Returns the scroll offset nearest to `viewport.offset` that shows `field` with its margins. */
export function getRevealOffset(viewport: Viewport, field: Field): number {
  const spareHeight = Math.max(0, viewport.height - field.height);
  const maxOffset = field.top - Math.min(TOP_MARGIN, spareHeight / 2);
  const minOffset = field.top + BOTTOM_MARGIN - spareHeight;
  return Math.max(0, Math.min(maxOffset, Math.max(minOffset, viewport.offset)));
}
