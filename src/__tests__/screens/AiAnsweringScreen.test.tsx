import { act, fireEvent, screen } from '@testing-library/react-native';
import { AiAnsweringScreen } from '../../screens/AiAnsweringScreen';
import { AiQuestionScreen } from '../../screens/AiQuestionScreen';
import { RehearsalScreen } from '../../screens/RehearsalScreen';
import { FakeApiError } from '../support/fakeApi';
import { renderScreen } from '../support/render';
import { pressControl } from '../support/pressControl';
import { createSettingsApi } from '../support/settingsApi';

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('AI answering', () => {
  async function renderWithTypedGreeting() {
    const api = createSettingsApi();
    const rendered = await renderScreen(AiAnsweringScreen, { api });
    typeText('Greeting', 'Welcome!');
    return { ...rendered, api };
  }

  it('saves a greeting per language', async () => {
    const { api } = await renderWithTypedGreeting();

    await pressControl('Greeting language, English');
    await pressControl(/^Spanish/, 'radio');
    typeText('Greeting', '¡Bienvenido!');
    await pressControl('Save');

    expect(api.records.dealership).toMatchObject({
      aiGreeting: 'Welcome!',
      aiGreetingTranslations: { es: '¡Bienvenido!' },
    });
  });

  it('keeps the dealership’s own language on', async () => {
    const { api } = await renderWithTypedGreeting();

    await pressControl('English', 'checkbox');
    await pressControl('French', 'checkbox');
    await pressControl('Save');

    expect(api.records.dealership.aiLanguages).toEqual(['en', 'es']);
  });

  it.each([
    ['Desk number', '555', 'Enter a phone number with its area code.'],
    ['Greeting', 'a'.repeat(501), 'The greeting is too long (English).'],
  ])('does not save an invalid %s', async (label, text, expectedError) => {
    const { api } = await renderWithTypedGreeting();

    typeText(label, text);
    await pressControl('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(api.getRequests('PUT /dealership')).toEqual([]);
  });

  it('keeps what another manager saved meanwhile', async () => {
    const { api } = await renderWithTypedGreeting();
    api.saveAsOtherManager({ overflowRingSec: 45 });

    await pressControl('Save');

    expect(api.records.dealership).toMatchObject({ aiGreeting: 'Welcome!', overflowRingSec: 45 });
  });

  it('shows another manager’s change without losing typed text', async () => {
    const { api } = await renderWithTypedGreeting();

    await act(async () =>
      api.emitEvent({
        type: 'dealership.updated',
        dealership: api.saveAsOtherManager({ overflowRingSec: 45 }),
      }),
    );

    expect(screen.getByText('45 s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Greeting')).toHaveDisplayValue('Welcome!');
  });

  it.each([
    ['Save mine', 'Welcome!'],
    ['Cancel', 'Hello there!'],
  ])('asks before replacing another manager’s greeting, and obeys "%s"', async (answer, expectedGreeting) => {
    const { api } = await renderWithTypedGreeting();
    api.saveAsOtherManager({ aiGreeting: 'Hello there!' });

    await pressControl('Save');
    await pressControl(answer);

    expect(api.records.dealership.aiGreeting).toBe(expectedGreeting);
  });

  it('keeps typed text when saving fails', async () => {
    const { api } = await renderWithTypedGreeting();
    api.failRequests('PUT /dealership', new FakeApiError(500, 'internal_error'));

    await pressControl('Save');

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Greeting')).toHaveDisplayValue('Welcome!');
  });

  it('saves before opening the rehearsal', async () => {
    const { api, onNavigate } = await renderWithTypedGreeting();

    await pressControl('Save and try the AI');

    expect(api.records.dealership.aiGreeting).toBe('Welcome!');
    expect(onNavigate).toHaveBeenCalledWith('Rehearsal', undefined);
  });
});

describe('a question', () => {
  async function renderAnsweredQuestion() {
    const api = createSettingsApi();
    await renderScreen(AiQuestionScreen, { api, params: { initialQuestion: 'Do you have a shuttle?' } });
    typeText('Answer, English', ' Every hour. ');
    return api;
  }

  it('is saved without the languages that were left empty', async () => {
    const api = await renderAnsweredQuestion();

    await pressControl('Save');

    expect(api.records.dealership.aiQuestions.map(({ translations }) => translations)).toEqual([
      { en: { question: 'Do you have a shuttle?', answer: 'Every hour.' } },
    ]);
  });

  it('is not saved with half a translation', async () => {
    const api = await renderAnsweredQuestion();

    typeText('Answer, Spanish', 'Cada hora.');
    await pressControl('Save');

    expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen();
    expect(api.records.dealership.aiQuestions).toEqual([]);
  });
});

describe('Try the AI', () => {
  function buildResponse(text: string, state: string | null) {
    const progress = { service: null, vehicle: null, time: null };
    return {
      state,
      replies: [{ text, language: 'en' }],
      progress,
      summary: 'Asked for the hours.',
      needsAttention: false,
    };
  }

  async function renderRehearsal() {
    const api = createSettingsApi();
    api.setHandler('POST /rehearsals', () => buildResponse('How can I help?', 'opening'));
    api.setHandler('POST /rehearsals/turns', () => buildResponse('Goodbye!', null));
    await renderScreen(RehearsalScreen, { api });
    typeText('Type what a caller says', 'Bye');
    return api;
  }

  it('shows the summary when the call ends', async () => {
    await renderRehearsal();

    await pressControl('Send');

    expect(screen.getByText('Goodbye!')).toBeOnTheScreen();
    expect(screen.getByText('Asked for the hours.')).toBeOnTheScreen();
  });

  it('keeps a turn that could not be sent', async () => {
    const api = await renderRehearsal();
    api.failRequests('POST /rehearsals/turns', 'noResponse');

    await pressControl('Send');

    expect(screen.getByText(/Can’t reach Lanebell/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Type what a caller says')).toHaveDisplayValue('Bye');
  });
});
