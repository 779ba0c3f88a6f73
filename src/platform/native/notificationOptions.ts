import { Platform } from 'react-native';

/** Without `pressAction`, a tap does not open the app. */
export const ANDROID_DEFAULTS = { smallIcon: 'ic_notification', pressAction: { id: 'default' } };

/** On Android, notifee renders the title and the body as HTML. */
export function escapeNotificationText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}
