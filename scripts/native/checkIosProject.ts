import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { findCaptures, IOS_SOURCE_DIRECTORY, listFiles, listFonts, readText } from './projectFiles';

/** Compares the files of an Xcode build phase with `expectedNames`, in both directions. */
function checkBuildPhase(xcodeProject: string, phase: string, expectedNames: string[]): string[] {
  const names = findCaptures(xcodeProject, new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'));
  return [
    ...expectedNames
      .filter(name => !names.includes(name))
      .map(name => `${name} is missing from the ${phase} build phase`),
    ...names
      .filter(name => !expectedNames.includes(name))
      .map(name => `${name} is in the ${phase} build phase but does not exist`),
  ];
}

function checkAssetCatalogue(sourceDirectory: string): string[] {
  return listFiles(sourceDirectory, /Contents\.json$/).flatMap(contentsPath =>
    findCaptures(readText(sourceDirectory, contentsPath), /"filename" ?: "(.+)"/g)
      .map(filename => join(dirname(contentsPath), filename))
      .filter(imagePath => !existsSync(join(sourceDirectory, imagePath)))
      .map(imagePath => `${imagePath} is in the asset catalogue but does not exist`),
  );
}

/** Checks that the Xcode target contains every source file, resource and font. */
export function checkIosProject(projectRoot: string): string[] {
  const sourceDirectory = join(projectRoot, IOS_SOURCE_DIRECTORY);
  const xcodeProject = readText(projectRoot, 'ios/Chiaro.xcodeproj/project.pbxproj');
  const infoPlist = readText(sourceDirectory, 'Info.plist');
  const fontNames = listFonts(projectRoot);
  const listNames = (pattern: RegExp): string[] =>
    listFiles(sourceDirectory, pattern).map(path => basename(path));
  return [
    ...checkBuildPhase(xcodeProject, 'Sources', listNames(/\.(swift|mm?)$/)),
    ...checkBuildPhase(xcodeProject, 'Resources', [
      ...listNames(/\.(xcassets|xcprivacy)$/),
      ...fontNames,
    ]),
    ...fontNames
      .filter(name => !infoPlist.includes(`<string>${name}</string>`))
      .map(name => `${name} is missing from UIAppFonts`),
    ...checkAssetCatalogue(sourceDirectory),
  ];
}
