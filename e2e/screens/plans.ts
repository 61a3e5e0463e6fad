import { expect, type Locator, type Page } from '@playwright/test';
import { dragRow } from '../support/dragRow';
import { dialogOn, sheetsOn } from './overlays';

/** Lists place their rows by transform, so the page's order is not the order on screen. */
const titlesFromTop = (rows: Locator) =>
  rows
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.querySelector('[dir]:not([aria-hidden])')?.textContent)
    );

const press = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true }).click();

export function plansScreen(page: Page) {
  const screen = page.getByTestId('plans-screen').filter({ visible: true });
  return {
    noPlans: screen.getByText('No plans yet'),
    startNew: () => press(screen, 'New plan'),

    async submitName(name: string) {
      await page.getByRole('textbox', { name: 'Plan name' }).fill(name);
      await page.keyboard.press('Enter');
    },
  };
}

export function planScreen(page: Page) {
  const screen = page.getByTestId('plan-screen').filter({ visible: true });
  const rowOf = (testId: string, name: string) =>
    screen.getByTestId(testId).filter({ has: page.getByText(name, { exact: true }) });

  async function pick(testId: string, name: string) {
    await screen.getByTestId(testId).click();
    await page.getByRole('radio', { name, exact: true }).click();
  }

  return {
    title: screen.getByRole('heading').first(),
    time: screen.getByTestId('plan-time'),
    toTrain: () => titlesFromTop(screen.getByTestId(/^(plan|movable)-step$/)),
    trained: () => titlesFromTop(screen.getByTestId('trained-step')),
    press: (name: string) => press(screen, name),
    confirm: (name: string) => press(dialogOn(page), name),
    timeFor: (name: string) => pick('plan-character', name),
    setClone: (name: 'Alpha' | 'Omega') => pick('clone-picker', name),

    async chooseOption(name: string) {
      await press(screen, 'Plan options');
      await press(page, name);
    },

    async add(skill: string, level: number) {
      const sheets = sheetsOn(page);
      await press(screen, 'Add skill');
      await sheets.getByRole('searchbox').fill(skill);
      await sheets.getByRole('radio', { name: skill, exact: true }).click();
      await sheets.getByTestId(`level-${level}`).click();
      await expect(sheets).toHaveCount(0);
    },

    async actOn(step: string, action: string) {
      await rowOf('plan-step', step).click();
      await press(page, action);
    },

    async drag(step: string, onto: string) {
      const topOf = async (name: string) => (await rowOf('movable-step', name).boundingBox())!.y;
      await dragRow(rowOf('movable-step', step), (await topOf(onto)) - (await topOf(step)));
    },
  };
}
