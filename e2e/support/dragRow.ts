import { expect, type Locator } from '@playwright/test';

/** Drags a row of a sortable list by its handle, so many points down. */
export async function dragRow(row: Locator, down: number) {
  const { mouse } = row.page();
  const handle = row.getByTestId('drag-handle');
  const widthOf = async () => (await row.boundingBox())!.width;
  const restingWidth = await widthOf();

  // The list ignores touches until it has measured its rows. A row grows once it is picked up.
  await expect(async () => {
    await mouse.up();
    await handle.hover();
    await mouse.down();
    await expect.poll(widthOf, { timeout: 2000 }).toBeGreaterThan(restingWidth);
  }).toPass();

  const { x, y, width, height } = (await handle.boundingBox())!;
  await mouse.move(x + width / 2, y + height / 2 + down, { steps: 30 });
  // The list reorders a frame behind the pointer.
  await row.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))
  );
  await mouse.up();
}
