import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LIBRARIES_BY_LICENSE } from '../../../../src/components/screens/credits/libraries';

const PROJECT_DIRECTORY = path.join(__dirname, '../../../..');

function readManifest(directory: string): { license: string; dependencies: object } {
  return JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, directory, 'package.json'), 'utf8'));
}

test('the credits list every dependency under the license that it declares', () => {
  const expected = Object.keys(readManifest('.').dependencies).map(
    (name) => `${name} ${readManifest(`node_modules/${name}`).license}`,
  );
  const actual = Object.entries(LIBRARIES_BY_LICENSE).flatMap(([license, names]) =>
    names.map((name) => `${name} ${license}`),
  );
  expect(actual.sort()).toEqual(expected.sort());
});
