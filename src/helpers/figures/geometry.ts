import type { Box, Point } from '../../types/scene';

export type Scale = (value: number) => number;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Maps `domain` linearly onto `range`. A domain of zero length maps to the middle of the range. */
export function createScale([min, max]: [number, number], [start, end]: [number, number]): Scale {
  return value => start + (end - start) * (max === min ? 0.5 : (value - min) / (max - min));
}

/** Angles are clockwise from the positive x axis, because y increases downwards. */
export function offsetPoint(origin: Point, angleDegrees: number, distance: number): Point {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  return {
    x: origin.x + Math.cos(angleRadians) * distance,
    y: origin.y + Math.sin(angleRadians) * distance,
  };
}

export function getBoundingBox(boxes: Box[]): Box {
  if (boxes.length === 0) {
    return { x: 0, y: 0, width: 0, height: 0 };
  }
  const x = Math.min(...boxes.map(box => box.x));
  const y = Math.min(...boxes.map(box => box.y));
  return {
    x,
    y,
    width: Math.max(...boxes.map(box => box.x + box.width)) - x,
    height: Math.max(...boxes.map(box => box.y + box.height)) - y,
  };
}

export function createSquare(centre: Point, halfSide: number): Box {
  return {
    x: centre.x - halfSide,
    y: centre.y - halfSide,
    width: halfSide * 2,
    height: halfSide * 2,
  };
}

/** Boxes that are closer than `gap` count as overlapping. */
export function areBoxesOverlapping(first: Box, second: Box, gap: number): boolean {
  return (
    first.x < second.x + second.width + gap &&
    second.x < first.x + first.width + gap &&
    first.y < second.y + second.height + gap &&
    second.y < first.y + first.height + gap
  );
}

export function isBoxInside(box: Box, bounds: Box): boolean {
  return (
    box.x >= bounds.x &&
    box.y >= bounds.y &&
    box.x + box.width <= bounds.x + bounds.width &&
    box.y + box.height <= bounds.y + bounds.height
  );
}
