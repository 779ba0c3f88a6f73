import type { Message } from '../../../api/generated';
import { buildTimelineItems } from '../../../components/timeline/timelineItems';
import { buildMessage, buildProfile } from '../../support/factories';

function buildReply(fields: Partial<Message> = {}) {
  return buildMessage({ direction: 'out', authorType: 'staff', createdAt: '2027-01-08T09:00:00', ...fields });
}

it.each<[string, Partial<Message>, boolean]>([
  ['a minute later', { createdAt: '2027-01-08T09:01:00' }, false],
  ['five minutes later', { createdAt: '2027-01-08T09:05:00' }, true],
  ['from another author', { authorType: 'ai' }, true],
  ['in another delivery state', { sendState: 'sent' }, true],
])('when the next message is %s (%j), isLastInGroup is %s', (_description, nextFields, expectedValue) => {
  const [item] = buildTimelineItems([buildReply(), buildReply(nextFields)], [], buildProfile());

  expect(item?.isLastInGroup).toBe(expectedValue);
});

it('starts a day at local midnight', () => {
  const messages = ['2027-01-07T23:58:00', '2027-01-07T23:59:00', '2027-01-08T00:00:00'].map((createdAt) =>
    buildReply({ createdAt }),
  );

  const items = buildTimelineItems(messages, [], buildProfile());

  expect(items.map((item) => item.isFirstOfDay)).toEqual([true, false, true]);
});
