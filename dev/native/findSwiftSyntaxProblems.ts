import { readFileSync } from 'node:fs';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { listAppFiles } from './listAppFiles';

registerDynamicLanguage({ swift });

/** The parser wraps unexpected tokens in an ERROR node and inserts a missing one as empty text. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [node];
  }
  return node.children().flatMap(findInvalidNodes);
}

export function findSwiftSyntaxProblems(): string[] {
  return listAppFiles('.swift').flatMap(path => {
    const root = parse('swift', readFileSync(path, 'utf8')).root();
    return findInvalidNodes(root).map(
      node => `${path}:${node.range().start.line + 1}: syntax error`,
    );
  });
}
