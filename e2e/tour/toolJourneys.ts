import type { Journey } from './journey';
import {
  closeSheet,
  goBack,
  openTab,
  pressButton,
  pressCheckbox,
  pressFirst,
  pressRadio,
  pressSwitch,
  typeText,
  waitForText,
} from './steps';

export const TOOL_JOURNEYS: Journey[] = [
  {
    scenes: {
      'balancing-empty': [pressButton(/^Balancing/)],
      'balancing-picker-sheet': [pressButton('Formula picker'), pressCheckbox(/^H 2$/)],
      'balancing-invalid': [
        closeSheet(),
        typeText('Type an equation', 'h2 + O2 -> H2O'),
        waitForText(/^Use /),
      ],
      'balancing-unbalanced': [
        typeText('Type an equation', 'H2 + O2 -> H2O'),
        pressButton('Start balancing'),
      ],
      'balancing-hint': [pressButton('Hint'), pressButton('Next hint'), pressButton('Next hint')],
      'balancing-balanced': [pressButton('Increase H 2 O'), pressButton(/^Increase H 2$/)],
      'balancing-long-equation': [
        pressButton('New equation'),
        typeText('Type an equation', 'KMnO4 + HCl -> KCl + MnCl2 + H2O + Cl2'),
        pressButton('Start balancing'),
      ],
      'balancing-impossible': [
        pressButton(/^Edit equation/),
        typeText('Type an equation', 'H2 + O2 -> NaCl'),
        pressButton('Start balancing'),
      ],
    },
  },
  {
    scenes: {
      'energy-empty': [pressButton(/^Energy changes coach/)],
      'energy-bond-sheet': [pressButton('Add a bond broken')],
      'energy-reaction-sheet': [closeSheet(), pressButton('Choose a reaction')],
      'energy-bonds': [pressFirst('button', /methane/i)],
      'energy-result': [pressButton('Calculate'), pressSwitch('Show a catalyst')],
      'energy-unknown-bond': [pressButton('Edit bonds'), pressRadio('A bond energy')],
      'energy-levels-invalid': [
        pressRadio('Energy levels'),
        typeText('Energy of the reactants', '1.2.3'),
        typeText('Energy of the products', '50'),
      ],
    },
  },
  {
    scenes: {
      'rates-baseline': [pressButton(/^Rates coach/), waitForText('Save working')],
      'rates-catalyst': [pressSwitch('Catalyst')],
      'periodic-table': [goBack(), openTab('Tools'), pressButton('Periodic table')],
      'periodic-table-element-sheet': [pressButton(/^sodium/i)],
      'periodic-table-calculator-empty': [closeSheet(), pressButton(/calculator/)],
      'periodic-table-calculator': [typeText('Formula', 'Ca(OH)2')],
    },
  },
  {
    parameters: { learner: 'teacher' },
    scenes: {
      'balancing-presentation': [
        pressButton(/^Balancing/),
        typeText('Type an equation', 'CH4 + O2 -> CO2 + H2O'),
        pressButton('Start balancing'),
      ],
      'energy-presentation': [
        goBack(),
        pressButton(/^Energy changes coach/),
        pressButton('Choose a reaction'),
        pressFirst('button', /methane/i),
        pressButton('Calculate'),
      ],
      'energy-presentation-answer': [pressButton('Show next step'), pressButton('Show the answer')],
      'rates-presentation': [goBack(), pressButton(/^Rates coach/), waitForText('Save working')],
      'periodic-table-presentation': [goBack(), openTab('Tools'), pressButton('Periodic table')],
    },
  },
];
