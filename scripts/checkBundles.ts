// Builds the production Metro bundle of each platform, checks its modules and compiles it with hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './support/python';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output', 'bundles');
const REACT_NATIVE_DIRECTORY = path.dirname(require.resolve('react-native/package.json'));

/** Paths relative to the project that must not be in a release. */
const FORBIDDEN_MODULE =
  /^(dev|test|e2e|scripts|benchmarks)\/|^src\/.*\.test\.|^node_modules\/(react-native-web|react-dom|sql\.js)\//;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: string, bundlePath: string): void {
  const options = {
    '--platform': platform,
    '--dev': 'false',
    // As in a release build, where hermesc does the optimization.
    '--minify': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
  };
  execFileSync(
    process.execPath,
    [path.join(REACT_NATIVE_DIRECTORY, 'cli.js'), 'bundle', ...Object.entries(options).flat()],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function listModules(bundlePath: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'));
}

/** Compiles with the hermesc that React Native depends on, and returns the size in bytes. */
function compileBundle(bundlePath: string): number {
  const manifestPath = require.resolve('hermes-compiler/package.json', {
    paths: [REACT_NATIVE_DIRECTORY],
  });
  const executablePath = HERMESC_PATHS[process.platform];
  if (executablePath === undefined) {
    throw new Error(`hermes-compiler has no executable for platform ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(path.dirname(manifestPath), 'hermesc', executablePath),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  const modules = listModules(bundlePath);
  if (!modules.includes('App.tsx')) {
    throw new Error(`The source map of the ${platform} bundle does not list App.tsx`);
  }
  const forbiddenModules = modules.filter(module => FORBIDDEN_MODULE.test(module));
  if (forbiddenModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code:\n${forbiddenModules.join('\n')}`,
    );
  }
  const sizeMb = (compileBundle(bundlePath) / 1e6).toFixed(1);
  console.log(`${platform}: ${modules.length} modules, ${sizeMb} MB of Hermes bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(checkBundle);
