import type { Box, Point } from '../../types/scene';
import { offsetPoint } from './geometry';

const ARROWHEAD_LENGTH = 7;

export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function tracePolyline(points: Point[]): string {
  return points.map((point, index) => (index === 0 ? 'M' : 'L') + formatPoint(point)).join('');
}

export function traceHorizontal(y: number, startX: number, endX: number): string {
  return `M${formatPoint({ x: startX, y })}H${endX.toFixed(2)}`;
}

export function traceVertical(x: number, startY: number, endY: number): string {
  return `M${formatPoint({ x, y: startY })}V${endY.toFixed(2)}`;
}

export function traceEllipse({ x, y }: Point, radiusX: number, radiusY: number): string {
  const left = formatPoint({ x: x - radiusX, y });
  const arc = `A${radiusX} ${radiusY} 0 0 0 `;
  return `M${left}${arc}${formatPoint({ x: x + radiusX, y })}${arc}${left}Z`;
}

export function traceCircle(centre: Point, radius: number): string {
  return traceEllipse(centre, radius, radius);
}

export function traceCross(centre: Point, radius: number): string {
  return [45, 135]
    .map(angle => tracePolyline([radius, -radius].map(arm => offsetPoint(centre, angle, arm))))
    .join('');
}

export function traceBox({ x, y, width, height }: Box, cornerRadius = 0): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const arc = `a${radius} ${radius} 0 0 1 `;
  return (
    `M${formatPoint({ x: x + radius, y })}` +
    `H${x + width - radius}${arc}${radius} ${radius}` +
    `V${y + height - radius}${arc}${-radius} ${radius}` +
    `H${x + radius}${arc}${-radius} ${-radius}` +
    `V${y + radius}${arc}${radius} ${-radius}Z`
  );
}

/** The head is at `endY`, and shrinks to fit a short arrow. */
export function traceVerticalArrow(x: number, startY: number, endY: number): string {
  const headLength = Math.min(ARROWHEAD_LENGTH, Math.abs(endY - startY));
  const headY = endY + Math.sign(startY - endY) * headLength;
  return (
    traceVertical(x, startY, endY) +
    tracePolyline([
      { x: x - headLength * 0.6, y: headY },
      { x, y: endY },
      { x: x + headLength * 0.6, y: headY },
    ])
  );
}
