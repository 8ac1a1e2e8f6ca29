import { readdirSync } from 'node:fs';
import { extname, join } from 'node:path';

const APP_DIRECTORY = 'ios/Evenpace';

/** Returns the paths, relative to the project root, of the app's files that have `extensions`. */
export function listAppFiles(...extensions: string[]): string[] {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => extensions.includes(extname(path)))
    .map(path => join(APP_DIRECTORY, path));
}
