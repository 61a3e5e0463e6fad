import type { BrowserContext } from '@playwright/test';

// The browser logs these by itself whenever a request fails, however well the app copes.
const FAILED_REQUEST = [/^Failed to load resource/, /has been blocked by CORS policy: No '/];

export function watchPageErrors(context: BrowserContext) {
  const errors: string[] = [];
  const allowed = [...FAILED_REQUEST];

  context.on('weberror', (thrown) => errors.push(thrown.error().stack || String(thrown.error())));
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  return {
    /** For a journey that causes an error on purpose. */
    allow: (pattern: RegExp) => void allowed.push(pattern),
    unexpected: () => errors.filter((error) => !allowed.some((pattern) => pattern.test(error))),
  };
}
