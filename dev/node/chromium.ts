import type { LaunchOptions } from '@playwright/test';
import which from 'which';

// The headless shell is the same engine without a window's overhead.
const COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function chromiumPath(): string {
  const path =
    process.env.CHROMIUM_PATH ||
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(
      `Chromium was not found. Put one of ${COMMANDS.join(', ')} on your PATH, or set CHROMIUM_PATH.`
    );
  }
  return path;
}

/** For `chromium.launch`: the installed browser, kept from calling home. */
export function chromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: chromiumPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
    ],
  };
}
