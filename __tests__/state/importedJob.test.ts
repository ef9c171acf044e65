import { addImportedJob } from '../../src/state/jobs/jobThunks';
import { createJob } from '../../src/utils/job/createJob';
import { createPhone, createServer, TestPhone } from './support/syncFixtures';

const JOB = createJob('00000000-0000-4000-a000-000000000001', 'Patio');

test('an imported job is saved beside the job of the same name', async () => {
  const phone = await createPhone();
  phone.saveNewJob('Patio');
  phone.store.dispatch(addImportedJob(JOB));
  expect(phone.listNames()).toEqual(['Patio', 'Patio 2']);
});

test('an imported job becomes the draft of a free user', () => {
  const { store } = new TestPhone(createServer());
  store.dispatch(addImportedJob(JOB));
  expect(store.getState().jobs.draft).toEqual(JOB);
});
