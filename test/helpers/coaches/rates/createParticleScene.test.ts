import { createKeyframes } from '../../../../src/helpers/coaches/rates/createKeyframes';
import { createParticleScene } from '../../../../src/helpers/coaches/rates/createParticleScene';
import {
  BOX_HEIGHT,
  BOX_WIDTH,
  layOutPieces,
  listGrainCentres,
} from '../../../../src/helpers/coaches/rates/particleBox';
import { BASELINE_CONDITIONS } from '../../../../src/helpers/coaches/rates/rateFactors';
import { listRateConditions } from '../../../support/listRateConditions';

const SCENES = listRateConditions().map(conditions => ({
  conditions,
  ...createParticleScene(conditions),
}));

function createScene(changes) {
  return createParticleScene({ ...BASELINE_CONDITIONS, ...changes });
}

function countOutcomes({ paths }, ...outcomes) {
  return paths.flatMap(path => path.bounces).filter(({ outcome }) => outcomes.includes(outcome))
    .length;
}

it('makes the particle count proportional to concentration', () => {
  expect([0, 1, 2, 3].map(concentration => createScene({ concentration }).paths.length)).toEqual([
    4, 8, 16, 32,
  ]);
});

it('speeds the same particles up with temperature', () => {
  const scene = createScene({ temperature: 3 });

  expect(scene.relativeSpeed).toBe(1.21);
  expect(scene.paths).toHaveLength(16);
});

it('splits the same mass of solid into more pieces', () => {
  expect([0, 1, 2].map(index => layOutPieces(index).length)).toEqual([1, 4, 16]);
  expect([0, 1, 2].map(index => listGrainCentres(index).length)).toEqual([16, 16, 16]);
});

it('has more collisions with smaller pieces', () => {
  const [lump, granules, powder] = [0, 1, 2].map(surfaceArea =>
    countOutcomes(createScene({ surfaceArea }), 'failed', 'successful'),
  );

  expect(granules).toBeGreaterThan(lump * 1.5);
  expect(powder).toBeGreaterThan(granules * 1.5);
});

it('has the same collisions with a catalyst, but more successes', () => {
  const [baseline, catalysed] = [0, 1].map(catalyst => createScene({ catalyst }));

  expect(countOutcomes(catalysed, 'failed', 'successful')).toBe(
    countOutcomes(baseline, 'failed', 'successful'),
  );
  expect(countOutcomes(catalysed, 'successful')).toBeGreaterThan(
    countOutcomes(baseline, 'successful'),
  );
});

it('shows some successes and more failures in all conditions', () => {
  for (const scene of SCENES) {
    expect(countOutcomes(scene, 'successful')).toBeGreaterThan(0);
    expect(countOutcomes(scene, 'failed')).toBeGreaterThan(countOutcomes(scene, 'successful'));
  }
});

it('closes every path and keeps it inside the box', () => {
  for (const { bounces } of SCENES.flatMap(({ paths }) => paths)) {
    expect(bounces.at(-1)).toEqual({ ...bounces[0], time: 1 });
    expect(bounces.every(({ x, y }) => x > 0 && x < BOX_WIDTH && y > 0 && y < BOX_HEIGHT)).toBe(
      true,
    );
  }
});

it('gives Animated input ranges that never decrease', () => {
  const ranges = SCENES.flatMap(({ paths }) => paths)
    .flatMap(({ bounces }) => Object.values(createKeyframes(bounces, 1)))
    .map(({ inputRange }) => inputRange);

  expect(ranges.filter(range => range.some((time, index) => time < range[index - 1]))).toEqual([]);
  expect(ranges.filter(([first, second]) => first === second)).toEqual([]);
});
