import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit';
import { SECOND } from '@/features/time';
import { syncSettled } from '~/dev/node/appPage';
import { VIEWPORTS } from '~/dev/node/viewports';
import { findFlaws } from './flaws';
import type { Stop } from './stops';
import { reportTextSize, settleAtTextSize } from './textSize';

type Size = keyof typeof VIEWPORTS;
type View = [size: Size, textSize: number];

export const IS_FULL_WALK = process.env.MUSTER_WALK === 'full';
const CHOSEN_STOPS = new RegExp(process.env.MUSTER_WALK_STOPS ?? '');
const PICTURES = process.env.MUSTER_WALK_PICTURES;

const EVERY_VIEW = [1, 2].flatMap((textSize) =>
  (Object.keys(VIEWPORTS) as Size[]).map((size): View => [size, textSize])
);

async function resize(page: Page, [size, textSize]: View) {
  await page.setViewportSize(VIEWPORTS[size]);
  await page.evaluate(reportTextSize, textSize);
}

async function closeOverlay(page: Page) {
  const overlay = page.locator('[aria-modal="true"]');
  const close = overlay.locator('button[aria-label="Close"]').last();
  await expect(async () => {
    if (await close.count()) await close.dispatchEvent('click', {}, { timeout: SECOND });
    else if (await overlay.count()) await page.keyboard.press('Escape');
    await expect(overlay).toHaveCount(0, { timeout: SECOND });
  }).toPass({ timeout: 30 * SECOND });
}

/** Screens left in the stack would be laid out again at every size. */
async function backToRoster(page: Page) {
  await closeOverlay(page);
  await page.locator('nav').getByText('Roster').dispatchEvent('click');
  await page.waitForURL(({ pathname }) => pathname === '/');
}

async function goTo(page: Page, path: string) {
  await page.evaluate((to) => window.muster.navigate(to), path);
  await page.waitForURL(({ pathname, search }) => (pathname + search).startsWith(path));
}

export async function open(page: Page, path: string) {
  await backToRoster(page);
  await goTo(page, path);
}

async function scrollDownTo(target: Locator) {
  const { mouse } = target.page();
  await mouse.move(VIEWPORTS.phone.width / 2, VIEWPORTS.phone.height / 2);
  await expect(async () => {
    await mouse.wheel(0, 100_000);
    await expect(target).toBeVisible({ timeout: SECOND });
  }).toPass({ timeout: 30 * SECOND });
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

/** Visits each stop, and fails softly on what is wrong with it. A full walk takes in every view. */
export async function walk(
  page: Page,
  stops: Stop[],
  usual: View,
  { usesAxe = IS_FULL_WALK } = {}
) {
  const views = IS_FULL_WALK ? EVERY_VIEW : [usual];
  const chosen = stops.filter(({ name }) => CHOSEN_STOPS.test(name));
  for (const { name, path, taps, isAtEnd } of chosen) {
    await backToRoster(page);
    await resize(page, taps.length > 0 ? ['phone', 1] : views[0]!);
    await goTo(page, path);
    for (const tap of taps) {
      const target = tap(page).filter({ visible: true }).first();
      if (isAtEnd) await scrollDownTo(target);
      await target.click();
    }
    await syncSettled(page);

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
}
