import { expect, it } from 'vitest';
import { createTestDealership } from '../support/dealerships.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const NO_PROGRESS = { hasEditedHours: false, hasEditedServices: false, hasInvitedStaff: false };

async function createOnlyManager() {
  const { manager, advisor } = await createTestDealership(server);
  await manager.api.delete(`/staff/${advisor.id}`).expect(204);
  return manager;
}

it('reports no set-up progress for a new dealership', async () => {
  const manager = await createOnlyManager();

  const response = await manager.api.get('/dealership/setup');

  expect(response.body).toEqual(NO_PROGRESS);
});

it.each([
  [
    'hasEditedHours',
    'put',
    '/dealership',
    { businessHours: [{ weekday: 1, open: '09:00', close: '17:00' }] },
  ],
  ['hasEditedServices', 'put', '/dealership', { serviceTypes: [{ name: 'Detailing', durationMin: 60 }] }],
  ['hasInvitedStaff', 'post', '/invites', { email: 'jordan@lakeside.example', role: 'advisor' }],
])('sets %s after %s %s', async (step, method, path, body) => {
  const manager = await createOnlyManager();
  await manager.api[method](path).send(body);

  const response = await manager.api.get('/dealership/setup');

  expect(response.body).toEqual({ ...NO_PROGRESS, [step]: true });
});
