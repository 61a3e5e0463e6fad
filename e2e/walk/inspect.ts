import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit';
import { VIEWPORTS } from '~/dev/node/viewports';
import { findFlaws } from './flaws';
import { reportTextSize, settleAtTextSize } from './textSize';

type Size = keyof typeof VIEWPORTS;
export type View = [size: Size, textSize: number];

export const IS_FULL_WALK = process.env.MUSTER_WALK === 'full';
const PICTURES = process.env.MUSTER_WALK_PICTURES;

const EVERY_VIEW = [1, 2].flatMap((textSize) =>
  (Object.keys(VIEWPORTS) as Size[]).map((size): View => [size, textSize])
);

export async function resize(page: Page, [size, textSize]: View) {
  await page.setViewportSize(VIEWPORTS[size]);
  await page.evaluate(reportTextSize, textSize);
}

async function seriousAxeFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

/** Fails softly on what is wrong with the screen. A full walk takes in every view. */
export async function inspect(
  page: Page,
  name: string,
  usual: View,
  { usesAxe = IS_FULL_WALK } = {}
) {
  const views = IS_FULL_WALK ? EVERY_VIEW : [usual];
  const flaws: string[] = [];
  for (const view of views) {
    await resize(page, view);
    await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
    await page.evaluate(settleAtTextSize, view[1]);
    const found = await page.evaluate(findFlaws);
    if (usesAxe && view === views[0]) found.push(...(await seriousAxeFindings(page)));
    flaws.push(...found.map((flaw) => `${view.join(' ×')}, ${flaw}`));
    if (PICTURES) {
      const folder = `${PICTURES}/${kebabCase(test.info().title)}`;
      await page.screenshot({ path: `${folder}/${kebabCase(name)}.${view.join('')}.jpg` });
    }
  }
  expect.soft(flaws, name).toEqual([]);
}
