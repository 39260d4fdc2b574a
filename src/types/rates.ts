import type { Point } from './scene';

export type RateFactor = 'temperature' | 'concentration' | 'surfaceArea' | 'catalyst';

/** The index of the chosen level of each factor. */
export type RateConditions = Record<RateFactor, number>;

/** Multiples of the baseline. `rate` is the product of the other two. */
export type RateMultipliers = { collisionFrequency: number; energeticShare: number; rate: number };

/** `time` is a fraction of the animation cycle. */
export type Bounce = Point & { time: number; outcome: 'wall' | 'failed' | 'successful' };

/** A closed path, from time 0 to time 1. `phase` is the particle's time when the cycle starts. */
export type ParticlePath = { bounces: Bounce[]; phase: number };

export type ParticleScene = {
  paths: ParticlePath[];
  /** A multiple of the particles' speed at the baseline temperature. */
  relativeSpeed: number;
};
