import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { NotFoundError } from '../../src/errors.ts';
import { defineRoute, type Route } from '../../src/routes/defineRoute.ts';
import { PhoneInputSchema } from '../../src/schemas/common.ts';
import type { ServiceContext } from '../../src/services/context.ts';
import { findDealershipByNumber } from '../../src/services/dealerships/getDealership.ts';
import type { FakeAdapters } from '../../test/fakes/fakeAdapters.ts';

const TextSchema = z.object({
  from: z.string().min(1).max(40),
  to: PhoneInputSchema,
  body: z.string().default(''),
});

/** Lets a developer or a browser test act as the carrier or as a customer's mail server. */
export function createMessagingRoutes({ gateways }: FakeAdapters): Route[] {
  return [
    defineRoute({
      operationId: 'simulateSms',
      summary: "Delivers a customer's text",
      method: 'post',
      path: '/dev/sms',
      access: 'public',
      body: TextSchema,
      handler: async ({ context, body }) => {
        await assertDealershipNumber(context, body.to);
        await gateways.sms.receiveSms(body);
      },
    }),
    defineRoute({
      operationId: 'simulateMms',
      summary: "Delivers a customer's text with a photo, a video or a PDF",
      method: 'post',
      path: '/dev/mms',
      access: 'public',
      upload: { maxMegabytes: 20 },
      body: TextSchema,
      handler: async ({ context, body, file }) => {
        await assertDealershipNumber(context, body.to);
        const attachments = [{ ...file, contentType: 'application/octet-stream' }];
        await gateways.mms.receiveMms({ ...body, messageId: randomUUID(), attachments });
      },
    }),
    defineRoute({
      operationId: 'simulateEmail',
      summary: 'Delivers the message/rfc822 request body to an inbound address',
      method: 'post',
      path: '/dev/emails',
      access: 'public',
      query: z.object({ to: z.string() }),
      handler: async ({ query, request }) => {
        const isAccepted = await gateways.email.receiveEmail(query.to, await buffer(request));
        if (!isAccepted) throw new NotFoundError('Inbound address');
      },
    }),
  ];
}

async function assertDealershipNumber(context: ServiceContext, phone: string): Promise<void> {
  if (!(await findDealershipByNumber(context.db, phone))) throw new NotFoundError('Dealership number');
}
