import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  readPackageManifest,
  readSources,
  readText,
} from './projectFiles';
import { runTool } from './runTool';

interface LinkedLibrary {
  platforms: { ios: object | null; android: { sourceDir: string } | null };
}

const PERMISSION_PATTERN = /<uses-permission\s[^>]*android:name="([^"]+)"/g;

/** Returns the permissions of `libraryManifest` that `appManifest` neither declares nor removes. */
export function findImplicitPermissions(libraryManifest: string, appManifest: string): string[] {
  const listedPermissions = findCaptures(appManifest, PERMISSION_PATTERN);
  return findCaptures(libraryManifest, PERMISSION_PATTERN).filter(
    permission => !listedPermissions.includes(permission),
  );
}

function checkLibrary(
  name: string,
  library: LinkedLibrary | undefined,
  appManifest: string,
): string[] {
  if (!library?.platforms.ios || !library.platforms.android) {
    return [`${name} is not autolinked on both platforms`];
  }
  const { sourceDir } = library.platforms.android;
  const libraryManifest = readSources(sourceDir, /main.AndroidManifest\.xml$/);
  const problems = findImplicitPermissions(libraryManifest, appManifest).map(
    permission => `${name} merges ${permission}; declare or remove it in AndroidManifest.xml`,
  );
  if (readText(sourceDir, 'build.gradle').includes('jcenter()')) {
    problems.push(`${name} calls jcenter(), which Gradle 9 does not define`);
  }
  return problems;
}

/** Checks that every dependency with native code is linked and adds no unlisted permission. */
export function checkAutolinking(projectRoot: string): string[] {
  const { dependencies } = JSON.parse(runTool('react-native', ['config'], projectRoot));
  const appManifest = readText(projectRoot, ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml');
  return Object.keys(readPackageManifest(projectRoot).dependencies)
    .filter(name => name !== 'react-native')
    .filter(name =>
      readdirSync(join(projectRoot, 'node_modules', name)).some(file => file.endsWith('.podspec')),
    )
    .flatMap(name => checkLibrary(name, dependencies[name], appManifest));
}
