import { ANDROID_SOURCE_DIRECTORY, IOS_SOURCE_DIRECTORY } from './projectFiles';
import { runTool } from './runTool';

interface SyntaxMatch {
  file: string;
  range: { start: { line: number } };
}

const SOURCE_DIRECTORIES = { swift: IOS_SOURCE_DIRECTORY, kotlin: ANDROID_SOURCE_DIRECTORY };

/** Parses the Swift and Kotlin sources with tree-sitter. It does not check types. */
export function checkSyntax(projectRoot: string): string[] {
  return Object.entries(SOURCE_DIRECTORIES).flatMap(([language, directory]) => {
    const rule = JSON.stringify({ id: 'syntax-error', language, rule: { kind: 'ERROR' } });
    const matches: SyntaxMatch[] = JSON.parse(
      runTool('ast-grep', ['scan', '--inline-rules', rule, '--json', directory], projectRoot),
    );
    return matches.map(({ file, range }) => `${file}:${range.start.line + 1} has a syntax error`);
  });
}
