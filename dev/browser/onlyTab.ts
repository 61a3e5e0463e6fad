import { palette, tones } from '@/design/tokens';

const LOCK = 'muster.database';
// A reload takes a moment to hand the lock over.
const NOTICE_DELAY = 1000;

function waitingNotice() {
  const notice = document.createElement('p');
  notice.role = 'alert';
  notice.textContent = 'Muster is open in another tab. Close that one to carry on here.';
  notice.style.cssText = `position: fixed; inset: 0; margin: 0; padding: 32px; display: grid;
    place-items: center; text-align: center; font: 18px system-ui, sans-serif;
    color: ${tones.plain}; background: ${palette.sky}`;
  return notice;
}

/** Only one tab can have the database open. Resolves once this is that tab. */
export async function becomeOnlyTab() {
  const notice = waitingNotice();
  const timer = setTimeout(() => document.body.append(notice), NOTICE_DELAY);
  await new Promise((granted) => {
    // The inner promise never settles, so the lock is held until the page goes.
    void navigator.locks.request(LOCK, (lock) => new Promise(() => granted(lock)));
  });
  clearTimeout(timer);
  notice.remove();
}
