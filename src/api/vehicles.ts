import type { Vehicle, VehicleInput } from './generated';
import { zVehicle } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export function createVehicle(http: HttpClient, customerId: string, input: VehicleInput): Promise<Vehicle> {
  return http.post(`/customers/${customerId}/vehicles`, zVehicle, input);
}

export function updateVehicle(http: HttpClient, vehicleId: string, changes: VehicleInput): Promise<Vehicle> {
  return http.patch(`/vehicles/${vehicleId}`, zVehicle, changes);
}

export function deleteVehicle(http: HttpClient, vehicleId: string): Promise<void> {
  return http.delete(`/vehicles/${vehicleId}`);
}
