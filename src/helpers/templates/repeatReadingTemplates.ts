import type { FigureOfKind } from '../../types/figures';
import type { Unit } from '../../types/units';
import { listIndexes, sumValues } from '../figures/geometry';
import { formatQuantity } from '../units/formatQuantity';
import type { DraftError } from './completeDraft';
import { createTable } from './createTable';
import { defineTemplate } from './defineTemplate';
import { createMeasurement, formatWorking, pickMeasurement, type Range } from './measurements';

type Experiment = { method: string; quantity: string; heading: string; unit: Unit; range: Range };

const EXPERIMENTS: Experiment[] = [
  {
    method: 'times how long a strip of magnesium takes to react completely with acid',
    quantity: 'time',
    heading: 'Time (s)',
    unit: 's',
    range: [40, 75],
  },
  {
    method: 'measures the volume of gas that marble chips and acid make in one minute',
    quantity: 'volume',
    heading: 'Volume (cm³)',
    unit: 'cm³',
    range: [35, 70],
  },
  {
    method: 'times how long a cloudy reaction mixture takes to hide a cross',
    quantity: 'time',
    heading: 'Time (s)',
    unit: 's',
    range: [45, 90],
  },
];

const TEMPERATURE_CHANGES = [
  { mixture: 'zinc powder to copper sulfate solution', change: 'rise', sign: 1 },
  { mixture: 'magnesium to dilute hydrochloric acid', change: 'rise', sign: 1 },
  { mixture: 'citric acid to sodium hydrogencarbonate solution', change: 'fall', sign: -1 },
];

function createTrialTable(
  { heading, quantity }: Experiment,
  readings: number[],
): FigureOfKind<'table'> {
  return createTable(
    `The ${quantity} measured in each trial.`,
    ['Trial', heading],
    readings.map((reading, index) => [String(index + 1), String(reading)]),
  );
}

export const REPEAT_READING_TEMPLATES = [
  defineTemplate({
    id: 'mean-without-anomaly',
    specRef: '4.3.1.4',
    noteId: 'mean-and-uncertainty',
    difficulty: 2,
    assessmentObjective: 3,
    createDraft(random) {
      const experiment = random.pickItem(EXPERIMENTS);
      const { method, quantity, unit, range } = experiment;
      const centre = random.pickInteger(...range);
      const anomaly = centre + random.pickItem([-1, 1]) * random.pickInteger(13, 19);
      const readings = listIndexes(4).map(() => centre + random.pickInteger(-2, 2));
      const trials = random.shuffleItems([...readings, anomaly]);
      const total = sumValues(readings);
      return {
        context: [`A student ${method}. The table shows five trials.`],
        task: `Calculate the mean ${quantity}, leaving out any anomalous result.`,
        figure: createTrialTable(experiment, trials),
        correct: total / 4,
        unit,
        decimalPlaces: 1,
        tolerancePct: 0,
        steps: [
          `${formatQuantity(String(anomaly), unit)} is far from the other results, so leave it out.`,
          `Total = ${trials.filter(trial => trial !== anomaly).join(' + ')} = ${total}`,
          `Mean = ${total} ÷ 4 = ${total / 4} ${unit}`,
        ],
        errors: [
          [(total + anomaly) / 5, `You included ${anomaly}, which is anomalous. Leave it out.`],
          [total / 5, 'You added four results, so divide by 4.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'uncertainty-from-range',
    specRef: '4.3.1.4',
    noteId: 'mean-and-uncertainty',
    difficulty: 2,
    assessmentObjective: 3,
    createDraft(random) {
      const experiment = random.pickItem(EXPERIMENTS);
      const lowest = random.pickInteger(...experiment.range);
      const range = random.pickInteger(3, 7);
      const highest = lowest + range;
      const innerReadings = [lowest + 1, highest - 1, random.pickInteger(lowest + 1, highest - 1)];
      const readings = random.shuffleItems([lowest, highest, ...innerReadings]);
      return {
        context: [`A student ${experiment.method}. None of the five results is anomalous.`],
        task: 'Use the range to estimate the uncertainty in the mean, without the ± sign.',
        figure: createTrialTable(experiment, readings),
        correct: range / 2,
        unit: experiment.unit,
        tolerancePct: 0,
        steps: [
          `Range = ${highest} − ${lowest} = ${range} ${experiment.unit}`,
          `Uncertainty is half the range: ${range} ÷ 2 = ${range / 2} ${experiment.unit}`,
        ],
        errors: [
          [range, 'That is the whole range. The uncertainty is half of it.'],
          [sumValues(readings) / 5, 'That is the mean. The uncertainty is half the range.'],
          [range / 5, 'Divide the range by 2, not by the number of results.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'mean-temperature-change',
    specRef: '4.5.1.1',
    noteId: 'measuring-temperature-changes',
    practicalId: 'rp4',
    difficulty: 2,
    assessmentObjective: 3,
    createDraft(random) {
      const { mixture, change, sign } = random.pickItem(TEMPERATURE_CHANGES);
      const typicalChange = random.pickInteger(4, sign > 0 ? 16 : 8);
      const trials = listIndexes(3).map(() => {
        const start = pickMeasurement(random, [19, 22], 1);
        const magnitude = pickMeasurement(random, [typicalChange, typicalChange + 0.8], 1);
        return {
          start,
          magnitude,
          end: createMeasurement(start.value + sign * magnitude.value, 1),
        };
      });
      const total = sumValues(trials.map(({ magnitude }) => magnitude.value));
      return {
        context: [`A student adds ${mixture} in an insulated cup, in three trials.`],
        task: `Calculate the mean ${change} in temperature${sign > 0 ? '' : ', as a positive number'}.`,
        figure: createTable(
          'The temperature before and after the reaction in each trial.',
          ['Trial', 'Start (°C)', 'End (°C)'],
          trials.map(({ start, end }, index) => [String(index + 1), start.text, end.text]),
        ),
        correct: total / 3,
        unit: '°C',
        decimalPlaces: 1,
        tolerancePct: 0,
        steps: [
          ...trials.map(({ start, end, magnitude }, index) => {
            const [higher, lower] = sign > 0 ? [end, start] : [start, end];
            return `Trial ${index + 1}: ${higher.text} − ${lower.text} = ${magnitude.text} °C`;
          }),
          `Mean = (${trials.map(({ magnitude }) => magnitude.text).join(' + ')}) ÷ 3 = ${formatWorking(total / 3)} °C`,
        ],
        errors: [
          [
            sumValues(trials.map(({ end }) => end.value)) / 3,
            `That is the mean end temperature. Find the ${change} in each trial first.`,
          ],
          [total, 'That is the total. Divide it by the number of trials.'],
          ...trials.map(({ magnitude }): DraftError => [
            magnitude.value,
            `That is the ${change} in one trial. Find the mean of all three.`,
          ]),
        ],
      };
    },
  }),
];
