import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PHRASEBOOKS } from '../../../src/agent/interpreter/phrasebooks.ts';
import { getCommand, getCommands, interpretText, READ_BACK, SLOT_OFFER } from './interpreterContext.ts';

describe('language detection', () => {
  it.each([
    ['Hola, necesito un cambio de aceite', 'es'],
    ['hola necesito una cita para manana', 'es'],
    ['bonjour je voudrais prendre rendez vous', 'fr'],
    ['cambio de aceite', 'es'],
    ['hola', 'es'],
    ['mes freins grincent', 'fr'],
  ])('detects the language of "%s"', (text, language) => {
    expect(interpretText(text).language).toBe(language);
  });

  it('detects English during a Spanish call', () => {
    expect(interpretText('can I come in on Tuesday', { language: 'es' }).language).toBe('en');
  });

  it.each([
    ['OK', 'confirmation'],
    ['hello', 'request'],
    ['gracias', 'request'],
    ['no', 'confirmation'],
    ['María Guadalupe Hernández López', 'name'],
    ['2019 Jeep Grand Cherokee Limited', 'vehicle'],
  ])('detects no language in "%s"', (text, expectedAnswer) => {
    expect(interpretText(text, { expectedAnswer }).language).toBeNull();
  });

  it.each([
    ['Eu preciso trocar o óleo do meu carro', 'pt'],
    ['Ich brauche einen Ölwechsel für mein Auto', 'de'],
    ['我想预约换机油', 'zh'],
  ])('names the language of "%s" and guesses no command', (text, language) => {
    expect(interpretText(text)).toMatchObject({ commands: [], language, isUnsure: true });
  });
});

describe('a request for a language', () => {
  it.each([
    ['español, por favor', 'es'],
    ['can we do this in Spanish', 'es'],
    ['no hablo inglés', 'es'],
    ['parlez-vous français', 'fr'],
    ['does anyone speak Vietnamese', 'vi'],
  ])('is found in "%s"', (text, language) => {
    expect(getCommands(text)).toEqual([{ type: 'switchLanguage', language }]);
  });

  it.each(['I need a polish', 'my name is French', 'I have a German car'])('is not found in "%s"', (text) => {
    expect(getCommand('switchLanguage', text)).toBeUndefined();
  });
});

describe('arbitrary input', () => {
  const words = PHRASEBOOKS.flatMap(({ vocabulary, dates }) => [
    ...vocabulary.stopWords,
    ...dates.months,
    ...dates.weekdays,
  ]);
  const token = fc.oneof(
    fc.constantFrom(...words),
    fc.nat(40).map(String),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const prompt = fc.constantFrom(
    {},
    READ_BACK,
    SLOT_OFFER,
    { expectedAnswer: 'name' },
    { expectedAnswer: 'vehicle' },
  );

  it('gives at most one command of each type', () => {
    fc.assert(
      fc.property(fc.array(token, { maxLength: 12 }), prompt, (tokens, context) => {
        const types = getCommands(tokens.join(' '), context).map((command) => command.type);

        expect(new Set(types).size).toBe(types.length);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });

  it('ignores text past the length limit', () => {
    expect(getCommand('startFlow', `${'so '.repeat(100_000)}cancel my appointment`)).toBeUndefined();
  });
});
