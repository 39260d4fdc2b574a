import { chooseSpecies, chooseUnit } from '../support/previewActions';
import type { Journey } from './journey';
import { goBack, pressButton, pressRadio, typeText, waitForText } from './steps';

const BURETTE_READINGS = [
  { initial: '0', final: '20.60' },
  { initial: '20.60', final: '40.55' },
  { initial: '1.20', final: '21.25' },
];
const TITRATION_VALUE_STEPS = [
  typeText(/^Concentration/, '0.100'),
  typeText('Volume in the flask', '25.0'),
  ...BURETTE_READINGS.flatMap(({ initial, final }, index) => [
    typeText(`Run ${index + 1} initial reading`, initial),
    typeText(`Run ${index + 1} final reading`, final),
  ]),
];

export const QUANTITY_COACH_JOURNEYS: Journey[] = [
  {
    scenes: {
      'moles-empty': [pressButton('Moles coach')],
      'moles-invalid': [
        typeText('Mass, m', '-3'),
        typeText(/or formula/, 'co2'),
        waitForText(/^Use /),
      ],
      'moles-unlikely': [
        typeText('Mass, m', '44000'),
        typeText(/or formula/, 'CO2'),
        waitForText('Use this value anyway'),
      ],
      'moles-filled': [typeText('Mass, m', '4.4')],
      'moles-own-answer': [pressButton('Try it first')],
      'moles-own-answer-wrong': [
        typeText(/^Your answer/, '10'),
        page => chooseUnit(page, /^Unit:/, 'mol'),
        pressButton('Check'),
      ],
      'moles-result': [typeText(/^Your answer/, '0.1'), pressButton('Check')],
      'moles-save-sheet': [pressButton('Save working')],
    },
  },
  {
    scenes: {
      'concentration-empty': [pressButton('Concentration coach')],
      'concentration-unbalanced': [
        pressRadio('Titration'),
        typeText('Balanced equation', 'H2SO4 + NaOH -> Na2SO4 + H2O'),
        waitForText('Not balanced yet'),
      ],
      'concentration-titration': [
        pressButton('Balance it for me'),
        page => chooseSpecies(page, 'You know the concentration of', 'H₂SO₄'),
        ...TITRATION_VALUE_STEPS,
      ],
      'concentration-result': [pressButton('Calculate')],
      'concentration-restart-sheet': [pressButton('Start again')],
    },
  },
  {
    scenes: {
      'gas-volume-empty': [pressButton('Gas volume coach')],
      'gas-volume-equation-sheet': [
        pressRadio('Reacting mass'),
        pressButton('Pick a course equation'),
      ],
      'gas-volume-result': [
        pressButton(/Magnesium and hydrochloric acid/),
        page => chooseSpecies(page, 'You know the mass of', 'Mg'),
        page => chooseSpecies(page, 'You want the volume of', 'H₂'),
        typeText('Mass of Mg', '0.12'),
        pressButton('Calculate'),
      ],
    },
  },
  {
    parameters: { learner: 'teacher' },
    scenes: {
      'moles-presentation': [
        pressButton('Moles coach'),
        typeText('Mass, m', '4.4'),
        typeText(/or formula/, 'CO2'),
        pressButton('Calculate'),
        waitForText(/^Add up the/),
      ],
      'moles-presentation-answer': [
        pressButton('Show next step'),
        pressButton('Show next step'),
        pressButton('Show the answer'),
      ],
      'concentration-presentation-missing-choice': [
        goBack(),
        pressButton('Concentration coach'),
        pressRadio('Titration'),
        typeText('Balanced equation', 'H2SO4 + 2NaOH -> Na2SO4 + 2H2O'),
        ...TITRATION_VALUE_STEPS,
      ],
      'concentration-presentation': [
        page => chooseSpecies(page, 'You know the concentration of', 'H₂SO₄'),
        pressButton('Calculate'),
        pressButton('Show next step'),
        pressButton('Show next step'),
      ],
      'concentration-leave-sheet': [goBack()],
    },
  },
];
