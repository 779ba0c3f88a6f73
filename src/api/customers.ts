import type { Conversation, Customer, CustomerInput, RepairOrder } from './generated';
import {
  zCustomer,
  zListCustomerConversationsResponse,
  zListRepairOrdersResponse,
} from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export function getCustomer(http: HttpClient, customerId: string): Promise<Customer> {
  return http.get(`/customers/${customerId}`, zCustomer);
}

export function createCustomer(http: HttpClient, input: CustomerInput): Promise<Customer> {
  return http.post('/customers', zCustomer, input);
}

export function updateCustomer(
  http: HttpClient,
  customerId: string,
  changes: CustomerInput,
): Promise<Customer> {
  return http.patch(`/customers/${customerId}`, zCustomer, changes);
}

export function deleteCustomer(http: HttpClient, customerId: string): Promise<void> {
  return http.delete(`/customers/${customerId}`);
}

export async function listRepairOrders(http: HttpClient, customerId: string): Promise<RepairOrder[]> {
  const page = await http.get(`/customers/${customerId}/repair-orders`, zListRepairOrdersResponse);
  return page.items;
}

export async function listCustomerConversations(
  http: HttpClient,
  customerId: string,
): Promise<Conversation[]> {
  const page = await http.get(`/customers/${customerId}/conversations`, zListCustomerConversationsResponse);
  return page.items;
}
