import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the executable that CHROMIUM_PATH names, else the first Chromium on PATH; null if there is none. */
export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  return candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ?? null;
}
