import { expect, it } from 'vitest';
import { createTestDealership } from '../support/dealerships.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createSavedReply() {
  const { manager, advisor } = await createTestDealership(server);
  const { body: reply } = await manager.api
    .post('/saved-replies')
    .send({ title: 'Ready', body: 'Your {vehicle} is ready.' });
  return { manager, advisor, reply, path: `/saved-replies/${reply.id}` };
}

it("lists a manager's saved reply for advisors", async () => {
  const { advisor } = await createSavedReply();

  const response = await advisor.api.get('/saved-replies');

  expect(response.body.items).toMatchObject([{ title: 'Ready', body: 'Your {vehicle} is ready.' }]);
});

it('refuses an edit that is based on an outdated version', async () => {
  const { manager, reply, path } = await createSavedReply();
  await manager.api
    .put(path)
    .send({ ...reply, title: 'First edit' })
    .expect(200);

  const response = await manager.api.put(path).send({ ...reply, title: 'Second edit' });

  expect(response.status).toBe(409);
});

it('deletes a saved reply', async () => {
  const { manager, path } = await createSavedReply();

  await manager.api.delete(path).expect(204);

  expect((await manager.api.get('/saved-replies')).body.items).toEqual([]);
});
