import { createAlertStore } from './alertStore';
import { createAppointmentStore } from './appointmentStore';
import { createCallStore } from './callStore';
import { createConversationStore } from './conversationStore';
import { createCustomerStore } from './customerStore';
import { createDealershipStore } from './dealershipStore';
import { createDraftStore } from './draftStore';
import { createInboxCountsStore } from './inboxCountsStore';
import { createInboxStore } from './inboxStore';
import { createLockStore } from './lockStore';
import { createMessageStore } from './messageStore';
import { createOutboxStore } from './outboxStore';
import { createProfileStore } from './profileStore';
import { createSetupStore } from './setupStore';
import { createStaffCallStore } from './staffCallStore';
import { createStaffStore } from './staffStore';
import type { StoreContext } from './storeContext';

const STORE_FACTORIES = {
  alerts: createAlertStore,
  appointments: createAppointmentStore,
  calls: createCallStore,
  conversations: createConversationStore,
  customers: createCustomerStore,
  dealership: createDealershipStore,
  drafts: createDraftStore,
  inbox: createInboxStore,
  inboxCounts: createInboxCountsStore,
  lock: createLockStore,
  messages: createMessageStore,
  outbox: createOutboxStore,
  profile: createProfileStore,
  setup: createSetupStore,
  staff: createStaffStore,
  staffCall: createStaffCallStore,
};

export type Stores = { [Name in keyof typeof STORE_FACTORIES]: ReturnType<(typeof STORE_FACTORIES)[Name]> };

export function createStores(dependencies: Omit<StoreContext, 'getStores'>): Stores {
  const context: StoreContext = { ...dependencies, getStores: () => stores };
  const entries = Object.entries(STORE_FACTORIES).map(([name, createStore]) => [name, createStore(context)]);
  const stores = Object.fromEntries(entries) as Stores;
  return stores;
}
