import { expect } from '@playwright/test';
import { openPreview, pressControl } from './support/previewActions';
import { test } from './support/previewTest';

test('a learner reads the sample answers, ticks the checklist and reaches the questions', async ({
  page,
}) => {
  await openPreview(page);
  await pressControl(page, 'Study', 'tab');
  await pressControl(page, 'Exam Skills');
  await pressControl(page, 'One question, three answers');
  await expect(page.getByRole('heading', { name: /^Level \d$/ })).toHaveCount(3);

  await pressControl(page, 'Next guide');
  await pressControl(page, 'I covered every part', 'checkbox');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);

  await pressControl(page, 'Try a question');
  await expect(page.getByText(/^0 of \d+ marked$/)).toBeVisible();
});
