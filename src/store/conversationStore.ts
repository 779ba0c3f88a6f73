import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import {
  getConversation,
  patchConversation,
  postConversation,
  postConversationRead,
  postConversationUnread,
} from '../api/conversations';
import type { Conversation, ConversationChanges, ConversationInput } from '../api/generated';
import { zConversation } from '../api/generated/zod.gen';
import type { StoreContext, SyncedState } from './storeContext';

type ConversationsById = Readonly<Record<string, Conversation>>;

interface ConversationState extends SyncedState {
  conversationsById: ConversationsById;
  /** Most recently opened first. These stay cached however old their last activity is. */
  openedIds: string[];
  /** Keeps the higher `version`, because responses and events can arrive in either order. */
  upsertConversations: (conversations: Conversation[]) => void;
  /** Fetches a conversation that the user is opening. */
  fetchConversation: (conversationId: string) => Promise<Conversation>;
  startConversation: (recipient: ConversationInput) => Promise<Conversation>;
  updateConversation: (conversationId: string, changes: ConversationChanges) => Promise<Conversation>;
  /** `sequence` is that of the newest message that the user has seen. */
  markConversationRead: (conversationId: string, sequence: number) => Promise<Conversation>;
  markConversationUnread: (conversationId: string) => Promise<Conversation>;
}

const CACHED_RECENT_COUNT = 200;
const CACHED_OPENED_COUNT = 50;

const SnapshotSchema = z.object({ conversations: z.array(zConversation), openedIds: z.array(z.string()) });

/** The server's inbox order: by last activity, then by id, both descending. */
export function compareByActivity(first: Conversation, second: Conversation): number {
  const firstKey = first.lastActivityAt + first.id;
  const secondKey = second.lastActivityAt + second.id;
  if (firstKey === secondKey) return 0;
  return firstKey > secondKey ? -1 : 1;
}

function selectSnapshot({ conversationsById, openedIds }: ConversationState): z.infer<typeof SnapshotSchema> {
  const conversations = Object.values(conversationsById)
    .sort(compareByActivity)
    .filter(({ id }, index) => index < CACHED_RECENT_COUNT || openedIds.includes(id));
  return { conversations, openedIds };
}

function indexConversations(conversations: Conversation[]): ConversationsById {
  return Object.fromEntries(conversations.map((conversation) => [conversation.id, conversation]));
}

export function createConversationStore({
  http,
  cache,
  getStores,
}: StoreContext): StoreApi<ConversationState> {
  const snapshot = cache.read('conversations', SnapshotSchema);

  const store = createStore<ConversationState>((set, get) => {
    function upsertConversations(conversations: Conversation[]): void {
      const { conversationsById } = get();
      const newerConversations = conversations.filter(
        ({ id, version }) => version > (conversationsById[id]?.version ?? 0),
      );
      if (newerConversations.length === 0) return;
      set({ conversationsById: { ...conversationsById, ...indexConversations(newerConversations) } });
    }

    function storeResponse(conversation: Conversation): Conversation {
      upsertConversations([conversation]);
      return conversation;
    }

    /** The counts follow events, which do not arrive while the socket is down. */
    function storeChange(conversation: Conversation): Conversation {
      void getStores().inboxCounts.getState().reloadCounts();
      return storeResponse(conversation);
    }

    return {
      conversationsById: indexConversations(snapshot?.conversations ?? []),
      openedIds: snapshot?.openedIds ?? [],
      upsertConversations,
      fetchConversation(id) {
        set({ openedIds: [...new Set([id, ...get().openedIds])].slice(0, CACHED_OPENED_COUNT) });
        return getConversation(http, id).then(storeResponse);
      },
      startConversation: (recipient) => postConversation(http, recipient).then(storeResponse),
      updateConversation: (id, changes) => patchConversation(http, id, changes).then(storeChange),
      markConversationRead: (id, sequence) => postConversationRead(http, id, sequence).then(storeChange),
      markConversationUnread: (id) => postConversationUnread(http, id).then(storeChange),
      applyEvent(event) {
        if ('conversation' in event) upsertConversations([event.conversation]);
      },
    };
  });
  cache.persist('conversations', store, selectSnapshot);
  return store;
}
