import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDriver } from '../../src/platform/SqlDriver';
import { createSqlJsDriver } from '../fakes/createSqlJsDriver';

const CACHE_NAME = 'evenpace-preview';
const DATABASE_URL = '/database.sqlite';

/** Opens SQLite from the browser's cache storage, and saves it there after every commit. */
export async function openBrowserDriver(isWriteFailing: () => boolean): Promise<SqlDriver> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const cache = await caches.open(CACHE_NAME);
  const stored = await (await cache.match(DATABASE_URL))?.arrayBuffer();
  const database = new Database(stored && new Uint8Array(stored));
  return createSqlJsDriver(database, {
    beforeStatement: ({ sql }) => {
      if (isWriteFailing()) throw new Error(`Injected failure at sql ${sql}`);
    },
    afterCommit: () => cache.put(DATABASE_URL, new Response(new Uint8Array(database.export()))),
  });
}

export async function deleteBrowserDatabase(): Promise<void> {
  await caches.delete(CACHE_NAME);
}
