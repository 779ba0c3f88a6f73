import { describe, expect, it } from 'vitest';
import { getCommand, getCommands, READ_BACK } from './interpreterContext.ts';

describe('services', () => {
  it.each([
    ['oil change', 'oil'],
    ['I need my tires rotated', 'rotation'],
    ['tires', 'rotation'],
    ["I don't need an oil change, I need brakes", 'brakes'],
    ['necesito un cambio de aceite', 'oil'],
    ['je voudrais une vidange', 'oil'],
  ])('maps "%s" to %s', (text, serviceTypeId) => {
    expect(getCommand('setService', text)).toMatchObject({ serviceTypeId, notes: null });
  });

  it.each([
    ['my brakes are grinding', 'brakes'],
    ["it's leaking oil", 'diagnostic'],
    ['my brake light is out', 'diagnostic'],
    ['it has been leaking since the oil change', 'diagnostic'],
    ['it makes a weird noise when I turn', 'diagnostic'],
    ['a tire rotation and an oil change', 'rotation'],
    ['se prendió la luz del motor', 'diagnostic'],
    ['mes freins grincent', 'brakes'],
  ])('maps "%s" to %s with the words as notes', (text, serviceTypeId) => {
    expect(getCommand('setService', text)).toMatchObject({ serviceTypeId, notes: text });
  });

  it.each([
    ['I want the ceramic coating', 'Ceramic coating'],
    ['quiero el cerámico', 'Ceramic coating'],
    ['get my windows tinted', 'Window tint'],
    ['a synthetic oil change', 'Synthetic oil change'],
    ['an oil change', 'Oil change'],
    ['I need an alignment', 'Alineación'],
    ['my window is broken', null],
  ])('matches "%s" against types that a manager added', (text, serviceTypeId) => {
    const names = ['Synthetic oil change', 'Oil change', 'Ceramic coating', 'Window tint', 'Alineación'];

    const command = getCommand('setService', text, {
      serviceTypes: names.map((name) => ({ id: name, name })),
    });

    expect(command.serviceTypeId).toBe(serviceTypeId);
  });

  it.each([
    ['and also rotate the tires', true],
    ['the brakes squeak a little', true],
    ['actually the brakes are grinding', false],
    ['make it a tire rotation instead', false],
  ])('tells whether "%s" adds a service', (text, isAdditional) => {
    expect(getCommand('setService', text, READ_BACK).isAdditional).toBe(isAdditional);
  });

  it('reads every detail of a booking from one sentence', () => {
    const commands = getCommands(
      'Hi this is Marcus Bell, I need an oil change for my twenty nineteen Camry next Tuesday at nine thirty',
    );

    expect(commands).toMatchObject([
      { type: 'setName', name: 'Marcus Bell' },
      { type: 'setVehicle', year: 2019, make: 'Toyota', model: 'Camry' },
      { type: 'setService', serviceTypeId: 'oil' },
      { type: 'setSchedule', dates: ['2027-01-12'], time: { from: '09:30:00' } },
      { type: 'startFlow', flow: 'book' },
    ]);
  });
});

