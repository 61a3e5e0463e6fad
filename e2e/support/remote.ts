import type { Page } from '@playwright/test';
import type { Handle } from '~/dev/browser/handle';

type Remote<Part> = {
  [Name in keyof Part]: Part[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

/** A part of `window.muster`, whose methods can be called from a journey. */
export function remote<Part extends keyof Handle>(page: Page, part: Part) {
  return new Proxy({} as Remote<Handle[Part]>, {
    get:
      (_, method: string) =>
      (...args: unknown[]) =>
        page.evaluate(`window.muster.${part}.${method}(...${JSON.stringify(args)})`),
  });
}
