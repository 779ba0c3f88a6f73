import type { SearchMatch } from '../../api/generated';
import { selectCachedEntries } from '../../store/inboxEntries';
import { buildCall } from '../support/callFactories';
import { createCustomerApi, CUSTOMER } from '../support/customerRecords';
import { buildInboxConversation } from '../support/inboxFactories';
import { startTestSession } from '../support/testSession';
import { appendMessage } from '../support/timelineRecords';

/** Caches one conversation with its customer's details and four messages. */
async function startSessionWithCache() {
  const conversation = buildInboxConversation('Lucía O’Brien', { customerId: CUSTOMER.id });
  const api = createCustomerApi();
  api.records.conversations.push(conversation);
  const { stores } = await startTestSession({ api });
  await stores.customers.getState().loadCustomer(CUSTOMER.id);

  const textMessage = appendMessage(api, conversation.id, {
    body: 'Ever since the last visit in November,\nthe alternator whines.',
  });
  appendMessage(api, conversation.id, { kind: 'note', body: 'Covered by warranty' });
  appendMessage(api, conversation.id, { kind: 'call', call: buildCall({ transcript: 'I need a loaner' }) });
  appendMessage(api, conversation.id, { kind: 'system', body: 'Assigned to Sam' });

  const findMatch = (query: string) => selectCachedEntries([conversation], query, stores)[0]?.match;
  return { conversation, textMessage, findMatch };
}

function getHighlightedTexts(match: SearchMatch | null | undefined) {
  return match?.highlights.map(({ start, end }) => match.excerpt.slice(start, end));
}

it.each([
  ['LUCIA', 'name', 'Lucía'],
  ['obrien', 'name', 'O’Brien'],
  ['+1 312 555 0117', 'phone', '312) 555-0117'],
  ['0188', 'phone', '0188'],
  ['4352', 'vin', '4352'],
  ['10442', 'repairOrder', '10442'],
  ['lucia ready', 'message', 'ready'],
  ['altern', 'message', 'altern'],
  ['warranty', 'note', 'warranty'],
  ['loaner', 'call', 'loaner'],
])('finds "%s" in the %s', async (query, expectedField, expectedText) => {
  const { findMatch } = await startSessionWithCache();

  const match = findMatch(query);

  expect(match?.field).toBe(expectedField);
  expect(getHighlightedTexts(match)).toEqual([expectedText]);
});

it.each(['lucia brakes', 'ternator', 'assigned', '.*', '('])('finds nothing for "%s"', async (query) => {
  const { findMatch } = await startSessionWithCache();

  expect(findMatch(query)).toBeUndefined();
});

it('starts the excerpt of a long message shortly before the match', async () => {
  const { findMatch, textMessage } = await startSessionWithCache();

  expect(findMatch('alternator')).toMatchObject({
    excerpt: '…visit in November, the alternator whines.',
    messageId: textMessage.id,
  });
});

it.each(['4352', 'alternator'])('does not find a deleted customer by "%s"', async (query) => {
  const { findMatch, conversation } = await startSessionWithCache();

  conversation.customer.isDeleted = true;

  expect(findMatch(query)).toBeUndefined();
});
