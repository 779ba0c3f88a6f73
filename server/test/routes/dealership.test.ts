import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createDialogueFixture, TUESDAY_9_AM } from '../support/dialogues.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function putSettings(staffMember, settings) {
  return staffMember.api.put('/dealership').send(settings);
}

describe('PUT /dealership', () => {
  it('stores the settings that GET returned, with changes', async () => {
    const { manager } = await createTestDealership(server);
    const { body: original } = await manager.api.get('/dealership');
    const changedSettings = {
      ...original,
      timezone: 'America/Toronto',
      overflowRingSec: 35,
      holidays: [{ date: '2027-05-31', name: 'Memorial Day' }],
      aiGreetingTranslations: { es: 'Bienvenido.' },
      aiQuestions: [
        { id: randomUUID(), translations: { en: { question: 'Any shuttle?', answer: 'Every hour.' } } },
      ],
    };

    await putSettings(manager, changedSettings).expect(200);

    expect((await manager.api.get('/dealership')).body).toEqual({
      ...changedSettings,
      version: original.version + 1,
    });
  });

  it('ignores the fields that only an operator sets', async () => {
    const { manager, dealershipNumber } = await createTestDealership(server);

    const { body } = await putSettings(manager, { dealershipNumber: '+13125550199' });

    expect(body.dealershipNumber).toBe(dealershipNumber);
  });

  it('accepts one of two simultaneous changes to the same version', async () => {
    const { manager, version } = await createTestDealership(server);

    const responses = await Promise.all(
      [3, 4].map((slotCapacity) => putSettings(manager, { version, slotCapacity })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('publishes the change to other staff', async () => {
    const { manager, advisor } = await createTestDealership(server);
    const subscription = await subscribeToEvents(server, advisor.accessToken);

    await putSettings(manager, { aiEnabled: false });

    expect(await subscription.waitForFrame('dealership.updated')).toMatchObject({
      dealership: { aiEnabled: false },
    });
  });

  it('normalizes the desk number', async () => {
    const { manager } = await createTestDealership(server);

    const { body } = await putSettings(manager, { deskNumber: '(312) 555 0163' });

    expect(body.deskNumber).toBe('+13125550163');
  });

  it('refuses a desk number that would ring the dealership itself', async () => {
    const { manager, dealershipNumber } = await createTestDealership(server);

    const { body } = await putSettings(manager, { deskNumber: dealershipNumber }).expect(422);

    expect(body.error.code).toBe('desk_number_loop');
  });

  it('refuses a premium-rate desk number', async () => {
    const { manager } = await createTestDealership(server);

    const { body } = await putSettings(manager, { deskNumber: '+19005550123' }).expect(422);

    expect(body.error.code).toBe('desk_number_not_allowed');
  });

  it.each([
    ['overflowRingSec', 9],
    ['overflowRingSec', 61],
    ['slotCapacity', 0],
    ['aiGreeting', 'a'.repeat(501)],
    ['timezone', 'Mars/Olympus'],
    ['timezone', 'PST'],
    ['businessHours', [{ weekday: 1, open: '18:00', close: '08:00' }]],
    ['holidays', ['A', 'B'].map((name) => ({ name, date: '2027-05-31' }))],
    ['aiLanguages', ['es']],
    ['aiLanguages', ['en', 'pt']],
    ['serviceTypes', []],
    ['serviceTypes', ['Wash', 'wash'].map((name) => ({ name, durationMin: 30 }))],
  ])('refuses an invalid %s (case %#)', async (field, value) => {
    const { manager } = await createTestDealership(server);

    const { body } = await putSettings(manager, { [field]: value }).expect(422);

    expect(Object.keys(body.error.details.fields)).toEqual([field]);
  });

  it('adds, edits and orders service types', async () => {
    const { manager, serviceTypes } = await createTestDealership(server);
    const changedTypes = [
      { name: 'Ceramic coating', durationMin: 120 },
      { id: serviceTypes[0].id, name: 'Express oil change', durationMin: 30 },
    ];

    const { body } = await putSettings(manager, { serviceTypes: changedTypes });

    expect(body.serviceTypes).toMatchObject(changedTypes);
  });

  it('keeps the appointments of a removed service type', async () => {
    const { dealership, addCustomer, addAppointment } = await createDialogueFixture(server);
    await addAppointment(await addCustomer(), TUESDAY_9_AM, 'Oil change');

    await putSettings(dealership.manager, { serviceTypes: [{ name: 'Wash', durationMin: 30 }] }).expect(200);

    const { body } = await dealership.manager.api.get('/appointments?from=2027-01-12&to=2027-01-12');
    expect(body.items).toMatchObject([{ serviceName: 'Oil change' }]);
  });

  it('does not touch the service type of another dealership', async () => {
    const { manager } = await createTestDealership(server);
    const [{ id }] = (await createTestDealership(server)).serviceTypes;

    await putSettings(manager, { serviceTypes: [{ id, name: 'Wash', durationMin: 30 }] }).expect(404);
  });
});

it('lists only the built-in languages without an LLM endpoint', async () => {
  const { manager } = await createTestDealership(server);

  await manager.api.get('/dealership/available-languages').expect(200, { languages: ['en', 'es', 'fr'] });
});
