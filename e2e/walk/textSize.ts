import type { Page } from '@playwright/test';

/** A browser has no system text size, so `useWindowDimensions` is given one that we can set. */
export async function installTextSize(page: Page) {
  await page.route(
    /\/index-\w+\.js$/,
    async (route) => {
      const response = await route.fetch();
      const bundle = await response.text();
      const body = bundle.replaceAll(/fontScale: ?1,/g, 'fontScale: window.fontScale ?? 1,');
      if (body === bundle) throw new Error('The bundle no longer fixes `fontScale` at 1.');
      await route.fulfill({ response, body });
    },
    { times: 1 }
  );
}

/** Runs in the page. */
export function reportTextSize(fontScale: number) {
  if (Reflect.get(window, 'fontScale') === fontScale) return;
  Object.assign(window, { fontScale });
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Sizes each text as a phone would, until the screen has stopped changing. */
export async function settleAtTextSize(fontScale: number) {
  const TEXTS = '[dir="auto"], input, textarea';

  // These props never reach the page, so they are read from the component that drew the text.
  function limitOf(element: Element) {
    const block = Object.entries(element.closest(TEXTS)!);
    let fiber: Fiber | null = block.find(([key]) => key.startsWith('__reactFiber'))?.[1].return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function enlarge(texts: HTMLElement[]) {
    for (const text of texts) text.removeAttribute('data-enlarged');
    if (fontScale === 1) return;
    const usual = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { text, fontSize, lineHeight, scale: Math.min(fontScale, limitOf(text)) };
    });
    for (const { text, fontSize, lineHeight, scale } of usual.filter((each) => each.scale > 1)) {
      const leading = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
      text.style.setProperty('--size', `calc(${fontSize} * ${scale})`);
      text.style.setProperty('--leading', leading);
      text.setAttribute('data-enlarged', '');
    }
  }

  // The journeys' clock fakes animation frames, but an observer answers only in a real one.
  async function realFrame() {
    const { promise, resolve } = Promise.withResolvers();
    const observer = new ResizeObserver(resolve);
    observer.observe(document.documentElement);
    await promise;
    observer.disconnect();
  }

  if (document.adoptedStyleSheets.length === 0) {
    const rule = 'font-size: var(--size) !important; line-height: var(--leading) !important';
    document.adoptedStyleSheets = [await new CSSStyleSheet().replace(`[data-enlarged] {${rule}}`)];
  }

  let previous = '';
  for (let round = 0, stillRounds = 0; stillRounds < 2; round++) {
    if (round > 200) throw new Error('The screen never stopped moving.');
    // The database answers in turn, so the screen's own reads are in once this one is.
    const core = await window.muster.core().catch(() => null);
    await core?.db.selectFrom('owners').select('id').limit(1).execute();
    await realFrame();
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 25)));
    const texts = [...document.querySelectorAll<HTMLElement>(`${TEXTS}, [dir="auto"] span`)].filter(
      (text) => text.checkVisibility()
    );
    enlarge(texts);
    const layout = JSON.stringify(texts.map((text) => text.getBoundingClientRect()));
    stillRounds = layout === previous ? stillRounds + 1 : 0;
    previous = layout;
  }
}
