import { listTicks } from '../../../src/helpers/figures/axes';

it.each([
  [{ min: 0, max: 0.3, step: 0.1 }, ['0', '0.1', '0.2', '0.3']],
  [{ min: -1, max: 0.5, step: 0.5 }, ['−1.0', '−0.5', '0', '0.5']],
  [{ min: 0, max: 10 }, []],
  [{ min: 0, max: 10, step: 0 }, []],
])('numbers the axis %j as %j', (axis, expected) => {
  expect(listTicks(axis).map(({ label }) => label.lines[0])).toEqual(expected);
});
