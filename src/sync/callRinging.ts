import type { Call } from '../api/generated';
import { i18n } from '../i18n';
import type { Stores } from '../store';
import { selectRingingCall } from '../store/callStore';
import { selectIsOffline } from '../store/connectionStore';
import type { StoreContext } from '../store/storeContext';
import { formatConversationTitle } from '../utils/names';

type Dependencies = Pick<StoreContext, 'userId' | 'connection'> & { stores: Stores };

/**
 * Plays the ringtone while a call rings for `userId`, and returns a function that stops doing so. No component
 * can do this: Android unmounts the UI when the app is swiped away, while the session keeps running.
 */
export function startCallRinging({ userId, connection, stores }: Dependencies): () => void {
  const { startRingtone, stopRingtone } = stores.staffCall.getState();
  let ringingCallId: string | undefined;

  function getCallerTitle({ conversationId }: Call): string {
    const conversation = stores.conversations.getState().conversationsById[conversationId];
    return conversation ? formatConversationTitle(conversation) : i18n.t('calls:caller');
  }

  function updateRingtone(): void {
    const call = selectRingingCall(stores.calls.getState(), userId, selectIsOffline(connection.getState()));
    if (call?.id === ringingCallId) return;
    ringingCallId = call?.id;
    stopRingtone();
    if (call) startRingtone(getCallerTitle(call));
  }

  const subscriptions = [stores.calls.subscribe(updateRingtone), connection.subscribe(updateRingtone)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
