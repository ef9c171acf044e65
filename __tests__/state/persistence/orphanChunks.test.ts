import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { openStore, waitForWrites } from '../support/stateFixtures';

async function listChunkKeysAfterLaunch(storedRecords: Record<string, string>) {
  const records = new Map(Object.entries(storedRecords));
  await openStore(createMemoryStorage(records));
  await waitForWrites();
  return [...records.keys()].filter((key) => key.startsWith('chunk:'));
}

describe('a launch after an interrupted chunked write', () => {
  it('removes the chunks of a removed record', async () => {
    const records = { 'chunk:job:ana:patio#0:0': '{"a"', 'chunk:job:ana:patio#0:1': ':1}' };
    expect(await listChunkKeysAfterLaunch(records)).toEqual([]);
  });

  it('keeps only the chunks that the manifest lists', async () => {
    const records = {
      'quarantine:record': 'chunks:1:1',
      'chunk:quarantine:record#0:0': 'previous',
      'chunk:quarantine:record#1:0': 'current',
    };
    expect(await listChunkKeysAfterLaunch(records)).toEqual(['chunk:quarantine:record#1:0']);
  });
});
