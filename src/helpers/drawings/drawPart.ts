import type { DrawingPart, Pair, PathShape, Shape } from '../../types/drawings';
import { createTextLine, MIN_FONT_SIZE } from './createTextLine';
import { drawArrow } from './drawArrow';
import {
  drawCondenser,
  drawFilterFunnel,
  drawPowerSupply,
  drawStand,
  drawThermometer,
  drawTubing,
} from './drawEquipment';
import { drawBurner, drawFlame, drawTripod } from './drawHeating';
import { drawBubbles, drawParticles } from './drawParticles';
import { drawVessel } from './drawVessel';
import {
  createPath,
  parsePoints,
  traceCircles,
  traceRectangle,
  traceRoundedLine,
} from './pathData';

const EQUIPMENT_DRAWERS = {
  burner: drawBurner,
  tripod: drawTripod,
  stand: drawStand,
  thermometer: drawThermometer,
  condenser: drawCondenser,
  filterFunnel: drawFilterFunnel,
  powerSupply: drawPowerSupply,
};

function transformShapes(
  shapes: PathShape[],
  placement: { at: Pair; rotation?: number },
): PathShape[] {
  const transform = `translate(${placement.at.join(' ')}) rotate(${placement.rotation ?? 0})`;
  return shapes.map(shape => ({ ...shape, transform }));
}

export function drawPart(part: DrawingPart): Shape[] {
  switch (part.kind) {
    case 'path':
      return [part];
    case 'rectangle': {
      const { kind, at, size, radius, ...paint } = part;
      return [createPath(traceRectangle(at, size, radius), paint)];
    }
    case 'circles': {
      const { kind, centres, radius, ...paint } = part;
      return [createPath(traceCircles(parsePoints(centres), radius), paint)];
    }
    case 'text':
      return [
        createTextLine(part.text, part.at, part.fontSize ?? MIN_FONT_SIZE, part.colour ?? 'text'),
      ];
    case 'panel':
      return [createPath(traceRectangle(part.at, part.size, 10), { fill: 'surfaceMuted' })];
    case 'particles':
      return drawParticles(part);
    case 'bubbles':
      return drawBubbles(parsePoints(part.centres));
    case 'arrow':
      return drawArrow(part);
    case 'tubing':
      return drawTubing(traceRoundedLine(parsePoints(part.points), 8));
    case 'flame':
      return transformShapes(drawFlame(part.size, part.colour), part);
    case 'beaker':
    case 'conicalFlask':
    case 'roundFlask':
    case 'testTube':
    case 'cylinder':
    case 'basin':
      return transformShapes(drawVessel(part), part);
    default:
      return transformShapes(EQUIPMENT_DRAWERS[part.kind](part.size), part);
  }
}
