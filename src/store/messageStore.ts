import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ListMessagesData, Message } from '../api/generated';
import { zMessage } from '../api/generated/zod.gen';
import { listMessages, retryDelivery } from '../api/messages';
import { ignoreError } from '../utils/ignoreError';
import type { StoreContext, SyncedState } from './storeContext';
import {
  applyCall,
  getTimelineKey,
  isInLoadedRange,
  mergeMessages,
  mergeNewestPage,
  MESSAGE_PAGE_SIZE,
  restartFromPage,
  type Timeline,
  type TimelineTarget,
} from './timelines';

interface MessageState extends SyncedState {
  /** In insertion order, which puts the most recently changed timeline last. */
  timelinesByKey: ReadonlyMap<string, Timeline>;
  /** Fetches the first page, and drops older cached messages, whose updates may have been missed. */
  openTimeline: (target: TimelineTarget) => Promise<void>;
  /** Catches up on an open timeline without dropping the pages that the user scrolled through. */
  refreshTimeline: (target: TimelineTarget) => Promise<void>;
  fetchOlderMessages: (target: TimelineTarget) => Promise<void>;
  fetchNewerMessages: (target: TimelineTarget) => Promise<void>;
  /** Serves both the response to a send and its event, whichever comes first. */
  upsertMessage: (message: Message) => void;
  retryDelivery: (message: Message) => Promise<void>;
}

const CACHED_TIMELINE_COUNT = 30;

const SnapshotSchema = z.array(z.object({ conversationId: z.string(), messages: z.array(zMessage) }));

function indexTimelines(timelines: Timeline[]): Map<string, Timeline> {
  return new Map(timelines.map((timeline) => [getTimelineKey(timeline), timeline]));
}

export function createMessageStore({
  http,
  cache,
  platform,
  getStores,
}: StoreContext): StoreApi<MessageState> {
  function getTimelines(): Timeline[] {
    return [...store.getState().timelinesByKey.values()];
  }

  function getTimeline(target: TimelineTarget): Timeline {
    return store.getState().timelinesByKey.get(getTimelineKey(target)) ?? { ...target, messages: [] };
  }

  function getConversationTimelines(conversationId: string): Timeline[] {
    const excerpts = getTimelines().filter(
      (timeline) => timeline.messageId && timeline.conversationId === conversationId,
    );
    return [getTimeline({ conversationId }), ...excerpts];
  }

  function setMessages(target: TimelineTarget, messages: Message[]): void {
    const otherTimelines = getTimelines().filter(
      (timeline) => getTimelineKey(timeline) !== getTimelineKey(target),
    );
    store.setState({ timelinesByKey: indexTimelines([...otherTimelines, { ...target, messages }]) });
  }

  async function fetchPage(
    target: TimelineTarget,
    position: ListMessagesData['query'],
    merge = mergeMessages,
  ): Promise<void> {
    const page = await listMessages(http, target.conversationId, { ...position, limit: MESSAGE_PAGE_SIZE });
    setMessages(target, merge(getTimeline(target).messages, page));
    getStores().outbox.getState().removeConfirmedMessages(page);
  }

  function upsertMessage(message: Message): void {
    for (const timeline of getConversationTimelines(message.conversationId)) {
      if (isInLoadedRange(timeline, message))
        setMessages(timeline, mergeMessages(timeline.messages, [message]));
    }
    getStores().outbox.getState().removeConfirmedMessages([message]);
  }

  function removeCustomerMessages(customerId: string): void {
    const { conversationsById } = getStores().conversations.getState();
    const timelines = getTimelines().filter(
      ({ conversationId }) => conversationsById[conversationId]?.customerId !== customerId,
    );
    store.setState({ timelinesByKey: indexTimelines(timelines) });
    platform.mediaTransfer.clearCache().catch(ignoreError);
  }

  function createSnapshot(): z.infer<typeof SnapshotSchema> {
    const { conversationsById } = getStores().conversations.getState();
    return getTimelines()
      .filter(
        ({ conversationId, messageId }) =>
          !messageId && !conversationsById[conversationId]?.customer.isDeleted,
      )
      .slice(-CACHED_TIMELINE_COUNT)
      .map(({ conversationId, messages }) => ({
        conversationId,
        messages: messages.slice(-MESSAGE_PAGE_SIZE),
      }));
  }

  const store: StoreApi<MessageState> = createStore<MessageState>((_set, get) => ({
    timelinesByKey: indexTimelines(cache.read('messages', SnapshotSchema) ?? []),
    openTimeline: (target) => fetchPage(target, { around: target.messageId }, restartFromPage),
    refreshTimeline: (target) =>
      target.messageId ? get().fetchNewerMessages(target) : fetchPage(target, {}, mergeNewestPage),
    fetchOlderMessages: (target) => fetchPage(target, { cursor: getTimeline(target).messages[0]?.sequence }),
    fetchNewerMessages: (target) =>
      fetchPage(target, { after: getTimeline(target).messages.at(-1)?.sequence }),
    upsertMessage,
    retryDelivery: async (message) => upsertMessage(await retryDelivery(http, message)),
    applyEvent(event) {
      if (event.type === 'message.created' || event.type === 'message.updated') upsertMessage(event.message);
      if (event.type === 'customer.deleted') removeCustomerMessages(event.customerId);
      if (event.type === 'call.updated') {
        for (const timeline of getConversationTimelines(event.call.conversationId)) {
          setMessages(timeline, applyCall(timeline.messages, event.call));
        }
      }
    },
  }));
  cache.persist('messages', store, createSnapshot);
  return store;
}
