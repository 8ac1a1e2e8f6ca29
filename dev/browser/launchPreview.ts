import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export type Preview = { url: string; browser: Browser; close: () => Promise<void> };

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = directories.flatMap(directory =>
    CHROMIUM_NAMES.map(name => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path)
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  return path;
}

/** Serves the preview on a free loopback port and starts a headless Chromium. */
export async function launchPreview(): Promise<Preview> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const { createServer } = await import('vite');
  const configFile = join(__dirname, '../preview/vite.config.mts');
  const server = await createServer({
    configFile,
    logLevel: 'error',
    // Without hot reload a page cannot recover from a stale dependency cache, so it is rebuilt.
    cacheDir: join(__dirname, '../../node_modules/.vite-automation'),
    optimizeDeps: { force: true },
    server: { port: 0, hmr: false, watch: null },
  });
  await server.listen();
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('The preview server has no local URL');
  return {
    url,
    browser,
    close: async () => void (await Promise.all([browser.close(), server.close()])),
  };
}
