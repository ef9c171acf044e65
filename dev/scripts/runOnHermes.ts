import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { findHermesTool } from './findHermesTool';

const OUTPUT_DIRECTORY = 'build/hermes';

/**
 * The desktop VM has `print`, is built without Intl, and lacks React Native's globals. It also
 * predates the native TextEncoder of the Hermes on phones, so a slower one in JavaScript stands in.
 */
const PRELUDE = `
  var Intl = {};
  var console = { log: print, warn: print, error: print };
  function TextEncoder() {}
  TextEncoder.prototype.encode = function (text) {
    var byteString = unescape(encodeURIComponent(text));
    var bytes = new Uint8Array(byteString.length);
    for (var index = 0; index < bytes.length; index++) bytes[index] = byteString.charCodeAt(index);
    return bytes;
  };
`;

function transformForHermes(source: string): string {
  const presetOptions = { unstable_transformProfile: 'default', enableBabelRuntime: false };
  const result = transformSync(source, {
    filename: 'script.js',
    configFile: false,
    compact: true,
    presets: [['module:@react-native/babel-preset', { ...presetOptions, dev: false }]],
  });
  return `${PRELUDE}\n${result?.code}`;
}

interface HermesScript {
  /** Names the file in build/hermes/. */
  name: string;
  entrySource: string;
  /** The directory that the imports of `entrySource` are relative to. */
  resolveDirectory: string;
}

/** Bundles a script, runs it on the Hermes VM and returns what it printed. */
export function runOnHermes({ name, entrySource, resolveDirectory }: HermesScript): string {
  const { outputFiles } = buildSync({
    stdin: { contents: entrySource, resolveDir: resolveDirectory },
    bundle: true,
    format: 'iife',
    write: false,
    loader: { '.png': 'base64' },
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  const scriptPath = path.join(OUTPUT_DIRECTORY, `${name}.js`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(scriptPath, transformForHermes(outputFiles.map(({ text }) => text).join('\n')));
  const hermesPath = findHermesTool('hermes-engine-cli', 'hermes');
  return execFileSync(hermesPath, ['-O', '-w', scriptPath], { encoding: 'utf8' });
}
