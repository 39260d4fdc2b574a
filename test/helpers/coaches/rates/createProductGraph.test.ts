import { createProductGraph } from '../../../../src/helpers/coaches/rates/createProductGraph';

it.each([0.125, 0.99, 7.92, 370])('at rate %d both curves end at the same point', rate => {
  const { series, xAxis } = createProductGraph(rate);

  expect(series.map(({ points }) => points.at(-1))).toEqual([
    [xAxis.max, 1],
    [xAxis.max, 1],
  ]);
});

it.each([0.125, 2, 370])(
  'at rate %d the starting gradient is that multiple of the baseline’s',
  rate => {
    const [gradient, baselineGradient] = createProductGraph(rate).series.map(
      ({ points: [, [time, amount]] }) => amount / time,
    );

    expect(gradient / baselineGradient).toBeCloseTo(rate);
  },
);
