import { positionShellElectrons } from '../../../src/helpers/figures/electrons';

it.each([
  [1, 0],
  [4, 0],
  [5, 1],
  [6, 2],
  [7, 3],
  [8, 4],
])('draws %d outer electrons with %d pairs', (electronCount, pairCount) => {
  const positions = positionShellElectrons(electronCount, {
    radius: 30,
    isFirst: false,
    pairSpacing: 10,
  });

  const pairs = positions.flatMap((first, index) =>
    positions
      .slice(0, index)
      .filter(second => Math.hypot(first.x - second.x, first.y - second.y) <= 10),
  );

  expect(positions).toHaveLength(electronCount);
  expect(pairs).toHaveLength(pairCount);
});
