import which from 'which';

// The headless shell draws no toolbar, and so opens a page with a sixth of the work.
const CHROMIUMS = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

/** The browser that is on this machine: `CHROMIUM_PATH`, else Chromium, else Chrome. */
export function findBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUMS.map(name => which.sync(name, { nothrow: true })).find(Boolean);

  return executablePath ? { executablePath } : { channel: 'chrome' };
}
