import type { ParticlePath, ParticleScene, RateConditions } from '../../../types/rates';
import { listIndexes } from '../../figures/geometry';
import { createSeededRandom } from '../../random/seededRandom';
import { BOX_WIDTH, layOutPieces } from './particleBox';
import { calculateFactorMultipliers, calculateMultipliers } from './rateMultipliers';
import { traceParticle } from './traceParticle';

const BASELINE_PARTICLE_COUNT = 16;
const WALL_MARGIN = 10;
const BASELINE_SUCCESS_FRACTION = 0.2;
/** The drawn fraction approaches this limit, so that most collisions fail in any conditions. */
const MAX_SUCCESS_FRACTION = 0.42;

function getSuccessFraction(energeticShare: number): number {
  const halfSaturationShare = MAX_SUCCESS_FRACTION / BASELINE_SUCCESS_FRACTION - 1;
  return (MAX_SUCCESS_FRACTION * energeticShare) / (energeticShare + halfSaturationShare);
}

/** Spreads `fraction` of the collisions evenly, starting with the first. */
function markSuccesses(paths: ParticlePath[], fraction: number): ParticlePath[] {
  const collisions = paths
    .flatMap(path => path.bounces)
    .filter(({ outcome }) => outcome !== 'wall');
  const successes = new Set(
    collisions.filter(
      (_, index) => Math.floor(index * fraction) > Math.floor((index - 1) * fraction),
    ),
  );
  return paths.map(({ bounces, phase }) => ({
    bounces: bounces.map(bounce =>
      successes.has(bounce) ? { ...bounce, outcome: 'successful' } : bounce,
    ),
    // Starting at the first success puts it in the still picture shown under reduced motion.
    phase: bounces.find(bounce => bounce === collisions[0])?.time ?? phase,
  }));
}

export function createParticleScene(conditions: RateConditions): ParticleScene {
  const pieces = layOutPieces(conditions.surfaceArea);
  const concentration = calculateFactorMultipliers('concentration', conditions.concentration);
  const temperature = calculateFactorMultipliers('temperature', conditions.temperature);
  const random = createSeededRandom('particles');
  const paths = listIndexes(BASELINE_PARTICLE_COUNT * concentration.collisionFrequency).map(() => ({
    bounces: traceParticle(
      random.pickInteger(WALL_MARGIN, BOX_WIDTH - WALL_MARGIN),
      90 + random.pickItem([-1, 1]) * random.pickInteger(20, 65),
      pieces,
    ),
    phase: random.pickInteger(0, 999) / 1000,
  }));
  return {
    paths: markSuccesses(
      paths,
      getSuccessFraction(calculateMultipliers(conditions).energeticShare),
    ),
    relativeSpeed: temperature.collisionFrequency,
  };
}
