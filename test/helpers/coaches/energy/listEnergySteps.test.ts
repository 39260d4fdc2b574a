import { listEnergySteps } from '../../../../src/helpers/coaches/energy/listEnergySteps';
import { solveEnergyForm } from '../../../../src/helpers/coaches/energy/solveEnergyForm';
import { createBondForm, createLevelsForm } from '../../../support/createEnergyForm';

function listSums(form) {
  return listEnergySteps(solveEnergyForm(form).value, 2).map(step =>
    step.split('**')[1].replaceAll('\u00A0', ' '),
  );
}

it('adds up each side, then subtracts made from broken', () => {
  expect(listSums(createBondForm('Hydrogen and chlorine'))).toEqual([
    '(1 × 436) + (1 × 243) = 679 kJ/mol',
    '(2 × 432) = 864 kJ/mol',
    'ΔH = 679 − 864 = −185 kJ/mol',
  ]);
});

it('subtracts reactants from products, with a negative level in brackets', () => {
  expect(listSums(createLevelsForm('-20', '45'))).toEqual([
    'ΔH = products − reactants',
    'ΔH = 45 − (−20) = +65 kJ/mol',
  ]);
});

it('solves for a bond that is made', () => {
  expect(
    listSums(createBondForm('Burning methane', { energyChange: '-818' }, 'O–H')).slice(2),
  ).toEqual([
    '−818 = 2648 − (1610 + 4X)',
    '−818 = 1038 − 4X',
    '4X = 1038 − (−818) = 1856 kJ/mol',
    'X = 1856 ÷ 4 = 464 kJ/mol',
  ]);
});

it('solves for a bond that is on both sides', () => {
  expect(
    listSums(createBondForm('Methane and chlorine', { energyChange: '-122' }, 'C–H')).slice(2),
  ).toEqual([
    '−122 = (243 + 4X) − (778 + 3X)',
    '−122 = −535 + X',
    'X = −122 − (−535) = 413 kJ/mol',
  ]);
});
