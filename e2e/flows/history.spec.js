import { fillField, openTab, pressButton } from '../controls';
import { dragLeft } from '../dragLeft';
import { expect, test } from '../fixtures';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'History');
});

test('finds a dose by its note and edits it', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Search names and notes' }).pressSequentially('TOAST');
  await expect(page.getByRole('heading', { name: 'Today, 1 match' })).toBeVisible();

  await pressButton(page, 'Ibuprofen, 4:10 AM');
  await fillField(page, 'Amount', '1');
  await pressButton(page, 'Save 1 tablet');

  await expect(page.getByRole('button', { name: 'Ibuprofen, 4:10 AM, 1 tablet' })).toBeVisible();
});

test('deletes a dose with a swipe and restores it with Undo', async ({ page }) => {
  const row = page.getByRole('button', { name: 'Inhaler, 7:28 AM' });

  await dragLeft(page, row, 220);
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Today, 2 doses' })).toBeVisible();

  await pressButton(page, 'Undo');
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

test('loads earlier months while scroll events interrupt a slow render', async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 6 });

  await page.getByRole('main').evaluate(async (main) => {
    const list = [...main.querySelectorAll('div')].find((element) => getComputedStyle(element).overflowY === 'auto');
    while (list.isConnected && !list.textContent.includes('Tap a dose to edit it')) {
      list.scrollTop += 1500;
      await new Promise(requestAnimationFrame);
    }
  });

  await expect(page.getByText('Tap a dose to edit it')).toBeAttached();
});
