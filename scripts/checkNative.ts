// Checks the phone builds as far as is possible without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { checkAndroidProject } from './native/checkAndroidProject';
import { checkAutolinking } from './native/checkAutolinking';
import { checkBundle } from './native/checkBundle';
import { checkCodegen } from './native/checkCodegen';
import { checkIosProject } from './native/checkIosProject';
import { checkSyntax } from './native/checkSyntax';

const projectRoot = resolve(__dirname, '..');
const outputDirectory = mkdtempSync(join(tmpdir(), 'chiaro-native-'));

/** Each check returns one message per problem. */
const CHECKS: Record<string, () => string[]> = {
  'Xcode project': () => checkIosProject(projectRoot),
  'Android project': () => checkAndroidProject(projectRoot),
  'Swift and Kotlin syntax': () => checkSyntax(projectRoot),
  'Autolinking and permissions': () => checkAutolinking(projectRoot),
  Codegen: () => checkCodegen(projectRoot, outputDirectory),
  'iOS release bundle': () => checkBundle(projectRoot, outputDirectory, 'ios'),
  'Android release bundle': () => checkBundle(projectRoot, outputDirectory, 'android'),
};

function collectProblems(runCheck: () => string[]): string[] {
  try {
    return runCheck();
  } catch (error) {
    return [String(error)];
  }
}

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const problems = collectProblems(runCheck);
  console.log([`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`, ...problems].join('\n  '));
  if (problems.length > 0) {
    process.exitCode = 1;
  }
}
rmSync(outputDirectory, { recursive: true });
