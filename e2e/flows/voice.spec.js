import { openTab, pressButton } from '../controls';
import { expect, test } from '../fixtures';

test('logs a dose with a command, and counts it in today’s total', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Settings');
  await pressButton(page, 'Voice and watch');
  const field = page.getByRole('textbox', { name: 'Command' });

  await field.fill('Log half a tablet of cetirizine');
  await field.press('Enter');
  await expect(page.getByText('Logged 0.5 tablet')).toBeVisible();
  await field.fill('Today’s total of allergy');
  await field.press('Enter');

  await expect(page.getByText('You’ve logged 0.5 tablet of Allergy today.')).toBeVisible();
});