describe('intents', () => {
  it.each([
    ["I'd like to make an appointment", 'book'],
    ['I want to cancel my oil change', 'cancel'],
    ["I don't want to cancel, just move my appointment", 'reschedule'],
    ["I can't make it", 'reschedule'],
    ['cancel it and book me another day', 'reschedule'],
    ['quiero cambiar mi cita', 'reschedule'],
    ['je dois annuler mon rendez-vous', 'cancel'],
  ])('starts a flow for "%s"', (text, flow) => {
    expect(getCommands(text)).toMatchObject([{ type: 'startFlow', flow }]);
  });

  it.each([
    ['is my car ready?', 'askRepairStatus'],
    ['did you finish the brakes', 'askRepairStatus'],
    ['ya está listo mi carro', 'askRepairStatus'],
    ['est-ce que ma voiture est prête', 'askRepairStatus'],
    ['when is my appointment', 'askAppointment'],
    ['how long does it take', 'askDuration'],
    ['are you a real person', 'askAssistantIdentity'],
    ['could you say that again', 'repeat'],
    ['un momento', 'wait'],
    ['never mind', 'abort'],
    ['good morning', 'greet'],
    ['au revoir', 'goodbye'],
    ['see you Tuesday', 'goodbye'],
    ['bonne soirée', 'goodbye'],
    ['sorry, wrong number', 'goodbye'],
  ])('reads "%s" as %s', (text, type) => {
    expect(getCommands(text)).toEqual([{ type }]);
  });

  it.each([
    ['can I talk to a person', 'person'],
    ['quiero hablar con alguien', 'person'],
    ["je veux parler à quelqu'un", 'person'],
    ['I want to leave a message', 'message'],
    ["I'm running late", 'notice'],
    ['you scratched my door', 'notice'],
    ['me cobraron de más', 'notice'],
    ['I need to cancel my extended warranty', 'notice'],
    ['quiero comprar un filtro de aceite', 'notice'],
    ["I'd like to schedule a test drive", 'sales'],
    ['I need a tow', 'question'],
    ['I want to test drive a Civic', 'sales'],
    ['do you have loaners', 'question'],
    ['do you sell floor mats', 'question'],
  ])('passes "%s" to staff', (text, reason) => {
    expect(getCommands(text)).toEqual([{ type: 'requestStaff', reason }]);
  });

  it.each([
    'Carlos did a great job on my brakes',
    'do you have wiper blades',
    'avez-vous des essuie-glaces',
    'is there a fee if I cancel',
  ])('starts no flow for "%s"', (text) => {
    expect(getCommand('startFlow', text)).toBeUndefined();
  });

  it('reads "I can\'t come Monday" as part of a booking when the caller has no appointment', () => {
    const command = getCommand('startFlow', "I need an oil change but I can't come Monday", {
      hasAppointments: false,
    });

    expect(command.flow).toBe('book');
  });

  it('starts no booking for a price question', () => {
    expect(getCommands('how much are brakes')).toMatchObject([
      { type: 'requestStaff', reason: 'price' },
      { type: 'setService', serviceTypeId: 'brakes' },
    ]);
  });

  it.each([
    ['what time do you close', null],
    ['are you open Saturday', '2027-01-09'],
    ['a qué hora abren el lunes', '2027-01-11'],
  ])('asks for the hours in "%s"', (text, date) => {
    expect(getCommands(text)).toEqual([{ type: 'askHours', date }]);
  });
});

describe('an opt-out', () => {
  it.each([
    'please quit sending me text messages',
    'take me off your texting list',
    "I don't want any more texts",
    'ya no me manden mensajes',
    'je ne veux plus recevoir vos textos',
  ])('is found in "%s"', (text) => {
    expect(getCommands(text)).toEqual([{ type: 'optOut' }]);
  });

  it.each([
    "don't stop texting me",
    "don't text me before nine",
    'why did you stop texting me',
    'you never text me',
    'take me off the waiting list',
    "I'll stop by at five",
    'turn off these messages on my dashboard',
    'no dejen de mandarme mensajes',
    'no quiero esos mensajes en el tablero',
    'je ne veux plus ces messages sur le tableau de bord',
  ])('is not found in "%s"', (text) => {
    expect(getCommand('optOut', text)).toBeUndefined();
  });
});

describe("the manager's questions", () => {
  const questions = [
    { id: 'shuttle', phrasings: ['Do you have a shuttle?'] },
    { id: 'oilPrice', phrasings: ['How much is an oil change?'] },
    { id: 'diesel', phrasings: ['Do you work on diesel trucks?'] },
  ];

  it.each([
    ['can someone give me a ride home', 'shuttle'],
    ['¿tienen transporte?', 'shuttle'],
    ['what do you charge for an oil change', 'oilPrice'],
    ['combien coûte une vidange', 'oilPrice'],
    ['do you guys service diesels', 'diesel'],
  ])('match "%s"', (text, questionId) => {
    expect(getCommands(text, { questions })).toEqual([{ type: 'askQuestion', questionId }]);
  });

  it.each(['how much are brakes', 'I need an oil change', 'my diesel truck is stalling'])(
    'do not match "%s"',
    (text) => {
      expect(getCommand('askQuestion', text, { questions })).toBeUndefined();
    },
  );
});
