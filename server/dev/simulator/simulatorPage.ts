import { and, asc, desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { dealerships } from '../../src/db/schema/dealerships.ts';
import { staffUsers } from '../../src/db/schema/staff.ts';
import { NotFoundError } from '../../src/errors.ts';
import { defineRoute } from '../../src/routes/defineRoute.ts';
import { ChatOriginSchema } from '../../src/schemas/channels.ts';
import { PhoneInputSchema } from '../../src/schemas/common.ts';
import { getInboundAddress } from '../../src/services/emails/emailAddresses.ts';
import { getEmailGateway } from '../../src/services/emails/systemEmail.ts';
import { addChatOrigin } from '../../src/services/webChat/chatOrigins.ts';
import { DEV_PASSWORD } from '../logins.ts';

export const simulatorPageRoutes = [
  defineRoute({
    operationId: 'openSimulator',
    summary: "Describes a dealership (by default the first) and allows its chat widget on the page's origin",
    method: 'post',
    path: '/dev/simulator',
    access: 'public',
    body: ChatOriginSchema.extend({ dealershipNumber: PhoneInputSchema.nullish() }),
    response: z.object({
      id: z.string(),
      name: z.string(),
      dealershipNumber: z.string(),
      inboundEmailAddress: z.string(),
      password: z.string(),
      staff: z.array(
        z.object({ name: z.string(), email: z.string(), role: z.string(), mobile: z.string().nullable() }),
      ),
    }),
    handler: async ({ context, body }) => {
      const { db } = context;
      const [dealership] = await db
        .select()
        .from(dealerships)
        .where(body.dealershipNumber ? eq(dealerships.dealershipNumber, body.dealershipNumber) : undefined)
        .orderBy(asc(dealerships.createdAt))
        .limit(1);
      if (!dealership) throw new NotFoundError('Dealership');

      await addChatOrigin(db, dealership.id, body.origin);
      const staff = await db
        .select()
        .from(staffUsers)
        .where(and(eq(staffUsers.dealershipId, dealership.id), eq(staffUsers.active, true)))
        .orderBy(desc(staffUsers.role), desc(staffUsers.name));
      const inboundEmailAddress = getInboundAddress(getEmailGateway(context), dealership);
      return { ...dealership, inboundEmailAddress, password: DEV_PASSWORD, staff };
    },
  }),
];
