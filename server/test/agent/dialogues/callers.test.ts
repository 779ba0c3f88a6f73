import { describe, expect, it, onTestFinished } from 'vitest';
import { createAgent } from '../../../src/agent/agent.ts';
import { createChatClient } from '../../../src/agent/interpreter/llm/chatClient.ts';
import { LlmEnvironmentSchema } from '../../../src/agent/interpreter/llm/llmEnvironment.ts';
import { startFakeChatServer } from '../../fakes/fakeChatServer.ts';
import { startTestServer } from '../../support/testServer.ts';
import {
  CALLER_NUMBER,
  createDialogueFixture,
  PILOT,
  startKnownCustomerCall,
  TUESDAY_9_AM,
} from '../../support/dialogues.ts';

const server = await startTestServer();
const DISCLOSURE = 'I’m the virtual assistant, and this call is transcribed.';

describe('the opening', () => {
  it.each([
    ['', `Thanks for calling Lakeside Motors. ${DISCLOSURE} How can I help?`],
    ['Welcome to Lakeside.', `Hello! ${DISCLOSURE} Welcome to Lakeside. How can I help?`],
    ['What can we do for you?', `Hello! ${DISCLOSURE} What can we do for you?`],
  ])('keeps the disclosure with the greeting "%s"', async (aiGreeting, expectedText) => {
    const { call } = await startKnownCustomerCall(server, { aiGreeting });

    expect(call.opening.text).toBe(expectedText);
  });

  it.each([
    ['es-MX', 'Bienvenido a Lakeside.'],
    ['fr', 'Merci d’appeler Lakeside Motors.'],
  ])(
    'is in the preferred language %s, from the manager or built in',
    async (preferredLanguage, expectedText) => {
      const settings = {
        aiGreeting: 'Welcome to Lakeside.',
        aiGreetingTranslations: { es: 'Bienvenido a Lakeside.' },
      };
      const { call } = await startKnownCustomerCall(server, settings, { preferredLanguage });

      expect(call.opening.text).toContain(expectedText);
    },
  );
});

describe('the language', () => {
  it.each([
    ['es', ['Hola, necesito un cambio de aceite', 'sí', 'el martes a las nueve', 'sí'], 'cambio de aceite'],
    ['fr', ['Bonjour, je voudrais une vidange', 'oui', 'mardi à neuf heures', 'oui'], 'huile'],
  ])('%s carries a booking through to its confirmation text', async (language, utterances, expectedText) => {
    const { call, listSentTexts } = await startKnownCustomerCall(server);

    const response = await call.sendTurns(...utterances);

    expect(response.language).toBe(language);
    expect(await call.listAppointments()).toMatchObject([{ serviceName: 'Oil change', slot: TUESDAY_9_AM }]);
    expect(await listSentTexts()).toMatchObject([
      { to: CALLER_NUMBER, body: expect.stringContaining(expectedText) },
    ]);
  });

  it('of the summary is the dealership’s', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns('Hola, necesito un cambio de aceite');

    expect(call.session.getOutcome()).toMatchObject({
      language: 'es',
      summary: 'Started booking oil change but did not finish.',
    });
  });

  it('of the first words gets the disclosure again', async () => {
    const { call } = await startKnownCustomerCall(server);

    const { text } = await call.sendTurns('Hola, necesito un cambio de aceite');

    expect(text).toMatch(/^Soy el asistente virtual y esta llamada se transcribe\./);
  });

  it('can change midway without losing the booking', async () => {
    const { call } = await startKnownCustomerCall(server);

    const { text } = await call.sendTurns(
      'I need an oil change on Tuesday at nine',
      'yes',
      'en français, s’il vous plaît',
    );

    expect(text).toContain(
      'changement d’huile pour votre Honda Accord 2022, le mardi 12 janvier à 9 heures.',
    );
  });

  it('does not change on "OK"', async () => {
    const { call } = await startKnownCustomerCall(server, {}, { preferredLanguage: 'es' });

    const response = await call.sendTurns('OK');

    expect([response.language, call.session.getOutcome().language]).toEqual(['es', null]);
  });

  it.each([
    ['pt', 'Olá, eu gostaria de marcar uma troca de óleo para o meu carro'],
    ['fr', 'Bonjour, je voudrais prendre un rendez-vous'],
  ])('%s, which is not enabled, gets a message taken', async (language, utterance) => {
    const { call } = await startKnownCustomerCall(server, { aiLanguages: ['en', 'es'] });

    const { text } = await call.sendTurns(utterance);

    expect(text).toContain('you can leave a message');
    expect(call.session.getOutcome()).toMatchObject({ language, attentionReason: 'unsupportedLanguage' });
  });
});

