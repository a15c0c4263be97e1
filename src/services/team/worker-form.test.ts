import { enrolWorker } from './worker-form';

const draft = { id: 'draft-id', name: 'Auma', phone: null, language: 'en', villageIds: [] };
const crypto = { createUuid: () => 'new-id' };

/** As on the server, the first request with an id decides its worker. */
function createStubApi(firstWorker) {
  return { addWorker: async (worker) => (worker.id === firstWorker.id ? firstWorker : worker) };
}

describe('enrolWorker', () => {
  it('keeps the id when the same worker is sent again', async () => {
    expect(await enrolWorker(createStubApi(draft), draft, crypto)).toMatchObject({
      id: 'draft-id',
    });
  });

  it('takes a new id when the draft was rewritten for another person', async () => {
    const worker = await enrolWorker(createStubApi(draft), { ...draft, name: 'Ocen' }, crypto);

    expect(worker).toMatchObject({ id: 'new-id', name: 'Ocen' });
  });
});
