import { describe, expect, it, onTestFinished } from 'vitest';
import { createAgent } from '../../../src/agent/agent.ts';
import { createChatClient } from '../../../src/agent/interpreter/llm/chatClient.ts';
import { LlmEnvironmentSchema } from '../../../src/agent/interpreter/llm/llmEnvironment.ts';
import { startFakeChatServer } from '../../fakes/fakeChatServer.ts';
import { startTestServer } from '../../support/testServer.ts';
import { CALLER_NUMBER, startKnownCustomerCall, TUESDAY_9_AM } from '../../support/dialogues.ts';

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
