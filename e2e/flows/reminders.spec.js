import { buildMedication } from 'test/builders';

import { expect, test } from '../fixtures';

test('adds a weekly reminder and logs a dose from its notification', async ({ page, openApp }) => {
  await openApp({ collections: { medications: [buildMedication({ defaultAmount: 2, stock: 20 })] } });
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Next on Tuesday' })).toBeVisible();

  await page.evaluate(async () => {
    const { notificationScheduler } = globalThis.sincedose.services;
    await notificationScheduler.pressAction(await notificationScheduler.deliverNotification());
  });

  await page.getByRole('tab', { name: 'Medications' }).click();
  await expect(page.getByText('18 left')).toBeVisible();
});