describe('a language that needs the LLM', () => {
  async function startPortugueseCall(failure) {
    const chatServer = await startFakeChatServer(({ input }) => ({ translation: `PT: ${input.text}` }));
    onTestFinished(() => chatServer.close());
    chatServer.failure = failure;
    const chatClient = createChatClient(
      LlmEnvironmentSchema.parse({ LLM_URL: chatServer.url, LLM_MODEL: 'test' }),
    );
    const context = { ...server.context, agent: createAgent(server.context, chatClient) };
    const { call } = await startKnownCustomerCall(
      { ...server, context },
      { aiLanguages: ['en', 'pt'] },
      { preferredLanguage: 'pt' },
    );
    return call;
  }

  it('is spoken through translated prompts', async () => {
    const call = await startPortugueseCall(null);

    expect(call.opening.replies[0]).toMatchObject({
      text: 'PT: Thanks for calling Lakeside Motors.',
      language: 'pt',
    });
  });

  it('falls back to English when the endpoint fails', async () => {
    const call = await startPortugueseCall('status500');

    expect(call.opening.replies[0]).toMatchObject({
      text: 'Thanks for calling Lakeside Motors.',
      language: 'en',
    });
  });
});

describe('a shared number', () => {
  async function startSharedNumberCall(callOptions = {}) {
    const fixture = await createDialogueFixture(server);
    const dana = await fixture.addCustomer({ name: 'Dana Bell', vehicles: [PILOT] });
    await fixture.addAppointment(await fixture.addCustomer(), TUESDAY_9_AM);
    return { dana, call: await fixture.startCall(callOptions) };
  }

  it('is first asked who is calling', async () => {
    const { call } = await startSharedNumberCall();

    expect(call.opening.text).toMatch(/Who am I speaking with\?$/);
  });

  it('books for the customer who is named, keeping an earlier request', async () => {
    const { call, dana } = await startSharedNumberCall();

    await call.sendTurns('I need an oil change for my Pilot', 'This is Dana', 'the first one', 'yes');

    expect(await call.listAppointments()).toMatchObject([
      { customerId: dana.id, vehicleId: dana.vehicles[0].id },
    ]);
  });

  it('gets a message taken when the name matches nobody', async () => {
    const { call } = await startSharedNumberCall();

    const { text } = await call.sendTurns('This is Bob');

    expect(text).toContain('What message can I give the team?');
  });

  it('reveals nothing about a vehicle of the other customer', async () => {
    const { call } = await startSharedNumberCall();

    const { text } = await call.sendTurns(
      'I need an oil change for the Accord',
      'This is Dana',
      'the first one',
    );

    expect(text).toContain('for your Honda Accord');
  });

  it('reveals no appointment to a caller who is not identified', async () => {
    const { call } = await startSharedNumberCall();

    const { text } = await call.sendTurns('This is Bob', 'no', 'When is my appointment?');

    expect(text).not.toContain('Tuesday');
  });

  it('gets a callback request instead of a cancellation by keypad', async () => {
    const { call } = await startSharedNumberCall({ canTranscribe: false });

    const { text } = await call.pressKeys('5');

    expect(text).toContain('I’ve asked the team to call you back.');
  });
});

describe('a withheld number', () => {
  const REQUEST = 'This is Ann Lee, I need an oil change for my 2020 Kia Soul on Tuesday at nine';

  it('is asked for, in parts if need be, and gets the confirmation text', async () => {
    const { startCall, listSentTexts } = await createDialogueFixture(server);
    const call = await startCall({ callerNumber: null });

    await call.sendTurns(REQUEST, 'three one two five five five', 'zero one four two', 'yes', 'yes');

    expect(await listSentTexts()).toMatchObject([{ to: '+13125550142' }]);
  });

  it('can be refused, and no text is then promised', async () => {
    const call = await (await createDialogueFixture(server)).startCall({ callerNumber: null });

    const { text } = await call.sendTurns(REQUEST, 'no', 'yes');

    expect(text).toContain('You’re all set.');
    expect(text).not.toContain('texting');
  });

  describe('whose caller gives the number of an existing customer', () => {
    async function bookWithExistingNumber() {
      const fixture = await createDialogueFixture(server);
      await fixture.addCustomer();
      const call = await fixture.startCall({ callerNumber: null });
      const reply = await call.sendTurns(REQUEST, '312 555 0117', 'yes', 'yes');
      return { call, reply };
    }

    it('does not make that number shared', async () => {
      const { call } = await bookWithExistingNumber();

      expect((await call.getCaller()).phones).toEqual([]);
    });

    it('books without promising a text', async () => {
      const { reply } = await bookWithExistingNumber();

      expect(reply.text).toContain('You’re all set.');
      expect(reply.text).not.toContain('texting');
    });

    it('passes the number to staff', async () => {
      const { call } = await bookWithExistingNumber();

      expect(call.session.getOutcome()).toMatchObject({
        attentionReason: 'callbackRequested',
        summary: expect.stringContaining('(312) 555-0117'),
      });
    });
  });

  it('gives no access to the customer whose number the caller names', async () => {
    const fixture = await createDialogueFixture(server);
    await fixture.addAppointment(await fixture.addCustomer(), TUESDAY_9_AM);
    const call = await fixture.startCall({ callerNumber: null });

    const { text } = await call.sendTurns(
      'Is my car ready?',
      'Marcus Bell',
      '312 555 0117',
      'yes',
      'When is my appointment?',
    );

    expect(text).toContain('I don’t see an upcoming appointment');
  });
});

it('never renames a customer on file', async () => {
  const { call } = await startKnownCustomerCall(server);

  await call.sendTurns('This is Sarah Jones, I need an oil change');

  expect((await call.getCaller()).name).toBe('Marcus Bell');
});
