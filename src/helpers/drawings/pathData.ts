import type { Paint, Pair, PathShape } from '../../types/drawings';

export function createPath(d: string, paint: Paint): PathShape {
  return { ...paint, kind: 'path', d };
}

export function parsePoints(pointList: string): Pair[] {
  return pointList.split(' ').map(point => {
    const [x, y] = point.split(',');
    return [Number(x), Number(y)];
  });
}

export function formatPoint([x, y]: Pair): string {
  return `${Math.round(x * 100) / 100},${Math.round(y * 100) / 100}`;
}

export function measureDistance(start: Pair, end: Pair): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** The point `distance` from `start` towards `end`, moved `offset` clockwise of that direction. */
export function getPointTowards(start: Pair, end: Pair, distance: number, offset = 0): Pair {
  const length = measureDistance(start, end);
  const unitX = (end[0] - start[0]) / length;
  const unitY = (end[1] - start[1]) / length;
  return [
    start[0] + unitX * distance - unitY * offset,
    start[1] + unitY * distance + unitX * offset,
  ];
}

export function traceCircles(centres: Pair[], radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return centres
    .map(
      ([x, y]) => `M${formatPoint([x - radius, y])}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`,
    )
    .join('');
}

export function traceRectangle([x, y]: Pair, [width, height]: Pair, radius = 0): string {
  const arc = `a${radius},${radius} 0 0 1`;
  return (
    `M${x + radius},${y}H${x + width - radius}${arc} ${radius},${radius}` +
    `V${y + height - radius}${arc} ${-radius},${radius}` +
    `H${x + radius}${arc} ${-radius},${-radius}V${y + radius}${arc} ${radius},${-radius}Z`
  );
}

/** A polyline whose corners are rounded by up to `maxRadius`, as far as the segments allow. */
export function traceRoundedLine(points: Pair[], maxRadius: number): string {
  const segments = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next) {
      return `${previous ? 'L' : 'M'}${formatPoint(point)}`;
    }
    const [entry, exit] = [previous, next].map(neighbour => {
      // A segment between two corners is shared by both of their curves.
      const share = neighbour === points[0] || neighbour === points[points.length - 1] ? 1 : 0.5;
      const radius = Math.min(maxRadius, measureDistance(point, neighbour) * share);
      return formatPoint(getPointTowards(point, neighbour, radius));
    });
    return `L${entry}Q${formatPoint(point)} ${exit}`;
  });
  return segments.join('');
}

/** Evenly spaced horizontal scale marks that start at `x`, every second one shorter. */
export function traceScale(x: number, top: number, bottom: number, length: number): string {
  const spacing = 6;
  return Array.from(
    { length: Math.floor((bottom - top) / spacing) + 1 },
    (_, index) => `M${x},${top + index * spacing}h${index % 2 === 0 ? length : length * 0.6}`,
  ).join('');
}
