import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { getCustomer, listRepairOrders } from '../api/customers';
import { zCustomer, zRepairOrder } from '../api/generated/zod.gen';
import { hasErrorStatus } from '../api/requestError';
import type { StoreContext, SyncedState } from './storeContext';

const MAX_CUSTOMER_COUNT = 50;

const CustomerDetailsSchema = zCustomer.extend({ repairOrders: z.array(zRepairOrder) });

export type CustomerDetails = z.infer<typeof CustomerDetailsSchema>;

interface CustomerState extends SyncedState {
  /** The customers loaded last, most recent first. */
  customers: CustomerDetails[];
  loadCustomer: (customerId: string) => Promise<CustomerDetails>;
  removeCustomer: (customerId: string) => void;
}

export function createCustomerStore({ http, cache }: StoreContext): StoreApi<CustomerState> {
  const store = createStore<CustomerState>((set, get) => ({
    customers: cache.read('customers', z.array(CustomerDetailsSchema)) ?? [],
    async loadCustomer(customerId) {
      try {
        const [customer, repairOrders] = await Promise.all([
          getCustomer(http, customerId),
          listRepairOrders(http, customerId),
        ]);
        const details = { ...customer, repairOrders };
        const otherCustomers = get().customers.filter(({ id }) => id !== customerId);
        set({ customers: [details, ...otherCustomers].slice(0, MAX_CUSTOMER_COUNT) });
        return details;
      } catch (error) {
        if (hasErrorStatus(error, 404)) get().removeCustomer(customerId);
        throw error;
      }
    },
    removeCustomer(customerId) {
      set({ customers: get().customers.filter(({ id }) => id !== customerId) });
    },
    applyEvent(event) {
      if (event.type === 'customer.deleted') get().removeCustomer(event.customerId);
    },
  }));
  cache.persist('customers', store, (state) => state.customers);
  return store;
}
