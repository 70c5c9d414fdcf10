import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

/**
 * Runs `tool`, a name in node_modules/.bin or an absolute path, and returns its standard output.
 * Throws an error that contains its standard error when it fails.
 */
export function runTool(tool: string, toolArguments: string[], workingDirectory: string): string {
  return execFileSync(resolve(__dirname, '../../node_modules/.bin', tool), toolArguments, {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
