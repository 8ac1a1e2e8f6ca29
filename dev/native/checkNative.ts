// Checks the iOS project for the faults that can be found without Xcode.

import { findPropertyListProblems } from './findPropertyListProblems';
import { findSelectorProblems } from './findSelectorProblems';
import { findSwiftSyntaxProblems } from './findSwiftSyntaxProblems';
import { findXcodeTargetProblems } from './findXcodeTargetProblems';

const CHECKS = {
  'TurboModule selectors': findSelectorProblems,
  'Swift syntax': findSwiftSyntaxProblems,
  'Xcode target': findXcodeTargetProblems,
  'Property lists': findPropertyListProblems,
};

for (const [name, findProblems] of Object.entries(CHECKS)) {
  const problems = findProblems();
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}
