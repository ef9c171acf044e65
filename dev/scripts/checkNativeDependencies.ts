// Fails unless every native dependency autolinks and passes codegen on Android and on iOS.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = path.resolve('build/codegen');

type Platform = (typeof PLATFORMS)[number];

interface PackageManifest {
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

/** The output of `react-native config`, which Gradle and CocoaPods read for autolinking. */
interface AutolinkingConfiguration {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

function runReactNativeCli(...cliArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    encoding: 'utf8',
  });
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Inspects the package's files, so that the result does not depend on autolinking. */
function hasNativeProject(packageName: string): boolean {
  const directory = path.join('node_modules', packageName);
  return (
    existsSync(path.join(directory, 'android')) ||
    readdirSync(directory).some((fileName) => fileName.endsWith('.podspec'))
  );
}

function listNativeDependencies(): string[] {
  return Object.keys(readManifest('.').dependencies ?? {})
    .filter((packageName) => packageName !== 'react-native')
    .filter(hasNativeProject);
}

function assertAutolinked(packageNames: string[], platform: Platform): void {
  const { dependencies }: AutolinkingConfiguration = JSON.parse(runReactNativeCli('config'));
  const unlinkedNames = packageNames.filter((name) => !dependencies[name]?.platforms[platform]);
  if (unlinkedNames.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedNames.join(', ')}.`);
  }
}

/** Omits packages that have no spec or that ship their generated code. */
function listSpecNames(packageNames: string[]): string[] {
  return packageNames.flatMap((packageName) => {
    const { codegenConfig } = readManifest(path.join('node_modules', packageName));
    return codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [];
  });
}

function assertCodegenPasses(specNames: string[], platform: Platform): void {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeCli('codegen', '--platform', platform, '--outputPath', outputDirectory);

  const fileNames = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).map(
    (filePath) => path.basename(filePath),
  );
  const missingNames = specNames.filter((specName) => !fileNames.includes(`${specName}.h`));
  if (missingNames.length > 0) {
    throw new Error(`Codegen wrote no ${platform} header for ${missingNames.join(', ')}.`);
  }
}

const packageNames = listNativeDependencies();
const specNames = listSpecNames(packageNames);
for (const platform of PLATFORMS) {
  assertAutolinked(packageNames, platform);
  assertCodegenPasses(specNames, platform);
  console.log(
    `${platform}: ${packageNames.length} packages autolink, ${specNames.length} specs pass codegen`,
  );
}
