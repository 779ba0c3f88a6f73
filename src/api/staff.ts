import { z } from 'zod';
import type { StaffMember, StaffRole } from './generated';
import { zStaffMember } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export async function listStaff(http: HttpClient): Promise<StaffMember[]> {
  const { items } = await http.get('/staff', z.object({ items: z.array(zStaffMember) }));
  return items;
}

export function changeStaffRole(http: HttpClient, userId: string, role: StaffRole): Promise<StaffMember> {
  return http.patch(`/staff/${userId}`, zStaffMember, { role });
}

export function removeStaffMember(http: HttpClient, userId: string): Promise<void> {
  return http.delete(`/staff/${userId}`);
}
