import { dragLeft } from '../dragLeft';
import { expect, test } from '../fixtures';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'History' }).click();
});

test('finds a dose by its note and edits it', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Search names and notes' }).pressSequentially('TOAST');
  await expect(page.getByRole('heading', { name: 'Today, 1 match' })).toBeVisible();

  await page.getByRole('button', { name: 'Ibuprofen, 4:10 AM' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1');
  await page.getByRole('button', { name: 'Save 1 tablet' }).click();

  await expect(page.getByRole('button', { name: 'Ibuprofen, 4:10 AM, 1 tablet' })).toBeVisible();
});

test('deletes a dose with a swipe and restores it with Undo', async ({ page }) => {
  const row = page.getByRole('button', { name: 'Inhaler, 7:28 AM' });

  await dragLeft(page, row, 220);
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Today, 2 doses' })).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toBeInViewport({ ratio: 0.99 });
});

test('neither deletes nor edits a dose after a short swipe', async ({ page }) => {
  const row = page.getByRole('button', { name: 'Inhaler, 7:28 AM' });

  await dragLeft(page, row, 60);
  await page.mouse.up();

  await expect(row).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByText('Edit dose')).toBeHidden();
});

test('loads earlier months while it scrolls to the first dose', async ({ page }) => {
  await page.getByRole('heading', { name: 'Today, 3 doses' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('Tap a dose to edit it')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await expect(page.getByRole('heading', { name: /, Jul \d+/ }).first()).toBeVisible();
});
