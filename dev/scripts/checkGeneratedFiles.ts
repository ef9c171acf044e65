// Regenerates the OpenAPI file, the app's API types and the PDF font template, and fails on a change.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OPENAPI_PATH = 'server/openapi.json';
const FONT_TEMPLATE_PATH = 'src/utils/export/pdf/generated/fontTemplate.json';
const TYPES_DIRECTORY = 'src/utils/api/generated';

function readGeneratedFiles(): Map<string, string> {
  const typePaths = readdirSync(TYPES_DIRECTORY).map((name) => path.join(TYPES_DIRECTORY, name));
  const filePaths = [OPENAPI_PATH, FONT_TEMPLATE_PATH, ...typePaths];
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execSync('npm run generate:api && npm run generate:fonts', { stdio: 'inherit' });
const currentFiles = readGeneratedFiles();

const allPaths = new Set([...previousFiles.keys(), ...currentFiles.keys()]);
const stalePaths = [...allPaths].filter(
  (filePath) => previousFiles.get(filePath) !== currentFiles.get(filePath),
);
if (stalePaths.length > 0) {
  console.error(`Regeneration changed ${stalePaths.join(', ')}. Commit the changes.`);
  process.exitCode = 1;
}
