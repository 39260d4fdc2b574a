import { defineTemplate } from './defineTemplate';
import { createMeasurement } from './measurements';

const CELLS = [
  { kind: 'alkaline', volts: 1.5, counts: [3, 4, 6, 8] },
  { kind: 'nickel–metal hydride', volts: 1.2, counts: [3, 4, 5, 6, 8, 10] },
  { kind: 'lead–acid', volts: 2.1, counts: [3, 6, 12] },
  { kind: 'lithium-ion', volts: 3.7, counts: [3, 4, 5, 10, 13] },
  { kind: 'hydrogen fuel', volts: 0.7, counts: [12, 20, 36, 48] },
];

export const CELL_TEMPLATES = [
  defineTemplate({
    id: 'battery-voltage',
    specRef: '4.5.2.1',
    noteId: 'batteries-and-recharging',
    course: 'separate',
    difficulty: 1,
    createDraft(random) {
      const { kind, volts, counts } = random.pickItem(CELLS);
      const cellCount = random.pickItem(counts);
      const total = createMeasurement(cellCount * volts, 1);
      return {
        context: [
          `A power supply has ${cellCount} ${kind} cells connected in series. Each cell produces ${volts} V.`,
        ],
        task: 'Calculate the total voltage.',
        correct: total.value,
        unit: 'V',
        tolerancePct: 0,
        steps: [
          'The voltages of cells in series add together.',
          `Total voltage = ${cellCount} × ${volts} = ${total.text} V`,
        ],
        errors: [
          [volts, 'That is the voltage of one cell. In series, the voltages add together.'],
          [volts / cellCount, 'Cells in series do not share a voltage. Each adds its own.'],
        ],
      };
    },
  }),
];
