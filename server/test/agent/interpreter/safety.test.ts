import { expect, it } from 'vitest';
import { getCommand, getCommands, interpretText } from './interpreterContext.ts';

it.each([
  ['en', 'the motor quit and we are blocking traffic'],
  ['en', "the steering is jammed and I'm going downhill"],
  ['en', 'the coolant scalded my face'],
  ['en', "there's an odor and I feel faint"],
  ['en', 'the wiring is melting'],
  ['en', 'a bus just rammed our trunk'],
  ['es', 'se murió el carro en el túnel'],
  ['es', 'huele raro y tengo mareos'],
  ['fr', 'la direction est bloquée et je conduis'],
  ['fr', 'je me suis coupé le doigt sur la courroie'],
])('combines signals into a report of danger (%s): "%s"', (language, text) => {
  expect(getCommands(text, { language })).toEqual([{ type: 'reportDanger' }]);
});

it.each([
  'it stalled on the bridge last week',
  "the radio cut out while I'm driving",
  "the battery is dead so I'm driving my wife's car",
  'my head light burned out',
  'the check engine light is glowing',
  'a truck hit my mirror in the parking lot',
])('reports no danger for "%s"', (text) => {
  expect(getCommand('reportDanger', text)).toBeUndefined();
});

it.each([
  ['en', 'a brick came through the windshield'],
  ['en', 'the steering is not working'],
  ['en', 'my brakes are out'],
  ['en', "I'm driving and the door opened"],
  ['en', 'oil is gushing everywhere'],
  ['en', 'I need to talk to someone, the engine is spewing something'],
  ['es', 'el motor está escupiendo algo verde'],
  ['fr', 'le moteur crache quelque chose de vert'],
])('needs the safety advice and is unsure of a problem that is not routine (%s): "%s"', (language, text) => {
  expect(interpretText(text, { language })).toMatchObject({ needsSafetyAdvice: true, isUnsure: true });
});

it.each([
  ['en', 'my brakes are grinding'],
  ['en', 'My brakes have started squeaking.'],
  ['en', 'Hi, this is Ann Lee, the brakes on my 2020 Kia Soul squeak, can I come tomorrow at 9 am?'],
  ['en', 'I need an oil change before our trip to Denver'],
  ['es', 'mis frenos hacen ruido'],
  ['fr', 'mes freins grincent'],
])('books a routine request without the safety advice (%s): "%s"', (language, text) => {
  expect(interpretText(text, { language })).toMatchObject({
    commands: expect.arrayContaining([{ type: 'startFlow', flow: 'book' }]),
    needsSafetyAdvice: false,
    isUnsure: false,
  });
});
