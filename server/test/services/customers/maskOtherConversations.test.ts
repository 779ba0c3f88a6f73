import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { appendCallTurns } from '../../../src/services/calls/aiCallRecords.ts';
import { updateCallState } from '../../../src/services/calls/callLifecycle.ts';
import { createIncomingCall } from '../../../src/services/calls/incomingCalls.ts';
import { lockConversation } from '../../../src/services/conversations/conversationRecords.ts';
import { MAX_MENTIONING_CUSTOMER_COUNT } from '../../../src/services/customers/findMentions.ts';
import { startChat } from '../../../src/services/webChat/receiveChatMessage.ts';
import { createBookingFixture } from '../../support/appointments.ts';
import { CUSTOMER_PHONE } from '../../support/conversations.ts';
import { startTestServer } from '../../support/testServer.ts';

const OTHER_PHONE = '+13125550188';
const VISITOR_PHONE = '+13125550177';
const VIN = '1HGCM82633A004352';
const ORDER = {
  roNumber: 'R10442',
  customerName: 'Marcus Bell',
  phone: CUSTOMER_PHONE,
  openedAt: '2024-05-02',
  status: 'closed',
  lines: [],
};

const server = await startTestServer();

/** The customer to delete, and a conversation of another customer who shares no contact with them. */
async function createMentionFixture(name = 'Marcus Bell') {
  const fixture = await createBookingFixture(server, {}, { name });
  return {
    ...fixture,
    receiveOtherText: (body) => fixture.receiveText(body, { from: OTHER_PHONE }),
    getLastBody: async () => (await fixture.getLastMessage()).body,
    createCustomer: async (fields) => (await fixture.api.post('/customers').send(fields).expect(201)).body,
    deleteCustomer: () =>
      fixture.dealership.manager.api.delete(`/customers/${fixture.customer.id}`).expect(204),
  };
}

it.each(['Marcus Bell', VIN, 'R10442'])('leaves no search result for "%s"', async (identifier) => {
  const fixture = await createMentionFixture();
  await fixture.importOrders([{ ...ORDER, vin: VIN }]);
  await fixture.receiveOtherText(`I am asking about ${identifier}`);
  expect(await fixture.searchConversations(identifier)).toHaveLength(1);

  await fixture.deleteCustomer();

  expect(await fixture.searchConversations(identifier)).toEqual([]);
});

it('masks several identifiers in one conversation', async () => {
  const { importOrders, receiveOtherText, deleteCustomer, getLastBody } = await createMentionFixture();
  await importOrders([{ ...ORDER, vin: VIN }]);
  await receiveOtherText(`Marcus Bell, ${VIN}, R10442`);

  await deleteCustomer();

  expect(await getLastBody()).toBe('[removed], [removed], [removed]');
});

