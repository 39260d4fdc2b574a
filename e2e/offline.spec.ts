import { expect } from '@playwright/test';
import { fillField, openPreview, playQuestions, pressControl } from './support/previewActions';
import { test } from './support/previewTest';

async function calculateQuantity(page, coach, fields) {
  await pressControl(page, coach);
  for (const [label, text] of Object.entries(fields)) {
    await fillField(page, label, text);
  }
  await pressControl(page, 'Calculate');
}

test('a learner who goes offline uses notes, a quiz and every coach with no request', async ({
  page,
  context,
}) => {
  await openPreview(page);
  await page.evaluate('document.fonts.ready');
  await context.setOffline(true);
  const requestUrls = [];
  context.on('request', request => requestUrls.push(request.url()));
  page.on('websocket', socket => requestUrls.push(socket.url()));

  await pressControl(page, 'Study', 'tab');
  await pressControl(page, 'Energy changes');
  await pressControl(page, 'Hand warmers and cold packs');
  await expect(page.getByText('Common mistake')).toBeVisible();
  await pressControl(page, /^Back$/);
  await pressControl(page, 'Quiz this topic');
  await pressControl(page, '5 questions', 'radio');
  await pressControl(page, 'Start quiz');
  await playQuestions(page, [true, false, true, true, true]);
  await expect(page.getByText('+40')).toBeVisible();
  await pressControl(page, 'Done');
  await pressControl(page, /^Back$/);

  await pressControl(page, 'Tools', 'tab');
  for (const [coach, fields, expected] of [
    ['Moles coach', { 'Mass, m': '4.4', 'or formula': 'CO2' }, '0.10 mol'],
    ['Concentration coach', { 'Moles, n': '0.05', 'Volume, V': '250' }, /^0.20\smol/],
    ['Gas volume coach', { 'Moles, n': '0.5' }, '12 dm³'],
  ]) {
    await calculateQuantity(page, coach, fields);
    await expect(page.getByTestId('result-value')).toHaveText(expected);
    await pressControl(page, /^Back$/);
  }

  await pressControl(page, 'Balancing coach');
  await fillField(page, 'Type an equation', 'H2 + O2 -> H2O');
  await pressControl(page, 'Start balancing');
  await pressControl(page, /^Increase H 2$/);
  await pressControl(page, 'Increase H 2 O');
  await expect(page.getByText('Balanced', { exact: true })).toBeVisible();
  await pressControl(page, /^Back$/);

  await pressControl(page, 'Rates coach');
  await pressControl(page, 'Catalyst', 'switch');
  await expect(page.getByRole('img', { name: /^Rate of reaction ×\s3$/ })).toBeVisible();
  await pressControl(page, /^Back$/);

  await pressControl(page, 'Energy changes coach');
  await pressControl(page, 'Choose a reaction');
  await pressControl(page, /methane/i);
  await pressControl(page, 'Calculate');
  await expect(page.getByText('Exothermic', { exact: true })).toBeVisible();

  expect(requestUrls).toEqual([]);
});
