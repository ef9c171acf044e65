import { signOut } from '../../../src/state/session/sessionThunks';
import { selectUnsentCount } from '../../../src/state/sync/syncSelectors';
import { selectTitleBlock } from '../../../src/state/titleBlock/titleBlockSelectors';
import { editTitleBlock } from '../../../src/state/titleBlock/titleBlockThunks';
import { BEN_EMAIL, createPhone, createServer } from '../support/syncFixtures';

async function createPhonesWithUnsentCompany() {
  const server = createServer();
  const first = await createPhone(server);
  const second = await createPhone(server);
  first.store.dispatch(editTitleBlock({ company: 'Peña Concrete' }));
  return { server, first, second };
}

test('edits of different fields on two phones are both kept', async () => {
  const { first, second } = await createPhonesWithUnsentCompany();
  second.store.dispatch(editTitleBlock({ drawnBy: 'Ana' }));
  await first.runSync();
  await second.runSync();
  expect(selectTitleBlock(second.store.getState())).toEqual({
    company: 'Peña Concrete',
    licenseNumber: '',
    drawnBy: 'Ana',
  });
});

test('an unsent edit survives a restart', async () => {
  const { first } = await createPhonesWithUnsentCompany();
  await first.restartApp();
  expect(selectTitleBlock(first.store.getState()).company).toBe('Peña Concrete');
  expect(selectUnsentCount(first.store.getState())).toBe(1);
});

test.each([
  { status: 403, code: 'subscription_required' },
  { status: 400, code: 'invalid_request' },
])('an edit refused with $status survives a pull', async (fault) => {
  const { server, first, second } = await createPhonesWithUnsentCompany();
  second.store.dispatch(editTitleBlock({ company: 'Other' }));
  await second.runSync();
  server.injectFault('PUT /titleblock', fault);
  await first.runSync();
  expect(selectTitleBlock(first.store.getState()).company).toBe('Peña Concrete');
});

test('a repeat after a lost reply does not overwrite a newer edit', async () => {
  const { server, first, second } = await createPhonesWithUnsentCompany();
  server.injectFault('PUT /titleblock', 'replyLost');
  await first.runSync();
  second.store.dispatch(editTitleBlock({ company: 'Newer' }));
  await second.runSync();
  await first.runSync();
  expect(selectTitleBlock(first.store.getState()).company).toBe('Newer');
});

test('a reply that arrives after an account switch is not shown', async () => {
  const { server, first } = await createPhonesWithUnsentCompany();
  const request = server.holdRequest('PUT /titleblock', 'afterCommit');
  const cycle = first.runSync();
  await request.waitUntilHeld();
  await first.store.dispatch(signOut());
  await first.signInAs(BEN_EMAIL);
  request.release();
  await cycle;
  await first.runSync();
  expect(selectTitleBlock(first.store.getState()).company).toBe('');
});
