import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const FONT_DIRECTORY = 'src/assets/fonts';
export const IOS_SOURCE_DIRECTORY = 'ios/Chiaro';
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

interface PackageManifest {
  dependencies: Record<string, string>;
  devDependencies: Record<string, string>;
  codegenConfig?: {
    android: { javaPackageName: string };
    ios: Record<'modulesProvider' | 'componentProvider', Record<string, string>>;
  };
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

export function readPackageManifest(projectRoot: string): PackageManifest {
  return JSON.parse(readText(projectRoot, 'package.json'));
}

/** Returns the paths under `directory`, relative to it, that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(path =>
    pattern.test(path),
  );
}

/** Concatenates the files that match `pattern`, with whitespace collapsed. Throws without any. */
export function readSources(directory: string, pattern: RegExp): string {
  const paths = listFiles(directory, pattern);
  if (paths.length === 0) {
    throw new Error(`No file in ${directory} matches ${pattern}`);
  }
  return paths
    .map(path => readText(directory, path))
    .join(' ')
    .replace(/\s+/g, ' ');
}

export function listFonts(projectRoot: string): string[] {
  return listFiles(join(projectRoot, FONT_DIRECTORY), /\.[ot]tf$/);
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
