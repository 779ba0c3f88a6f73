import { useCallback } from 'react';
import type { CustomerDetails } from '../store/customerStore';
import { useServerData } from './useServerData';
import { useSessionStore } from './useSession';

export interface CustomerQuery {
  /** The cached copy until the first response. Undefined when there is none, or the customer was deleted. */
  customer: CustomerDetails | undefined;
  error: unknown;
  reload: () => Promise<void>;
}

/** Loads a customer with their vehicles and repair orders, and follows changes to them. */
export function useCustomer(customerId: string | null): CustomerQuery {
  const loadCustomer = useSessionStore('customers', (state) => state.loadCustomer);
  const customer = useSessionStore('customers', (state) =>
    state.customers.find(({ id }) => id === customerId),
  );
  const load = useCallback(
    async () => (customerId ? loadCustomer(customerId) : null),
    [customerId, loadCustomer],
  );
  const { error, reload } = useServerData(load, {
    reloadOn: (event) => 'customerId' in event && event.customerId === customerId,
  });
  return { customer, error, reload };
}
