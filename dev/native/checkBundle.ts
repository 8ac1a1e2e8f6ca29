// Builds the release iOS bundle, compiles it to Hermes bytecode and rejects development code in it.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build/ios';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/main.jsbundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/main.hbc`;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\//;

function buildBundle(): void {
  const options = [
    '--platform=ios',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
  ];
  execFileSync('node_modules/.bin/react-native', ['bundle', ...options], { stdio: 'inherit' });
}

function compileBytecode(): void {
  const options = ['-emit-binary', '-O', '-w', '-out', BYTECODE_PATH, BUNDLE_PATH];
  execFileSync(HERMESC_PATH, options, { stdio: 'inherit' });
}

function listBundledPaths(): string[] {
  const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')) as { sources: string[] };
  return sources.map(path => relative('.', path));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle();
compileBytecode();

const bundledPaths = listBundledPaths();
console.log(
  `${BYTECODE_PATH}: ${bundledPaths.length} modules, ${statSync(BYTECODE_PATH).size} bytes`,
);
for (const path of bundledPaths.filter(path => DEVELOPMENT_PATH_PATTERN.test(path))) {
  console.error(`The release bundle includes ${path}`);
  process.exitCode = 1;
}
