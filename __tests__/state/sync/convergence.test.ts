import { selectJob, selectSavedJobs } from '../../../src/state/jobs/jobSelectors';
import { deleteJob } from '../../../src/state/jobs/jobThunks';
import { ANA_EMAIL, createSyncedPhones, TestPhone } from '../support/syncFixtures';
import fc from 'fast-check';

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'create',
    'edit',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'fail',
    'restart',
  ),
  isFirstPhone: fc.boolean(),
  jobIndex: fc.nat(2),
  route: fc.constantFrom('PUT /jobs', 'DELETE /jobs/{id}', 'GET /jobs'),
  fault: fc.constantFrom('offline', 'replyLost', 'serverError', 'captivePortal'),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listNotes(phone: TestPhone) {
  return selectSavedJobs(phone.store.getState())
    .flatMap(({ job }) => ('notes' in job ? job.notes : []))
    .sort();
}

/** Each edit appends a unique marker to a job's notes. Returns the markers that no user deleted. */
async function runSteps(steps: Step[]) {
  const { server, first, second } = await createSyncedPhones();
  const expectedMarkers = new Set<string>();
  for (const [index, { type, isFirstPhone, jobIndex, route, fault }] of steps.entries()) {
    const phone = isFirstPhone ? first : second;
    const items = selectSavedJobs(phone.store.getState());
    const job = selectJob(phone.store.getState(), items[jobIndex % items.length]?.job.id ?? '');
    const marker = `m${index}`;
    if (type === 'create' || (type === 'edit' && !job)) {
      phone.editJob(phone.saveNewJob('Job'), { notes: marker });
      expectedMarkers.add(marker);
    } else if (type === 'edit' && job) {
      phone.editJob(job.id, { notes: `${job.notes} ${marker}` });
      expectedMarkers.add(marker);
    } else if (type === 'delete' && job) {
      phone.store.dispatch(deleteJob(job.id));
      job.notes.split(' ').forEach((deletedMarker) => expectedMarkers.delete(deletedMarker));
    } else if (type === 'restart') {
      await phone.restartApp();
    } else {
      if (type === 'fail') server.injectFault(route, fault);
      await phone.runSync();
    }
  }
  for (const phone of [first, second, first]) {
    let result = await phone.runSync();
    while (result.status === 'failed') result = await phone.runSync();
  }
  return { server, first, second, expectedMarkers };
}

describe('two phones with random edits, faults and restarts', () => {
  function assertAfterSteps(check: (outcome: Awaited<ReturnType<typeof runSteps>>) => void) {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 50 });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) =>
      check(await runSteps(steps)),
    );
    return fc.assert(property, { seed: 4, numRuns: 20 });
  }

  it(
    'converge on the jobs of the server',
    () =>
      assertAfterSteps(({ server, first, second }) => {
        const serverNotes = server
          .listSavedJobs(ANA_EMAIL)
          .map(({ job }) => job.notes)
          .sort();
        expect([listNotes(first), listNotes(second)]).toEqual([serverNotes, serverNotes]);
      }),
    60_000,
  );

  it(
    'lose no edit',
    () =>
      assertAfterSteps(({ first, expectedMarkers }) => {
        expect(listNotes(first).join(' ').split(' ')).toEqual(
          expect.arrayContaining([...expectedMarkers]),
        );
      }),
    60_000,
  );

  it(
    'duplicate no version',
    () =>
      assertAfterSteps(({ first }) => {
        expect(listNotes(first)).toEqual([...new Set(listNotes(first))]);
      }),
    60_000,
  );
});