describe('a name', () => {
  it.each([
    ['Marcus Bell', "I have marcus bell's keys", "I have [removed]'s keys"],
    ['Marcus Bell', 'Ask Marcus\nBell', 'Ask [removed]'],
    ['Marcus J. Bell', 'Ask Marcus J. Bell', 'Ask [removed]'],
    ['Marcus J. Bell', 'Ask Marcus Bell', 'Ask [removed]'],
    ['Lucía de la Peña', 'Soy amiga de LUCIA DE LA PENA', 'Soy amiga de [removed]'],
    ["Sean O'Brien", 'Ask Sean O’Brien', 'Ask [removed]'],
  ])('%j is masked in %j', async (name, body, expectedBody) => {
    const { receiveOtherText, deleteCustomer, getLastBody } = await createMentionFixture(name);
    await receiveOtherText(body);

    await deleteCustomer();

    expect(await getLastBody()).toBe(expectedBody);
  });

  it('is masked in an email subject', async () => {
    const { receiveEmail, deleteCustomer, getConversation } = await createMentionFixture();
    await receiveEmail({ subject: 'Referred by Marcus Bell' });

    await deleteCustomer();

    expect((await getConversation()).subject).toBe('Referred by [removed]');
  });

  it('is masked in a call transcript', async () => {
    const { api, dealership, deleteCustomer } = await createMentionFixture();
    const callId = randomUUID();
    await createIncomingCall(server.context, callId, {
      dealership,
      callerNumber: OTHER_PHONE,
      deskNumber: null,
    });
    await updateCallState(server.context, callId, {
      status: 'withAi',
      handledBy: 'ai',
      aiReason: 'overflow',
    });
    await appendCallTurns(server.context, callId, [
      { speaker: 'customer', text: 'Marcus Bell sent me', language: 'en' },
    ]);

    await deleteCustomer();

    const { body: call } = await api.get(`/calls/${callId}`);
    expect(call.transcript).toBe('Customer: [removed] sent me');
  });

  it('keeps its single words beside a masked mention', async () => {
    const { receiveOtherText, deleteCustomer, getLastBody } = await createMentionFixture();
    await receiveOtherText('Marcus Bell sent me. My son Marcus is at Taco Bell');

    await deleteCustomer();

    expect(await getLastBody()).toBe('[removed] sent me. My son Marcus is at Taco Bell');
  });

  it.each(['Marcus', 'Marcus B.', 'Mr. Bell', 'Mary-Jo', 'De la Peña', '王伟'])(
    'stays when it is only "%s"',
    async (name) => {
      const { receiveOtherText, deleteCustomer, getLastBody } = await createMentionFixture(name);
      await receiveOtherText(`Ask ${name}`);

      await deleteCustomer();

      expect(await getLastBody()).toBe(`Ask ${name}`);
    },
  );

  it.each(['MARCUS BELL', 'Marcus Bell Jr.', 'Marcus Lee Bell'])(
    'stays when a remaining customer is named "%s"',
    async (name) => {
      const { createCustomer, receiveOtherText, deleteCustomer, getLastBody } = await createMentionFixture();
      await createCustomer({ name, phones: ['+13125550199'] });
      await receiveOtherText('Ask Marcus Bell');

      await deleteCustomer();

      expect(await getLastBody()).toBe('Ask Marcus Bell');
    },
  );

  it("is masked when its words are only in a remaining customer's email address", async () => {
    const { createCustomer, receiveOtherText, deleteCustomer, getLastBody } = await createMentionFixture();
    await createCustomer({ name: 'Dana Bell', emails: ['dana.and.marcus@example.com'] });
    await receiveOtherText('Ask Marcus Bell');

    await deleteCustomer();

    expect(await getLastBody()).toBe('Ask [removed]');
  });

  it.each([
    ['a staff member', 'Sam Ortiz'],
    ['the dealership', 'Lakeside Motors'],
  ])('stays when %s has it too', async (_owner, name) => {
    const { receiveOtherText, deleteCustomer, getLastBody } = await createMentionFixture(name);
    await receiveOtherText(`Thank you, ${name}`);

    await deleteCustomer();

    expect(await getLastBody()).toBe(`Thank you, ${name}`);
  });

  it.each([
    [MAX_MENTIONING_CUSTOMER_COUNT, 'I [removed] later'],
    [MAX_MENTIONING_CUSTOMER_COUNT + 1, 'I will call later'],
  ])('that %i customers use as a phrase results in "%s"', async (customerCount, expectedBody) => {
    const { receiveText, deleteCustomer, getLastBody } = await createMentionFixture('Will Call');
    for (let index = 0; index < customerCount; index++) {
      await receiveText('I will call later', { from: `+13125550${120 + index}` });
    }

    await deleteCustomer();

    expect(await getLastBody()).toBe(expectedBody);
  });

  it('stays in another dealership', async () => {
    const { deleteCustomer } = await createMentionFixture();
    const otherDealership = await createMentionFixture('Priya Nair');
    await otherDealership.receiveOtherText('Ask Marcus Bell');

    await deleteCustomer();

    expect(await otherDealership.getLastBody()).toBe('Ask Marcus Bell');
  });
});

describe('a name that the sender chose', () => {
  /** The customer to delete is the sender of the message that `sendMessage` delivers. */
  async function createSenderFixture(sendMessage) {
    const fixture = await createMentionFixture();
    await sendMessage(fixture);
    const { customerId } = await fixture.getConversation();
    return {
      ...fixture,
      deleteCustomer: () => fixture.dealership.manager.api.delete(`/customers/${customerId}`).expect(204),
      async getOtherBody() {
        const [{ id }] = await fixture.searchConversations(OTHER_PHONE);
        return (await fixture.api.get(`/conversations/${id}/messages`)).body.items[0].body;
      },
    };
  }

  function sendChatMessage({ dealership }) {
    return startChat(
      server.context,
      { dealershipId: dealership.id, tokenHash: 'token-hash', ipAddress: '127.0.0.1' },
      { name: 'will call', phone: VISITOR_PHONE, message: { clientMessageId: 'chat-1', body: 'Hello' } },
    );
  }

  it.each([
    ['I will call later', 'I will call later'],
    ['Will call later', 'Will call later'],
    ['I WILL CALL LATER', 'I WILL CALL LATER'],
    ['Will Call sent me. I will call later', '[removed] sent me. I will call later'],
  ])('in the chat form turns "%s" into "%s"', async (body, expectedBody) => {
    const { receiveOtherText, deleteCustomer, getOtherBody } = await createSenderFixture(sendChatMessage);
    await receiveOtherText(body);

    await deleteCustomer();

    expect(await getOtherBody()).toBe(expectedBody);
  });

  it.each([
    ['a From header', { from: 'Extended Warranty <offers@example.com>' }],
    [
      'a sales lead',
      {
        text: '<?adf version="1.0"?><adf><prospect><customer><contact><name>Extended Warranty</name><email>offers@example.com</email></contact></customer></prospect></adf>',
      },
    ],
  ])('in %s stays in lowercase', async (_source, emailFields) => {
    const { receiveOtherText, deleteCustomer, getOtherBody } = await createSenderFixture(({ receiveEmail }) =>
      receiveEmail(emailFields),
    );
    await receiveOtherText('Does my extended warranty cover it?');

    await deleteCustomer();

    expect(await getOtherBody()).toBe('Does my extended warranty cover it?');
  });

  it('is masked in lowercase too when the customer has a repair order', async () => {
    const fixture = await createSenderFixture(sendChatMessage);
    await fixture.importOrders([{ ...ORDER, customerName: 'Will Call', phone: VISITOR_PHONE }]);
    await fixture.receiveOtherText('I am a friend of will call');

    await fixture.deleteCustomer();

    expect(await fixture.getOtherBody()).toBe('I am a friend of [removed]');
  });
});

