import { useErrorToast } from '../../hooks/useErrorToast';
import { useSession } from '../../hooks/useSession';
import type { TimelineItem } from './timelineItems';

/** A message can fail on its way to the server, or on its way from there to the customer. */
export function useMessageRetry(): (item: TimelineItem) => void {
  const { stores } = useSession();
  const showError = useErrorToast();

  return ({ message, outboxMessage }) => {
    if (outboxMessage) stores.outbox.getState().retryMessage(outboxMessage.clientMessageId);
    else stores.messages.getState().retryDelivery(message).catch(showError);
  };
}
