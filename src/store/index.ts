import { createConversationStore } from './conversationStore';
import { createDealershipStore } from './dealershipStore';
import { createDraftStore } from './draftStore';
import { createInboxCountsStore } from './inboxCountsStore';
import { createInboxStore } from './inboxStore';
import { createMessageStore } from './messageStore';
import { createOutboxStore } from './outboxStore';
import { createProfileStore } from './profileStore';
import { createStaffStore } from './staffStore';
import type { StoreContext } from './storeContext';

const STORE_FACTORIES = {
  conversations: createConversationStore,
  dealership: createDealershipStore,
  drafts: createDraftStore,
  inbox: createInboxStore,
  inboxCounts: createInboxCountsStore,
  messages: createMessageStore,
  outbox: createOutboxStore,
  profile: createProfileStore,
  staff: createStaffStore,
};

export type Stores = { [Name in keyof typeof STORE_FACTORIES]: ReturnType<(typeof STORE_FACTORIES)[Name]> };

export function createStores(dependencies: Omit<StoreContext, 'getStores'>): Stores {
  const context: StoreContext = { ...dependencies, getStores: () => stores };
  const entries = Object.entries(STORE_FACTORIES).map(([name, createStore]) => [name, createStore(context)]);
  const stores = Object.fromEntries(entries) as Stores;
  return stores;
}
