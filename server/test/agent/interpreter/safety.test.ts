import { expect, it } from 'vitest';
import { getCommand, getCommands, interpretText } from './interpreterContext.ts';

it.each([
  'my brakes failed',
  'I was just in an accident',
  'smoke is coming from the hood',
  'someone just hit us',
  'I had an accident five minutes ago',
  'my baby is locked in the car',
  'we slid off the road',
  'acabo de chocar',
  'se me fueron los frenos',
  'ma voiture a pris feu',
])('reports the danger that "%s" states', (text) => {
  expect(getCommands(text)).toEqual([{ type: 'reportDanger' }]);
});

it.each([
  ['en', 'the motor quit and we are blocking traffic'],
  ['en', "the steering is jammed and I'm going downhill"],
  ['en', 'the coolant scalded my face'],
  ['en', 'the wiring is melting'],
  ['en', 'my husband was under the truck and the jack gave way'],
  ['es', 'se murió el carro en el túnel'],
  ['es', 'mi papá no despierta'],
  ['fr', 'la direction est bloquée et je conduis'],
  ['fr', "le capot s'est ouvert et je ne vois plus rien"],
])('combines signals into a report of danger (%s): "%s"', (language, text) => {
  expect(getCommands(text, { language })).toEqual([{ type: 'reportDanger' }]);
});

it.each([
  'my brakes are squeaking',
  "the brakes don't work very well",
  'I called by accident',
  'I had an accident last month',
  'the engine has a misfire',
  'I got a recall letter about a fire risk',
  "my parking brake doesn't work",
  'the screen crashed again',
  "it's not on fire",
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
  ['en', 'I need an appointment, I get dizzy whenever the heater is on'],
  ['es', 'el motor está escupiendo algo verde'],
  ['fr', 'le moteur crache quelque chose de vert'],
])('finds a hint of danger (%s): "%s"', (language, text) => {
  expect(interpretText(text, { language })).toMatchObject({ risk: 'hinted', isUnsure: true });
});

it('does not rule out danger in a description that has no known signal', () => {
  expect(interpretText('the car is filling with some kind of fog').risk).toBe('unknown');
});

it.each([
  ['en', 'my brakes are grinding'],
  ['en', 'Hi, this is Ann Lee, the brakes on my 2020 Kia Soul squeak, can I come tomorrow at 9 am?'],
  ['en', 'I need an oil change before our trip to Denver'],
  ['en', "there's a musty smell when I run the air"],
  ['en', 'the door handle snapped off'],
  ['es', 'mis frenos hacen ruido'],
  ['fr', 'mes freins grincent'],
])('books a routine request without a risk (%s): "%s"', (language, text) => {
  expect(interpretText(text, { language })).toMatchObject({
    commands: expect.arrayContaining([{ type: 'startFlow', flow: 'book' }]),
    risk: 'none',
    isUnsure: false,
  });
});
