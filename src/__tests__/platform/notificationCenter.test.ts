import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotificationCenter } from '../../platform/native/notificationCenter';
import { flushPromises } from '../support/testSession';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const TARGET = { userId: 'user-id', conversationId: 'conversation-id' };
const CONTENT = { title: 'Marcus Bell', body: 'Is it ready?', isSilent: false };

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

it.each([
  [false, { android: { channelId: 'alerts' }, ios: { sound: 'default' } }],
  [true, { android: { channelId: 'silent-alerts' }, ios: { interruptionLevel: 'passive' } }],
])('selects the channel and sound when isSilent is %s', async (isSilent, expectedOptions) => {
  await createNotificationCenter().displayNotification(TARGET, { ...CONTENT, isSilent });

  expect(jest.mocked(notifee.displayNotification).mock.lastCall).toMatchObject([expectedOptions]);
});

it('escapes a customer’s text on Android', async () => {
  await createNotificationCenter().displayNotification(TARGET, { ...CONTENT, body: '<b>Tires & brakes' });

  expect(jest.mocked(notifee.displayNotification).mock.lastCall).toMatchObject([
    { body: '&lt;b>Tires &amp; brakes' },
  ]);
});

it('delivers the press that launched the app to a later subscriber', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValueOnce({ notification: { data: TARGET }, pressAction: { id: 'default' } });
  const notificationCenter = createNotificationCenter();
  await flushPromises();
  const listener = jest.fn();

  notificationCenter.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

it('delivers a press in the background', async () => {
  const listener = jest.fn();
  createNotificationCenter().subscribeToPresses(listener);
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall ?? [];

  await handleEvent?.({ type: EventType.PRESS, detail: { notification: { data: TARGET } } });

  expect(listener.mock.calls).toEqual([[TARGET]]);
});
