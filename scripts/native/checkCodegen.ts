import { join } from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  IOS_SOURCE_DIRECTORY,
  readPackageManifest,
  readSources,
} from './projectFiles';
import { runTool } from './runTool';

function findMissingCode(language: string, sources: string, expectedSnippets: string[]): string[] {
  return expectedSnippets
    .filter(snippet => !sources.includes(snippet))
    .map(snippet => `The ${language} sources lack "${snippet}"`);
}

/** Runs codegen, and checks that both platforms implement what it generates from specs/. */
export function checkCodegen(projectRoot: string, outputDirectory: string): string[] {
  const { codegenConfig } = readPackageManifest(projectRoot);
  if (!codegenConfig) {
    return ['package.json has no codegenConfig'];
  }
  runTool('react-native', ['codegen', '--outputPath', outputDirectory], projectRoot);

  const javaSpec = readSources(outputDirectory, /NativeFaceTrackerSpec\.java$/);
  const objectiveCSpec = readSources(outputDirectory, /ChiaroSpecs.ChiaroSpecs\.h$/);
  const descriptors = readSources(outputDirectory, /ios.+ChiaroSpecs.ComponentDescriptors\.h$/);
  const componentNames = findCaptures(descriptors, /using (\w+)ComponentDescriptor /g);
  const { modulesProvider, componentProvider } = codegenConfig.ios;
  const classNames = Object.values({ ...modulesProvider, ...componentProvider });
  const kotlinSources = readSources(join(projectRoot, ANDROID_SOURCE_DIRECTORY), /\.kt$/);
  const objectiveCSources = readSources(join(projectRoot, IOS_SOURCE_DIRECTORY), /\.mm$/);
  return [
    ...findMissingCode('Kotlin', kotlinSources, [
      `import ${codegenConfig.android.javaPackageName}.NativeFaceTrackerSpec`,
      ...findCaptures(javaSpec, /abstract [@\w ]+ (\w+)\(/g).map(name => `override fun ${name}(`),
      ...componentNames.map(name => `${name}ManagerInterface<`),
    ]),
    ...findMissingCode('Objective-C++', objectiveCSources, [
      ...classNames.map(name => `@implementation ${name} `),
      ...findCaptures(objectiveCSpec, /@protocol (.+?)@end/g).flatMap(protocol =>
        findCaptures(protocol, /(- \(.+?);/g),
      ),
      ...componentNames.map(name => `<${name}ComponentDescriptor>`),
    ]),
  ];
}
