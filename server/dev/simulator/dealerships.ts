import { z } from 'zod';
import { defineRoute } from '../../src/routes/defineRoute.ts';
import { DealershipSchema } from '../../src/schemas/dealership.ts';
import { getInboundAddress } from '../../src/services/emails/emailAddresses.ts';
import { getEmailGateway } from '../../src/services/emails/systemEmail.ts';
import { createStaffedDealership } from '../createStaffedDealership.ts';
import { DEV_PASSWORD } from '../logins.ts';

const LoginSchema = z.object({ email: z.string(), password: z.string() });

export const simulatorDealershipRoutes = [
  defineRoute({
    operationId: 'createSimulatedDealership',
    summary: 'Creates an empty dealership with a manager and an advisor',
    method: 'post',
    path: '/dev/dealerships',
    access: 'public',
    body: DealershipSchema.omit({ id: true, version: true })
      .extend({ serviceTypes: z.array(z.object({ name: z.string(), durationMin: z.int32().min(1) })).min(1) })
      .partial(),
    response: z.object({
      id: z.string(),
      dealershipNumber: z.string(),
      inboundEmailAddress: z.string(),
      manager: LoginSchema,
      advisor: LoginSchema,
    }),
    status: 201,
    handler: async ({ context, body }) => {
      const { dealership, manager, advisor } = await createStaffedDealership(context.db, body);
      return {
        id: dealership.id,
        dealershipNumber: dealership.dealershipNumber,
        inboundEmailAddress: getInboundAddress(getEmailGateway(context), dealership),
        manager: { email: manager.email, password: DEV_PASSWORD },
        advisor: { email: advisor.email, password: DEV_PASSWORD },
      };
    },
  }),
];
