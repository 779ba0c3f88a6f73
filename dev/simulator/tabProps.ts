import type { Customer, Dealership, Delivery } from './simulatorApi';

export interface TabProps {
  dealership: Dealership;
  customer: Customer;
  /** Only those addressed to `customer`. */
  deliveries: Delivery[];
}