describe('a conversation that has the words of the name apart', () => {
  it('is not rewritten', async () => {
    const { receiveOtherText, deleteCustomer, getConversation } = await createMentionFixture();
    await receiveOtherText('Marcus rang the bell');
    const { version } = await getConversation();

    await deleteCustomer();

    expect((await getConversation()).version).toBe(version);
  });

  it('does not block the deletion while it is locked', async () => {
    const { dealership, receiveOtherText, deleteCustomer, getConversation } = await createMentionFixture();
    await receiveOtherText('Marcus rang the bell');
    const conversation = await getConversation();

    const response = await server.db.transaction(async (tx) => {
      await lockConversation(tx, dealership.id, conversation.id);
      return deleteCustomer();
    });

    expect(response.status).toBe(204);
  });
});

describe('a VIN', () => {
  it.each([VIN, '1hg cm826 33a004352', '1HGCM-82633-A004352'])('is masked as "%s"', async (text) => {
    const { postVehicle, receiveOtherText, deleteCustomer, getLastBody } = await createMentionFixture();
    await postVehicle({ vin: VIN });
    await receiveOtherText(`Is ${text} for sale?`);

    await deleteCustomer();

    expect(await getLastBody()).toBe('Is [removed] for sale?');
  });

  it('keeps a number that equals its last six characters', async () => {
    const { postVehicle, receiveOtherText, deleteCustomer, getLastBody } = await createMentionFixture();
    await postVehicle({ vin: '1HGCM82633A104352' });
    await receiveOtherText('It has 104352 miles');

    await deleteCustomer();

    expect(await getLastBody()).toBe('It has 104352 miles');
  });

  it("stays when a remaining customer's vehicle has it", async () => {
    const fixture = await createMentionFixture();
    await fixture.postVehicle({ vin: VIN });
    const buyer = await fixture.createCustomer({ name: 'Priya Nair', phones: ['+13125550199'] });
    await fixture.api.post(`/customers/${buyer.id}/vehicles`).send({ vin: VIN }).expect(201);
    await fixture.receiveOtherText(`About ${VIN}`);

    await fixture.deleteCustomer();

    expect(await fixture.getLastBody()).toBe(`About ${VIN}`);
  });

  it("stays when only a remaining customer's repair order has it", async () => {
    const fixture = await createMentionFixture();
    const seller = await fixture.createCustomer({ name: 'Priya Nair', phones: ['+13125550199'] });
    const { body: vehicle } = await fixture.api.post(`/customers/${seller.id}/vehicles`).send({ vin: VIN });
    await fixture.importOrders([{ ...ORDER, vin: VIN, customerName: seller.name, phone: seller.phones[0] }]);
    await fixture.dealership.manager.api.delete(`/vehicles/${vehicle.id}`).expect(204);
    await fixture.postVehicle({ vin: VIN }).expect(201);
    await fixture.receiveOtherText(`About ${VIN}`);

    await fixture.deleteCustomer();

    expect(await fixture.getLastBody()).toBe(`About ${VIN}`);
  });
});

describe('a repair order number', () => {
  it.each([
    ['R10442', 'Is r10442 done?', 'Is [removed] done?'],
    ['10442', 'Is RO 10442 done?', 'Is RO [removed] done?'],
    ['010517', 'Is RO 10517 done?', 'Is RO [removed] done?'],
    ['10442', 'Is RO10442 done?', 'Is RO[removed] done?'],
    ['10442', 'Repair order #10442, at 10442 miles', 'Repair order #[removed], at 10442 miles'],
  ])('"%s" is masked in "%s"', async (roNumber, body, expectedBody) => {
    const { importOrders, receiveOtherText, deleteCustomer, getLastBody } = await createMentionFixture();
    await importOrders([{ ...ORDER, roNumber }]);
    await receiveOtherText(body);

    await deleteCustomer();

    expect(await getLastBody()).toBe(expectedBody);
  });

  it.each([
    ['10442', 'The quote was $10442'],
    ['10442', 'My Camaro 10442 miles ago'],
    ['2019', 'A 2019 Accord'],
    ['P0420', 'The code is P0420'],
    ['10442', 'Is RO 10442-2 done?'],
  ])('"%s" stays in "%s"', async (roNumber, body) => {
    const { importOrders, receiveOtherText, deleteCustomer, getLastBody } = await createMentionFixture();
    await importOrders([{ ...ORDER, roNumber }]);
    await receiveOtherText(body);

    await deleteCustomer();

    expect(await getLastBody()).toBe(body);
  });
});
