// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import packageJson from '../package.json';
import { findForbiddenSources } from './bundleSources';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/bundles';
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const HERMES_COMPILER = join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Returns the command's standard output. */
function runReactNative(command: string, options: Record<string, string> = {}): string {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, [REACT_NATIVE_CLI, command, ...optionArguments], {
    encoding: 'utf8',
  });
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(join('node_modules', packageName)).some(name => name.endsWith('.podspec'));
}

/** The CLI skips a library whose configuration is invalid, and still exits with status 0. */
function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runReactNative('config'));
  const nativePackages = Object.keys(packageJson.dependencies).filter(hasNativeCode);
  const unlinkedPackages = nativePackages.filter(
    name =>
      name !== 'react-native' &&
      !PLATFORMS.every(platform => dependencies[name]?.platforms[platform]),
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(`Autolinking skipped ${unlinkedPackages.join(', ')}`);
  }
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries`);
}

function checkCodegen(): void {
  runReactNative('codegen', { platform: 'all', outputPath: join(OUTPUT_DIRECTORY, 'codegen') });
  console.log('codegen: passed');
}

function checkBundle(platform: string): void {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': join(OUTPUT_DIRECTORY, `${platform}-assets`),
  });

  const sources: string[] = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
  const forbiddenSources = findForbiddenSources(sources.map(source => relative('.', source)));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain:\n${forbiddenSources.join('\n')}`);
  }

  execFileSync(HERMES_COMPILER, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${sizeMegabytes} MB of Hermes bytecode`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkBundle);
