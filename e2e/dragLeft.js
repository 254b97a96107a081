/** Drags the mouse to the left across row, and leaves its button down. */
export async function dragLeft(page, row, distance) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const startX = x + width - 20;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y + height / 2, { steps: 12 });
}
