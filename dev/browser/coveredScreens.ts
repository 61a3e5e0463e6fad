/**
 * On a phone a covered screen keeps its layout. In a browser the router takes it away, and a list
 * whose rows then measure nothing draws every one of them.
 */
export function keepCoveredScreensLaidOut() {
  const textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }`;
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
