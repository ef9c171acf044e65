// Builds the release bundle of each platform and compiles it to Hermes bytecode.
// Arguments name the platforms to build; the default is both.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertNoTestLogin } from './assertNoTestLogin';
import { assertPdfCodeIsLazy } from './assertPdfCodeIsLazy';
import { findHermesTool } from './findHermesTool';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 6_500_000;
/** The flags of a release build. `-output-source-map` moves the debug information to a .map file. */
const HERMES_FLAGS = ['-O', '-output-source-map'];
const FORBIDDEN_DIRECTORIES = ['dev', '__tests__', 'benchmarks', 'server'];

function assertOnlyReleaseModules(sourceMapPath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sourceMap.sources.map((source) => path.relative('.', source));
  if (!modulePaths.includes('index.js')) {
    throw new Error(`The sources of ${sourceMapPath} do not include index.js.`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    FORBIDDEN_DIRECTORIES.some((directory) => modulePath.startsWith(directory + path.sep)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The release bundle contains ${forbiddenPaths.join(', ')}.`);
  }
}

function buildBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  const metroArguments = [
    ...['node_modules/react-native/cli.js', 'bundle', '--entry-file', 'index.js'],
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  ];
  execFileSync(process.execPath, metroArguments, { stdio: 'inherit' });
  assertOnlyReleaseModules(sourceMapPath);
  assertNoTestLogin(readFileSync(bundlePath, 'utf8'));

  const compilerPath = findHermesTool('hermes-compiler/hermesc', 'hermesc');
  const compilerArguments = [
    ...HERMES_FLAGS,
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ];
  execFileSync(compilerPath, compilerArguments, { stdio: 'inherit' });
  const byteCount = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${(byteCount / 1e6).toFixed(2)} MB`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
}

assertPdfCodeIsLazy();
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const requestedPlatforms = process.argv.slice(2);
const platforms = requestedPlatforms.length > 0 ? requestedPlatforms : PLATFORMS;
platforms.forEach(buildBundle);
