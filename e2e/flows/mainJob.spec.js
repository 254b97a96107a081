import { expect, test } from '../fixtures';

test('a new user adds a medication, logs a dose, and finds both after a reload', async ({ page, openApp }) => {
  await openApp({});
  await page.getByRole('button', { name: 'Accept and continue' }).click();
  await page.getByRole('button', { name: 'Add medication' }).click();
  await page.getByRole('textbox', { name: 'Search' }).pressSequentially('ibup');
  await page.getByRole('button', { name: 'ibuprofen 200 MG, Oral Tablet', exact: true }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('2');
  await page.getByRole('textbox', { name: 'Minimum interval' }).fill('6');
  await page.getByRole('textbox', { name: 'Daily maximum' }).fill('6');
  await page.getByRole('textbox', { name: 'In stock' }).fill('20');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('20 left')).toBeVisible();

  await page.getByRole('button', { name: 'Log ibuprofen 200 MG Oral Tablet' }).click({ delay: 800 });
  await expect(page.getByText('18 left', { exact: true })).toBeVisible();
  await expect(page.getByText('Wait 6h')).toBeVisible();

  await page.reload();
  await expect(page.getByText('18 left', { exact: true })).toBeVisible();
  await expect(page.getByText('Wait 6h')).toBeVisible();
});
