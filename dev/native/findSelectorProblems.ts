import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { codegenConfig } from '../../package.json';
import { listAppFiles } from './listAppFiles';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

function generateSpecHeader(): string {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'evenpace-codegen-'));
  try {
    execFileSync(process.execPath, [CODEGEN_SCRIPT, '-p', '.', '-t', 'ios', '-o', outputDirectory]);
    const { name } = codegenConfig;
    const headerPath = `build/generated/ios/ReactCodegen/${name}/${name}.h`;
    return readFileSync(join(outputDirectory, headerPath), 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function findCaptures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, capture = '']) => capture);
}

/** Returns each `void` method's selector with its parameter types, without whitespace. */
function parseSignatures(source: string): string[] {
  return findCaptures(source, /^- \(void\)([^;{]+)/gm).map(declaration =>
    findCaptures(declaration, /(\w+:\([^)]+\))/g)
      .join('')
      .replace(/\s/g, ''),
  );
}

/** Returns the selectors that an adapter sends to its Swift module. */
function parseForwardedSelectors(source: string): string[] {
  return findCaptures(source, /\[_module ([^\]]+)\]/g).map(message =>
    findCaptures(message, /(\w+:)/g).join(''),
  );
}

function findAdapterProblems(moduleName: string, className: string, header: string): string[] {
  const [protocol] = findCaptures(
    header,
    new RegExp(`@protocol ${moduleName}Spec (.*?)@end`, 'gs'),
  );
  if (protocol === undefined) {
    return [`Codegen generated no protocol for ${moduleName}`];
  }
  const adapterPath = `ios/Evenpace/Modules/${className}.mm`;
  const adapter = readFileSync(adapterPath, 'utf8');
  const implementedSignatures = parseSignatures(adapter);

  const [swiftClassName] = findCaptures(adapter, /(\w+) \*_module;/g);
  const swiftSelectors = listAppFiles('.swift')
    .map(path => readFileSync(path, 'utf8'))
    .filter(source => source.includes(`class ${swiftClassName}:`))
    .flatMap(source => findCaptures(source, /@objc\(([\w:]+)\)/g));

  return [
    ...parseSignatures(protocol)
      .filter(signature => !implementedSignatures.includes(signature))
      .map(signature => `${adapterPath} does not implement ${signature}`),
    ...parseForwardedSelectors(adapter)
      .filter(selector => !swiftSelectors.includes(selector))
      .map(selector => `${adapterPath} sends ${selector}, which ${swiftClassName} does not export`),
  ];
}

/** Follows each method from its generated protocol through the adapter to the Swift module. */
export function findSelectorProblems(): string[] {
  const header = generateSpecHeader();
  return Object.entries(codegenConfig.ios.modulesProvider).flatMap(([moduleName, className]) =>
    findAdapterProblems(moduleName, className, header),
  );
}
