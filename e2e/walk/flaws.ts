/** Runs in the page. What is wrong with the words and targets of the topmost sheet, or the screen. */
export function findFlaws(): string[] {
  const SMALLEST_TARGET = 44;
  const SLACK = 1.5;
  /** A name may end in an ellipsis, if this much of it still shows. */
  const FEWEST_EMS = 4;
  const FIGURE = /^[+−-]?\d[\d.,]*[KMBT]?( ISK| SP)?$/;
  const NOT_FOR_PLAYERS =
    /\d{7,}|\b[a-z]+_[a-z_]+\b|\b(undefined|null|NaN|Infinity)\b|\[missing|%\{/;
  const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'option'];
  const TARGETS = ['input', 'textarea', ...ROLES.map((role) => `[role="${role}"]`)].join();
  const AXES = [
    ['overflowX', 'left', 'right'],
    ['overflowY', 'top', 'bottom'],
  ] as const;
  type Box = Record<'left' | 'right' | 'top' | 'bottom', number>;

  const flaws = new Set<string>();
  const report = (flaw: string, words: string) => flaws.add(`${flaw}: “${words.slice(0, 60)}”`);
  const drawer = document.querySelector('nav');
  const shutDrawer = drawer && drawer.getBoundingClientRect().right <= 0 ? drawer : null;
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !shutDrawer?.contains(element) &&
    !element.closest('[aria-hidden="true"], [inert]');
  const layer =
    [...document.querySelectorAll('[aria-modal="true"]')].findLast(isShown) ?? document.body;

  /** A box for each line, about as high as its letters. */
  function linesOf(text: Text, start = 0, end = text.data.trimEnd().length): Box[] {
    const range = new Range();
    range.setStart(text, start);
    range.setEnd(text, end);
    // The space at which a line wraps hangs outside it, in a narrow box of its own.
    return [...range.getClientRects()]
      .filter(({ width, height }) => width > height / 3.5)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 5,
        bottom: bottom - height / 5,
      }));
  }

  /** Reports a line that leaves its frame, and trims it to the part that shows. */
  function confine(line: Box, text: Text) {
    for (const [overflow, start, end] of AXES) {
      let canScroll = false;
      for (let frame = text.parentElement; frame; frame = frame.parentElement) {
        const style = getComputedStyle(frame);
        const clips = style[overflow] !== 'visible';
        if (!clips && style.borderLeftWidth === '0px') continue;
        const box = frame.getBoundingClientRect();
        const leaves = line[start] < box[start] - SLACK || line[end] > box[end] + SLACK;
        canScroll ||= /auto|scroll/.test(style[overflow]);
        if (style.textOverflow === 'ellipsis') {
          const isStub = box.width < FEWEST_EMS * parseFloat(style.fontSize);
          if (leaves && (isStub || FIGURE.test(frame.innerText))) report('cut short', text.data);
        } else if (leaves && !canScroll) report(clips ? 'clipped' : 'overflows', text.data);
        if (!clips) continue;
        line[start] = Math.max(line[start], box[start]);
        line[end] = Math.min(line[end], box[end]);
        if (line[end] <= line[start]) break;
      }
    }
  }

  const drawn: { line: Box; text: Text }[] = [];
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode as Text;
    if (!text.data.trim() || !isShown(text.parentElement!)) continue;
    if (NOT_FOR_PLAYERS.test(text.data)) report('not for players', text.data);

    for (const { 0: word, index } of text.data.matchAll(/\d[\d.,]*\w|\p{L}{2,14}/gu)) {
      const tops = new Set(linesOf(text, index, index + word.length).map(({ top }) => top));
      if (tops.size > 1) report('split over two lines', word);
    }
    for (const line of linesOf(text)) {
      confine(line, text);
      const under = drawn.find(
        (other) =>
          other.text !== text &&
          AXES.every(
            ([, start, end]) =>
              Math.min(line[end], other.line[end]) - Math.max(line[start], other.line[start]) >
              SLACK
          )
      );
      if (under) report(`overlaps “${under.text.data}”`, text.data);
      drawn.push({ line, text });
    }
  }
  if (drawn.length === 0) flaws.add('shows no words');

  for (const target of [...layer.querySelectorAll<HTMLElement>(TARGETS)].filter(isShown)) {
    const name = target.ariaLabel ?? target.innerText;
    const { width, height } = target.getBoundingClientRect();
    if (!/[\p{L}\d]/u.test(name)) report('unlabelled', target.outerHTML);
    if (Math.round(Math.min(width, height)) < SMALLEST_TARGET) report('too small to press', name);
  }
  return [...flaws];
}
