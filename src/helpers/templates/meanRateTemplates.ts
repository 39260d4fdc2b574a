import { createTable } from './createTable';
import { defineTemplate } from './defineTemplate';
import { createMeasurement, formatWorking, pickMeasurement, pickMultiple } from './measurements';
import { deriveMolesFromMass } from './sharedWorking';
import type { SubstanceFormula } from './substanceNames';
import { describeAtomicMasses, getSubstance } from './substances';

const SECONDS_PER_MINUTE = 60;
const ACIDS = ['hydrochloric acid', 'nitric acid'];
const SOLIDS: SubstanceFormula[] = ['Mg', 'Zn', 'CaCO₃', 'MgCO₃', 'ZnCO₃'];

export const MEAN_RATE_TEMPLATES = [
  defineTemplate({
    id: 'mean-rate-from-volume',
    specRef: '4.6.1.1',
    noteId: 'mean-rate-of-reaction',
    difficulty: 1,
    createDraft(random) {
      const { name } = getSubstance(random.pickItem(SOLIDS));
      const gasCm3 = random.pickInteger(24, 96);
      const seconds = pickMultiple(random, [20, 120], 5);
      return {
        context: [
          `A student adds ${name} to dilute hydrochloric acid, and collects ${gasCm3} cm³ of gas in ${seconds} s.`,
        ],
        task: 'Calculate the mean rate of reaction.',
        correct: gasCm3 / seconds,
        unit: 'cm³/s',
        steps: [
          'Mean rate = quantity of product made ÷ time taken',
          `${gasCm3} ÷ ${seconds} = ${formatWorking(gasCm3 / seconds)} cm³/s`,
        ],
        errors: [
          [seconds / gasCm3, 'You divided the time by the volume. Rate is volume ÷ time.'],
          [seconds * gasCm3, 'You multiplied. Rate is volume ÷ time.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'mean-rate-from-mass-loss',
    specRef: '4.6.1.1',
    noteId: 'mean-rate-of-reaction',
    difficulty: 2,
    createDraft(random) {
      const acid = random.pickItem(ACIDS);
      const minutes = random.pickInteger(2, 5);
      const seconds = minutes * SECONDS_PER_MINUTE;
      const start = pickMeasurement(random, [140, 190], 2);
      const loss = pickMeasurement(random, [0.6, 2.4], 2);
      const end = createMeasurement(start.value - loss.value, 2);
      const rate = loss.value / seconds;
      return {
        context: [
          `Marble chips react with ${acid} in an open flask on a balance. Carbon dioxide escapes.`,
        ],
        task: `Calculate the mean rate of reaction over these ${minutes} minutes, in g/s.`,
        figure: createTable(
          'The mass of the flask and its contents at two times.',
          ['Time (min)', 'Mass (g)'],
          [
            ['0', start.text],
            [String(minutes), end.text],
          ],
        ),
        correct: rate,
        unit: 'g/s',
        significantFigures: 2,
        steps: [
          `Mass of gas = ${start.text} − ${end.text} = ${loss.text} g`,
          `Time = ${minutes} × 60 = ${seconds} s`,
          `Mean rate = ${loss.text} ÷ ${seconds} = ${formatWorking(rate)} g/s`,
        ],
        errors: [
          [loss.value / minutes, 'You left the time in minutes. Multiply it by 60 to get seconds.'],
          [end.value / seconds, 'You used the balance reading. Use the change in mass.'],
          [1 / rate, 'You divided the time by the mass. Rate is mass ÷ time.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'mean-rate-in-moles',
    specRef: '4.6.1.1',
    noteId: 'mean-rate-of-reaction',
    tier: 'higher',
    difficulty: 3,
    createDraft(random) {
      const solid = getSubstance(random.pickItem(SOLIDS));
      const grams = pickMeasurement(random, [0.3, 0.95], 2);
      const minutes = random.pickInteger(1, 3);
      const extraSeconds = pickMultiple(random, [10, 50], 10);
      const seconds = minutes * SECONDS_PER_MINUTE + extraSeconds;
      const moles = deriveMolesFromMass(solid, grams);
      const rate = moles.value / seconds;
      return {
        context: [
          `${grams.text} g of ${solid.name}, ${solid.formula}, takes ${minutes} min ${extraSeconds} s to react completely with excess acid.`,
        ],
        task: `Calculate the mean rate at which the ${solid.name} is used, in mol/s.`,
        constants: describeAtomicMasses(solid),
        correct: rate,
        unit: 'mol/s',
        significantFigures: 2,
        steps: [
          ...moles.steps,
          `Time = (${minutes} × 60) + ${extraSeconds} = ${seconds} s`,
          `Mean rate = ${formatWorking(moles.value)} ÷ ${seconds} = ${formatWorking(rate)} mol/s`,
        ],
        errors: [
          [grams.value / seconds, 'That is the rate in g/s. Change the mass to moles first.'],
          [rate * SECONDS_PER_MINUTE, 'That is the rate per minute. Put the time in seconds.'],
          [moles.value / extraSeconds, `Include the ${minutes} min in the time too.`],
        ],
      };
    },
  }),
];
