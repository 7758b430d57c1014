// Checks what can be checked of the phone builds without a mobile SDK: release bundles, their
// Hermes bytecode, and autolinking. Output goes to build/bundles.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

type Platform = 'android' | 'ios';

const PLATFORMS: Platform[] = ['android', 'ios'];
const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const MAX_BYTECODE_BYTES = { android: 5_500_000, ios: Infinity };
const DEVELOPMENT_SOURCE = /^(dev|e2e|testing)\/|node_modules\/(react-native-web|react-dom)\//;
const HERMES_COMPILER_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

function runCommand(executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
}

function runNodeScript(modulePath: string, commandArguments: string[]): string {
  return runCommand(process.execPath, [
    path.join(MODULES_DIRECTORY, modulePath),
    ...commandArguments,
  ]);
}

/** Uses the options of the Gradle and Xcode release builds. Returns the bundle's path. */
function buildBundle(platform: Platform): string {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build/bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });
  runNodeScript('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

/** Returns the bytecode's size in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMES_COMPILER_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

/** Returns the bundled files' paths relative to the repository. */
function listSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source =>
    source.replace(ROOT_DIRECTORY, '').replaceAll('\\', '/').replace(/^\//, ''),
  );
}

function runAutolinking<Output>(command: string, platform: Platform): Output {
  return JSON.parse(
    runNodeScript('expo/bin/autolinking', [command, '--json', '--platform', platform]),
  );
}

function listLinkedPackages(platform: Platform): Set<string> {
  const reactNative = runAutolinking<{ dependencies: object }>('react-native-config', platform);
  const expo = runAutolinking<{ modules: { packageName: string }[] }>('resolve', platform);
  return new Set([
    ...Object.keys(reactNative.dependencies),
    ...expo.modules.map(({ packageName }) => packageName),
  ]);
}

/** Returns a message for each problem found. */
function checkPlatform(platform: Platform): string[] {
  const bundlePath = buildBundle(platform);
  const sources = listSources(bundlePath);
  const bytecodeBytes = compileBytecode(bundlePath);
  const linkedPackages = listLinkedPackages(platform);
  console.log(
    `${platform}: ${(bytecodeBytes / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules, ` +
      `${linkedPackages.size} linked native packages`,
  );

  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(path.join(MODULES_DIRECTORY, name, 'android/src')),
  );
  const problems = [
    ...sources
      .filter(source => DEVELOPMENT_SOURCE.test(source))
      .map(source => `bundle contains ${source}`),
    ...nativePackages
      .filter(name => !linkedPackages.has(name))
      .map(name => `${name} is not autolinked`),
  ];
  if (bytecodeBytes > MAX_BYTECODE_BYTES[platform]) {
    problems.push(
      `bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES[platform]}`,
    );
  }
  return problems.map(problem => `${platform}: ${problem}`);
}

const allProblems = PLATFORMS.flatMap(checkPlatform);
allProblems.forEach(problem => console.error(problem));
process.exitCode = allProblems.length > 0 ? 1 : 0;
