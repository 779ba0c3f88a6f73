import { buildQueryPatterns, findLocalMatch } from '../../store/localSearch';
import { buildInboxConversation } from '../support/inboxFactories';

const conversation = buildInboxConversation('Lucía O’Brien');

describe('findLocalMatch', () => {
  it.each([
    ['LUCIA', 'name', 'Lucía'],
    ['obrien', 'name', 'O’Brien'],
    ['+1 312 555 0117', 'phone', '312) 555-0117'],
    ['0117', 'phone', '0117'],
    ['lucia ready', 'message', 'ready'],
  ])('finds "%s" in the %s', (query, expectedField, expectedText) => {
    const match = findLocalMatch(conversation, buildQueryPatterns(query));

    expect(match?.field).toBe(expectedField);
    expect(match?.highlights.map(({ start, end }) => match.excerpt.slice(start, end))).toEqual([
      expectedText,
    ]);
  });

  it.each(['lucia brakes', '.*', '('])('finds nothing for "%s"', (query) => {
    expect(findLocalMatch(conversation, buildQueryPatterns(query))).toBeNull();
  });
});
