import { fillField, pressButton } from '../controls';
import { expect, test } from '../fixtures';

test('a new user adds a medication, logs a dose, and finds both after a reload', async ({ page, openApp }) => {
  await openApp({});
  await pressButton(page, 'Accept and continue');
  await pressButton(page, 'Add medication');
  await page.getByRole('textbox', { name: 'Search' }).pressSequentially('ibup');
  await page.getByRole('button', { name: 'ibuprofen 200 MG, Oral Tablet', exact: true }).click();
  await fillField(page, 'Amount', '2');
  await fillField(page, 'Minimum interval', '6');
  await fillField(page, 'Daily maximum', '6');
  await fillField(page, 'In stock', '20');
  await pressButton(page, 'Save');
  await expect(page.getByText('20 left')).toBeVisible();

  await pressButton(page, 'Log ibuprofen 200 MG Oral Tablet', { delay: 800 });
  await expect(page.getByText('18 left', { exact: true })).toBeVisible();
  await expect(page.getByText('Wait 6h')).toBeVisible();

  await page.reload();
  await expect(page.getByText('18 left', { exact: true })).toBeVisible();
  await expect(page.getByText('Wait 6h')).toBeVisible();
});
