import { parseDeepLink } from '../../utils/deepLinks';
import { createUuid } from '../support/factories';

const conversationId = createUuid();

it.each([
  ['lanebell://sign-in?token=a_B-9', { type: 'signIn', token: 'a_B-9' }],
  ['lanebell://invite/?token=a_B-9', { type: 'invite', token: 'a_B-9' }],
  [`lanebell://conversations/${conversationId}`, { type: 'conversation', conversationId }],
])('parses link %#', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink);
});

it.each([
  'lanebell://sign-in',
  'lanebell://conversations/../staff',
  'lanebell://settings',
  'other://invite?token=a',
])('ignores %s', (url) => {
  expect(parseDeepLink(url)).toBeNull();
});
