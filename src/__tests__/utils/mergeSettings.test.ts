import type { Dealership } from '../../api/generated';
import { rebaseEdit, startEdit } from '../../utils/mergeSettings';
import { buildDealership } from '../support/factories';

const oilChange = { id: 'oil', name: 'Oil change', durationMin: 45 };
const alignment = { id: 'alignment', name: 'Alignment', durationMin: 60 };
const base = buildDealership({ serviceTypes: [oilChange, alignment] });

function mergeChanges(ownChanges: Partial<Dealership>, otherChanges: Partial<Dealership>) {
  return rebaseEdit(startEdit(base, ownChanges), { ...base, ...otherChanges, version: 2 });
}

it('keeps changes to different settings', () => {
  const edit = mergeChanges({ aiGreeting: 'Hello' }, { slotCapacity: 5 });

  expect(edit).toMatchObject({
    draft: { aiGreeting: 'Hello', slotCapacity: 5, version: 2 },
    hasConflict: false,
  });
});

it('keeps changes to different items of a list', () => {
  const wash = { id: 'wash', name: 'Wash', durationMin: 30 };
  const fasterOilChange = { ...oilChange, durationMin: 30 };

  const edit = mergeChanges(
    { serviceTypes: [oilChange, wash] },
    { serviceTypes: [fasterOilChange, alignment] },
  );

  expect(edit).toMatchObject({ draft: { serviceTypes: [fasterOilChange, wash] }, hasConflict: false });
});

it('keeps greetings in different languages', () => {
  const edit = mergeChanges(
    { aiGreetingTranslations: { es: 'Hola' } },
    { aiGreetingTranslations: { fr: 'Salut' } },
  );

  expect(edit.draft.aiGreetingTranslations).toEqual({ es: 'Hola', fr: 'Salut' });
});

it.each([
  ['different values for one setting', { slotCapacity: 3 }, { slotCapacity: 4 }, true],
  ['the same value for one setting', { slotCapacity: 3 }, { slotCapacity: 3 }, false],
  [
    'an edit of a removed item',
    { serviceTypes: [oilChange, { ...alignment, durationMin: 90 }] },
    { serviceTypes: [oilChange] },
    true,
  ],
])('detects whether there is a conflict given %s', (_description, ownChanges, otherChanges, hasConflict) => {
  expect(mergeChanges(ownChanges, otherChanges).hasConflict).toBe(hasConflict);
});
