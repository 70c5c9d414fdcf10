import { existsSync, readFileSync } from 'node:fs';
import { dirname, join, parse, sep } from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  FONT_DIRECTORY,
  listFiles,
  listFonts,
  readText,
} from './projectFiles';

/** Gradle compiles every file under java/, where the directory must match the package. */
function checkKotlinLocations(sourceDirectory: string): string[] {
  return listFiles(sourceDirectory, /\.kt$/).flatMap(path => {
    const [packageName = ''] = findCaptures(readText(sourceDirectory, path), /^package (\S+)/gm);
    const expectedDirectory = join('java', ...packageName.split('.'));
    return dirname(path) === expectedDirectory ? [] : [`${path} must be in ${expectedDirectory}`];
  });
}

function checkFontCopies(projectRoot: string): string[] {
  return listFonts(projectRoot)
    .filter(name => {
      const copyPath = join(projectRoot, ANDROID_SOURCE_DIRECTORY, 'assets/fonts', name);
      const original = readFileSync(join(projectRoot, FONT_DIRECTORY, name));
      return !existsSync(copyPath) || !original.equals(readFileSync(copyPath));
    })
    .map(name => `assets/fonts/${name} must be a copy of ${FONT_DIRECTORY}/${name}`);
}

function checkResourceReferences(sourceDirectory: string): string[] {
  const definedResources = listFiles(join(sourceDirectory, 'res'), /\.(png|xml)$/).map(path => {
    const [resourceType] = path.split(sep)[0].split('-');
    return `${resourceType}/${parse(path).name}`;
  });
  return listFiles(sourceDirectory, /\.xml$/).flatMap(path =>
    // Names that start with abc_ are AppCompat's.
    findCaptures(readText(sourceDirectory, path), /@((?:drawable|mipmap|xml)\/(?!abc_)\w+)/g)
      .filter(resource => !definedResources.includes(resource))
      .map(resource => `${path} references @${resource}, which does not exist`),
  );
}

/** Checks that the Android module contains every source file, file resource and font. */
export function checkAndroidProject(projectRoot: string): string[] {
  const sourceDirectory = join(projectRoot, ANDROID_SOURCE_DIRECTORY);
  return [
    ...checkKotlinLocations(sourceDirectory),
    ...checkFontCopies(projectRoot),
    ...checkResourceReferences(sourceDirectory),
  ];
}
