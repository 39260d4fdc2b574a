import fc from 'fast-check';
import { createProfileFigure } from '../../../../src/helpers/coaches/energy/createProfileFigure';
import { solveEnergyForm } from '../../../../src/helpers/coaches/energy/solveEnergyForm';
import { createBondForm, createLevelsForm } from '../../../support/createEnergyForm';

function createFigure(form) {
  return createProfileFigure(solveEnergyForm(form).value, true);
}

it('labels the levels from the equation and puts no number on the peak', () => {
  const figure = createFigure(createBondForm('Hydrogen and chlorine'));

  expect(figure).toMatchObject({ reactantsLabel: 'H₂ + Cl₂', productsLabel: '2HCl' });
  expect(figure.arrows.map(({ label }) => label)).toEqual(['Activation energy', 'ΔH']);
});

it('draws a given activation energy to scale, with its number', () => {
  const figure = createFigure(createLevelsForm('120', '45', '80'));

  expect(figure).toMatchObject({ reactantsEnergy: 0, productsEnergy: -75, peakEnergy: 80 });
  expect(figure.arrows[0].label).toMatch(/80\skJ\/mol/);
});

it('keeps the catalysed peak below the peak and above both levels', () => {
  fc.assert(
    fc.property(fc.integer({ min: -3000, max: 3000 }), change => {
      const figure = createFigure(createLevelsForm('0', String(change)));

      expect(figure.catalysedPeakEnergy).toBeLessThan(figure.peakEnergy);
      expect(figure.catalysedPeakEnergy).toBeGreaterThan(Math.max(0, change));
    }),
  );
});
