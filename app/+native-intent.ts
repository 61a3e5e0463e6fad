import { SIGN_IN_CALLBACK } from '@/platform/signInCallback';

/** The sign-in callback is no route. It leaves an open app where it is, and opens a closed one. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!path.startsWith(SIGN_IN_CALLBACK)) return path;
  return initial ? '/' : null;
}
