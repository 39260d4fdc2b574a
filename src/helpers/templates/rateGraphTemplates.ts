import type { FigureOfKind } from '../../types/figures';
import { listIndexes } from '../figures/geometry';
import { removeResidue } from '../numbers/rounding';
import { defineTemplate } from './defineTemplate';
import { formatWorking, pickMultiple } from './measurements';

type Graph = FigureOfKind<'lineGraph'>;
type Point = [seconds: number, volumeCm3: number];

const TIME_STEP_COUNT = 6;
const MAX_VOLUME_CM3 = 80;
const SAMPLES_PER_TIME_STEP = 4;
const READING_TOLERANCE_PCT = 5;
const TIME_STEPS_SECONDS = [10, 20, 30];

const GAS_REACTIONS = [
  'hydrogen made when magnesium reacts with dilute acid',
  'carbon dioxide made when marble chips react with dilute acid',
  'oxygen made when hydrogen peroxide decomposes',
];

/** The volume at each time step. Every value is on a grid line, so that a phone can show it. */
const VOLUME_CURVES_CM3 = [
  [0, 30, 50, 65, 75, 80, 80],
  [0, 25, 45, 60, 70, 75, 75],
  [0, 35, 55, 65, 70, 70, 70],
  [0, 25, 40, 50, 55, 55, 55],
  [0, 30, 45, 55, 60, 60, 60],
  [0, 20, 35, 45, 50, 50, 50],
];

function createGraph(stepSeconds: number, description: string, series: Graph['series']): Graph {
  return {
    kind: 'lineGraph',
    description,
    xAxis: { label: 'Time (s)', min: 0, max: TIME_STEP_COUNT * stepSeconds, step: stepSeconds },
    yAxis: { label: 'Volume of gas (cm³)', min: 0, max: MAX_VOLUME_CM3, step: 10 },
    series,
  };
}

function describePoint([seconds, volumeCm3]: Point): string {
  return `${volumeCm3} cm³ at ${seconds} s`;
}

export const RATE_GRAPH_TEMPLATES = [
  defineTemplate({
    id: 'mean-rate-from-graph',
    specRef: '4.6.1.1',
    noteId: 'reading-rate-graphs',
    practicalId: 'rp5',
    difficulty: 2,
    createDraft(random) {
      const reaction = random.pickItem(GAS_REACTIONS);
      const stepSeconds = random.pickItem(TIME_STEPS_SECONDS);
      const points = random
        .pickItem(VOLUME_CURVES_CM3)
        .map((volumeCm3, index): Point => [index * stepSeconds, volumeCm3]);
      const [startSeconds, startCm3] = random.pickItem(points.slice(0, 3));
      const [endSeconds, endCm3] = random.pickItem(points.slice(3, 5));
      const gasCm3 = endCm3 - startCm3;
      const seconds = endSeconds - startSeconds;
      return {
        context: [`The graph shows the volume of ${reaction}.`],
        task: `Determine the mean rate of reaction between ${startSeconds} s and ${endSeconds} s.`,
        figure: createGraph(
          stepSeconds,
          `A curve that rises and levels off, through ${points.map(describePoint).join(', ')}.`,
          [{ style: 'curve', points }],
        ),
        correct: gasCm3 / seconds,
        unit: 'cm³/s',
        significantFigures: 2,
        tolerancePct: READING_TOLERANCE_PCT,
        steps: [
          `Read the curve: ${describePoint([startSeconds, startCm3])} and ${describePoint([endSeconds, endCm3])}.`,
          `Gas made = ${endCm3} − ${startCm3} = ${gasCm3} cm³`,
          `Time taken = ${endSeconds} − ${startSeconds} = ${seconds} s`,
          `Mean rate = ${gasCm3} ÷ ${seconds} = ${formatWorking(gasCm3 / seconds)} cm³/s`,
        ],
        errors: [
          [seconds / gasCm3, 'You divided the time by the volume. Rate is volume ÷ time.'],
          startSeconds > 0 && [
            endCm3 / endSeconds,
            `That is the mean rate from 0 s. Subtract the readings at ${startSeconds} s first.`,
          ],
          startSeconds > 0 && [
            endCm3 / seconds,
            `Subtract the gas that had already been made by ${startSeconds} s.`,
          ],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'rate-from-tangent',
    specRef: '4.6.1.1',
    noteId: 'rate-from-a-tangent',
    tier: 'higher',
    difficulty: 3,
    createDraft(random) {
      const reaction = random.pickItem(GAS_REACTIONS);
      const stepSeconds = random.pickItem(TIME_STEPS_SECONDS);
      const contactSeconds = random.pickInteger(2, 3) * stepSeconds;
      const interceptCm3 = pickMultiple(random, [15, 30], 5);
      const endSeconds = random.pickInteger(4, TIME_STEP_COUNT) * stepSeconds;
      const endCm3 = pickMultiple(random, [60, MAX_VOLUME_CM3], 10);
      const riseCm3 = endCm3 - interceptCm3;
      const rate = riseCm3 / endSeconds;
      // The curve is the parabola through the origin that has this tangent, flat after its peak.
      const finishSeconds = contactSeconds + (rate * contactSeconds ** 2) / (2 * interceptCm3);
      const getVolumeCm3 = (elapsedSeconds: number): number => {
        const seconds = Math.min(elapsedSeconds, finishSeconds);
        return interceptCm3 * (1 - (1 - seconds / contactSeconds) ** 2) + rate * seconds;
      };
      const isOffGraph =
        finishSeconds > TIME_STEP_COUNT * stepSeconds ||
        getVolumeCm3(finishSeconds) > MAX_VOLUME_CM3;
      if (isOffGraph) {
        return undefined;
      }
      const curve = listIndexes(TIME_STEP_COUNT * SAMPLES_PER_TIME_STEP + 1).map((index): Point => {
        const seconds = (index * stepSeconds) / SAMPLES_PER_TIME_STEP;
        return [seconds, removeResidue(getVolumeCm3(seconds))];
      });
      const tangent: Point[] = [
        [0, interceptCm3],
        [endSeconds, endCm3],
      ];
      const tangentText = tangent.map(describePoint).join(' to ');
      return {
        context: [
          `The graph shows the volume of ${reaction}. The dashed line is the tangent at ${contactSeconds} s.`,
        ],
        task: `Determine the rate of reaction at ${contactSeconds} s.`,
        figure: createGraph(
          stepSeconds,
          `A curve that rises and levels off. Its tangent runs from ${tangentText}.`,
          [
            { style: 'curve', points: curve },
            { style: 'guide', points: tangent },
          ],
        ),
        correct: rate,
        unit: 'cm³/s',
        significantFigures: 2,
        tolerancePct: READING_TOLERANCE_PCT,
        steps: [
          `The rate is the gradient of the tangent, which runs from ${tangentText}.`,
          `Change in volume = ${endCm3} − ${interceptCm3} = ${riseCm3} cm³`,
          `Rate = ${riseCm3} ÷ ${endSeconds} = ${formatWorking(rate)} cm³/s`,
        ],
        errors: [
          [
            getVolumeCm3(contactSeconds) / contactSeconds,
            `That is the mean rate for the first ${contactSeconds} s. Find the gradient of the tangent.`,
          ],
          [endCm3 / endSeconds, 'The tangent does not start at zero. Use the change in volume.'],
          [1 / rate, 'Your gradient is upside down. Divide the change in volume by the time.'],
        ],
      };
    },
  }),
];
