import { expect, type Locator, type Page } from '@playwright/test';
import { SECOND } from '@/features/time';
import { syncSettled } from '~/dev/node/appPage';
import { VIEWPORTS } from '~/dev/node/viewports';
import { inspect, resize, type View } from './inspect';
import type { Stop } from './stops';

const CHOSEN_STOPS = new RegExp(process.env.MUSTER_WALK_STOPS ?? '');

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

export async function walk(page: Page, stops: Stop[], usual: View, checks?: { usesAxe: boolean }) {
  const chosen = stops.filter(({ name }) => CHOSEN_STOPS.test(name));
  for (const { name, path, taps, isAtEnd } of chosen) {
    await backToRoster(page);
    await resize(page, taps.length > 0 ? ['phone', 1] : usual);
    await goTo(page, path);
    for (const tap of taps) {
      const target = tap(page).filter({ visible: true }).first();
      if (isAtEnd) await scrollDownTo(target);
      await target.click();
    }
    await syncSettled(page);
    await inspect(page, name, usual, checks);
  }
}
