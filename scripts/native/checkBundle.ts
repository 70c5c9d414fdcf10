import { join, relative } from 'node:path';
import { readPackageManifest, readText } from './projectFiles';
import { runTool } from './runTool';

const TOOLING_DIRECTORIES = ['dev', 'test', 'viewer', 'bench', 'scripts'];

/** Babel's helpers are the only development dependency that belongs in a bundle. */
const BABEL_RUNTIME = '@babel/runtime';

/** Returns the `modulePaths`, relative to the project root, that must not ship on a phone. */
export function findForbiddenModules(
  modulePaths: string[],
  devDependencyNames: string[],
): string[] {
  const forbiddenPackages = devDependencyNames.filter(name => name !== BABEL_RUNTIME);
  return modulePaths.filter(
    path =>
      TOOLING_DIRECTORIES.some(directory => path.startsWith(`${directory}/`)) ||
      forbiddenPackages.some(name => path.includes(`node_modules/${name}/`)),
  );
}

function compileBytecode(projectRoot: string, bundlePath: string): void {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(`SKIP hermesc: hermes-compiler has no binary for linux-${process.arch}`);
    return;
  }
  const binaryDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  runTool(
    join(projectRoot, 'node_modules/hermes-compiler/hermesc', binaryDirectory, 'hermesc'),
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    projectRoot,
  );
}

/** Builds the release bundle of `platform`, compiles it with hermesc and inspects its modules. */
export function checkBundle(
  projectRoot: string,
  outputDirectory: string,
  platform: 'ios' | 'android',
): string[] {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runTool(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in the Gradle and Xcode release builds, since hermesc makes minification redundant.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      '--max-workers=1',
    ],
    projectRoot,
  );
  compileBytecode(projectRoot, bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readText(sourceMapPath));
  return findForbiddenModules(
    sources.map(source => relative(projectRoot, source)),
    Object.keys(readPackageManifest(projectRoot).devDependencies),
  ).map(path => `The ${platform} bundle contains ${path}`);
}
