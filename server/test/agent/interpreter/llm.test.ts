import { describe, expect, it, onTestFinished } from 'vitest';
import { createInterpreter } from '../../../src/agent/interpreter/index.ts';
import { createChatClient } from '../../../src/agent/interpreter/llm/chatClient.ts';
import { LlmEnvironmentSchema } from '../../../src/agent/interpreter/llm/llmEnvironment.ts';
import { createPromptTranslator } from '../../../src/agent/interpreter/promptTranslator.ts';
import { createLogger } from '../../../src/logger.ts';
import { startFakeChatServer } from '../../fakes/fakeChatServer.ts';
import { createInterpreterContext, READ_BACK } from './interpreterContext.ts';

const UNCLEAR_UTTERANCE = 'she has been coughing on the hills lately';
const UNUSUAL_SYMPTOM = 'the engine is spewing green stuff';
const DIAGNOSTIC_COMMAND = { type: 'setService', index: 3, hasDetails: true, isAdditional: false };

async function startLlm(output: unknown, variables = {}) {
  const chatServer = await startFakeChatServer(() => output);
  onTestFinished(() => chatServer.close());
  const logLines = [];
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  const chatClient = createChatClient(
    LlmEnvironmentSchema.parse({ LLM_URL: chatServer.url, LLM_TIMEOUT_MS: 20_000, ...variables }),
  );
  const interpreter = createInterpreter(chatClient, logger);
  return {
    chatServer,
    logLines,
    translator: createPromptTranslator(chatClient, logger),
    interpretText: (text: string, overrides = {}) =>
      interpreter.interpret(text, createInterpreterContext(overrides)),
  };
}

describe('the LLM interpreter', () => {
  it('interprets a turn that the built-in interpreter is unsure of', async () => {
    const { interpretText } = await startLlm({ language: 'en', commands: [DIAGNOSTIC_COMMAND] });

    const { commands } = await interpretText(UNCLEAR_UTTERANCE);

    expect(commands).toMatchObject([
      { type: 'setService', serviceTypeId: 'diagnostic', notes: UNCLEAR_UTTERANCE },
    ]);
  });

  it('can find danger in a symptom that is not routine', async () => {
    const { interpretText } = await startLlm({ language: 'en', commands: [{ type: 'reportDanger' }] });

    expect((await interpretText(UNUSUAL_SYMPTOM)).commands).toEqual([{ type: 'reportDanger' }]);
  });

  it('keeps the booking of a symptom in which it finds nothing', async () => {
    const { interpretText } = await startLlm({ language: 'en', commands: [] });

    expect((await interpretText(UNUSUAL_SYMPTOM)).commands).toContainEqual({
      type: 'startFlow',
      flow: 'book',
    });
  });

  it('is not asked about a clear turn', async () => {
    const { chatServer, interpretText } = await startLlm({});

    await interpretText('I need an oil change');

    expect(chatServer.requests).toEqual([]);
  });

  it('takes every turn of a call in a language without a phrasebook', async () => {
    const { interpretText } = await startLlm({
      language: 'pt',
      commands: [{ type: 'setSchedule', dates: ['2027-01-16'] }],
    });

    const { commands } = await interpretText('no sábado', { ...READ_BACK, language: 'pt' });

    expect(JSON.stringify(commands)).toBe('[{"type":"setSchedule","dates":["2027-01-16"]}]');
  });

  it('sends the API key', async () => {
    const { chatServer, interpretText } = await startLlm({}, { LLM_API_KEY: 'test-key' });

    await interpretText(UNCLEAR_UTTERANCE);

    expect(chatServer.requests[0].authorization).toBe('Bearer test-key');
  });

  it('does not send the names of customers', async () => {
    const { chatServer, interpretText } = await startLlm({});

    await interpretText(UNCLEAR_UTTERANCE, { customers: [{ id: 'marcus', name: 'Marcus Bell' }] });

    expect(JSON.stringify(chatServer.requests[0])).not.toMatch(/marcus/i);
  });

  it('cannot turn "I\'m not sure" into a yes', async () => {
    const { interpretText } = await startLlm({ language: 'en', commands: [{ type: 'confirm' }] });

    expect((await interpretText("I'm not sure", READ_BACK)).commands).toEqual([]);
  });

  it('cannot change the language on one word', async () => {
    const { interpretText } = await startLlm({ language: 'en', commands: [{ type: 'confirm' }] });

    expect((await interpretText('OK', { ...READ_BACK, language: 'de' })).language).toBeNull();
  });

  it.each([
    ['text that is not JSON', 'Sure! Here is the JSON:'],
    ['an unknown command', { language: 'en', commands: [{ type: 'deleteCustomer' }] }],
    ['a slot that was not offered', { language: 'en', commands: [{ type: 'selectSlot', index: 0 }] }],
    [
      'a date that does not exist',
      { language: 'en', commands: [{ type: 'setSchedule', dates: ['2027-02-30'] }] },
    ],
  ])('discards %s', async (_description, output) => {
    const { interpretText } = await startLlm(output);

    expect(await interpretText(UNCLEAR_UTTERANCE)).toMatchObject({ commands: [], isUnsure: true });
  });

  it.each(['status500', 'noResponse'])('falls back to the built-in result on %s', async (failure) => {
    const { chatServer, interpretText } = await startLlm({}, { LLM_TIMEOUT_MS: 100 });
    chatServer.failure = failure;

    const { commands } = await interpretText('English, please', { language: 'de' });

    expect(commands).toEqual([{ type: 'switchLanguage', language: 'en' }]);
  });

  it("logs a failure without the caller's words", async () => {
    const { logLines, interpretText } = await startLlm(UNCLEAR_UTTERANCE);

    await interpretText(UNCLEAR_UTTERANCE);

    expect(logLines).toEqual([expect.not.stringContaining('she has')]);
  });
});

describe('the prompt translator', () => {
  const TEMPLATE = 'To confirm: {service}, {slot}.';
  const TRANSLATION = '{slot} für {service}, richtig?';

  it('accepts a translation that reorders the placeholders', async () => {
    const { translator } = await startLlm({ translation: TRANSLATION });

    expect(await translator.translate(TEMPLATE, 'de')).toBe(TRANSLATION);
  });

  it.each(['{service}, richtig?', '{Dienst}, {slot}', '{service}, {slot}, {price}'])(
    'refuses the placeholders in "%s"',
    async (translation) => {
      const { translator } = await startLlm({ translation });

      expect(await translator.translate(TEMPLATE, 'de')).toBeNull();
    },
  );

  it('makes one request for concurrent and repeated translations', async () => {
    const { chatServer, translator } = await startLlm({ translation: TRANSLATION });

    await Promise.all([translator.translate(TEMPLATE, 'de'), translator.translate(TEMPLATE, 'de')]);
    await translator.translate(TEMPLATE, 'de');

    expect(chatServer.requests).toHaveLength(1);
  });

  it('tries again after a failure', async () => {
    const { chatServer, translator } = await startLlm({ translation: TRANSLATION });
    chatServer.failure = 'status500';
    await translator.translate(TEMPLATE, 'de');
    chatServer.failure = null;

    expect(await translator.translate(TEMPLATE, 'de')).toBe(TRANSLATION);
  });
});
