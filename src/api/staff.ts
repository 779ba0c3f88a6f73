import { z } from 'zod';
import type { StaffMember } from './generated';
import { zStaffMember } from './generated/zod.gen';
import type { HttpClient } from './httpClient';

export async function listStaff(http: HttpClient): Promise<StaffMember[]> {
  const { items } = await http.get('/staff', z.object({ items: z.array(zStaffMember) }));
  return items;
}
