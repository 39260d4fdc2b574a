import { expect } from '@playwright/test';
import {
  chooseSpecies,
  chooseUnit,
  fillField,
  openPreview,
  pressControl,
  reloadPreview,
} from './support/previewActions';
import { test } from './support/previewTest';

test('Moles: a learner tries a calculation first, corrects a mistake, then saves and reopens it', async ({
  page,
}) => {
  await openPreview(page);
  await pressControl(page, 'Moles coach');
  await fillField(page, 'Mass, m', '44');
  await chooseUnit(page, /^Mass, m unit/, 'kg');
  await fillField(page, /or formula/, 'CO2');
  await expect(page.getByText('CO₂: 12 + (2 × 16) = 44')).toBeVisible();
  await pressControl(page, 'Use this value anyway');

  await pressControl(page, 'Try it first');
  await fillField(page, /^Your answer/, '1');
  await chooseUnit(page, /^Unit:/, 'mol');
  await pressControl(page, 'Check');
  await expect(page.getByText('Convert the mass to g first.')).toBeVisible();
  await fillField(page, /^Your answer/, '1000');
  await pressControl(page, 'Check');
  await expect(page.getByText('Correct', { exact: true })).toBeVisible();

  await pressControl(page, 'Save working');
  await fillField(page, 'Label', 'Dry ice');
  await pressControl(page, /^Save$/);
  await reloadPreview(page);
  await pressControl(page, /^Progress/);
  await pressControl(page, 'Saved workings', 'radio');
  await pressControl(page, /^Dry ice/);
  await expect(page.getByRole('textbox', { name: 'Mass, m' })).toHaveValue('44');
  await expect(page.getByText('1000 mol to 3 significant figures')).toBeVisible();
});

test('Concentration: a learner works a 1:2 titration from burette readings to mol/dm³', async ({
  page,
}) => {
  await openPreview(page);
  await pressControl(page, 'Concentration coach');
  await pressControl(page, 'Titration', 'radio');
  await fillField(page, 'Balanced equation', 'H2SO4 + NaOH -> Na2SO4 + H2O');
  await expect(page.getByText('Not balanced yet')).toBeVisible();
  await pressControl(page, 'Balance it for me');
  await chooseSpecies(page, 'You know the concentration of', 'H₂SO₄');
  await fillField(page, /^Concentration of/, '0.100');
  await fillField(page, 'Volume in the flask', '25.0');
  await chooseUnit(page, /^Volume in the flask unit/, 'dm³');
  await expect(page.getByText('Did you mean cm³?')).toBeVisible();
  await pressControl(page, /^Change to/);

  await pressControl(page, 'Add a run');
  const runs = [
    ['0', '20.60'],
    ['20.60', '40.55'],
    ['0.50', '20.90'],
    ['1.20', '21.25'],
  ];
  for (const [index, [initial, final]] of runs.entries()) {
    await fillField(page, `Run ${index + 1} initial reading`, initial);
    await fillField(page, `Run ${index + 1} final reading`, final);
  }
  await expect(page.getByText(/^Concordant:/)).toHaveCount(2);
  await expect(page.getByText('Mean: 20.00 cm³')).toBeVisible();
  await pressControl(page, 'Calculate');

  await expect(page.getByText('a ratio of 1 : 2')).toBeVisible();
  await expect(page.getByTestId('result-value')).toHaveText(/^0.16\smol/);
});

test('Gas volume: a learner picks an equation and goes from a mass to a volume of gas', async ({
  page,
}) => {
  await openPreview(page);
  await pressControl(page, 'Gas volume coach');
  await pressControl(page, 'Reacting mass', 'radio');
  await pressControl(page, 'Pick a course equation');
  await pressControl(page, /Magnesium and hydrochloric acid/);
  await chooseSpecies(page, 'You know the mass of', 'Mg');
  await chooseSpecies(page, 'You want the volume of', 'MgCl₂');
  await expect(page.getByText('Check that MgCl₂ is a gas here.')).toBeVisible();
  await chooseSpecies(page, 'You want the volume of', 'H₂');
  await fillField(page, 'Mass of Mg', '0,12');
  await pressControl(page, 'Calculate');
  await expect(
    page.getByText('0.120 dm³ to 3 significant figures, which is 120 cm³'),
  ).toBeVisible();

  await pressControl(page, 'Start again');
  await pressControl(page, 'Clear them');
  await expect(page.getByRole('textbox', { name: 'Balanced equation' })).toHaveValue('');
});
