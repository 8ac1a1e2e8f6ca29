import { readFileSync } from 'node:fs';
import plist from '@expo/plist';
import { XMLValidator } from 'fast-xml-parser';
import { listAppFiles } from './listAppFiles';

export function findPropertyListProblems(): string[] {
  return listAppFiles('.plist', '.entitlements', '.xcprivacy').flatMap(path => {
    const xml = readFileSync(path, 'utf8');
    // plist.parse ignores malformed XML.
    const validation = XMLValidator.validate(xml);
    if (validation !== true) {
      return [`${path}:${validation.err.line}: ${validation.err.msg}`];
    }
    try {
      plist.parse(xml);
      return [];
    } catch (error) {
      return [`${path}: ${String(error)}`];
    }
  });
}
