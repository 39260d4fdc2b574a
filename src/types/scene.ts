import type { SubstanceColour } from './figures';

export type Point = { x: number; y: number };
export type Box = Point & { width: number; height: number };

/** The theme colours that figures use. */
export type SceneColour =
  | 'text'
  | 'textMuted'
  | 'surface'
  | 'surfaceMuted'
  | 'border'
  | 'inputBorder'
  | 'primary'
  | 'onAccent'
  | 'onHero'
  | 'onHeroMuted'
  | 'blue'
  | 'orange'
  | 'green'
  | 'violet'
  | 'pink'
  | 'teal';

/** A theme colour, an observed colour, or the colour of universal indicator at a whole pH. */
export type Paint = SceneColour | { substance: SubstanceColour } | { pH: number };

export type Shape = {
  /** SVG path data. */
  path: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  dash?: number[];
  opacity?: number;
  offset?: Point;
};

export type LabelStyle = { fontSize: number; isBold: boolean; colour: SceneColour };

/** Wrapped text and the box that it occupies. */
export type Label = Box &
  LabelStyle & {
    lines: string[];
    align: 'start' | 'middle' | 'end';
    /** Reads upwards. The box is the one after rotation. */
    isRotated?: boolean;
  };

export type Layer = { shapes: Shape[]; labels: Label[] };

/** A laid-out figure, in pixels from its top left corner. Labels are drawn over shapes. */
export type Scene = Layer & { width: number; height: number };
