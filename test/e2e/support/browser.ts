import which from 'which';

/** The browser that is on this machine: `CHROMIUM_PATH`, else Chromium, else Chrome. */
export function findBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true });

  return executablePath ? { executablePath } : { channel: 'chrome' };
}
