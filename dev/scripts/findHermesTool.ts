import path from 'node:path';

const DIRECTORY_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** `toolsDirectory` is the path under node_modules that has one directory per host platform. */
export function findHermesTool(toolsDirectory: string, toolName: string): string {
  const platformDirectory = DIRECTORY_BY_PLATFORM[process.platform];
  if (platformDirectory === undefined) {
    throw new Error(`Hermes ships no ${toolName} for platform "${process.platform}".`);
  }
  return path.resolve('node_modules', toolsDirectory, platformDirectory, toolName);
}
