import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Attachment } from '../../src/channels/gateway.ts';
import { NotFoundError } from '../../src/errors.ts';
import { defineRoute, type Route } from '../../src/routes/defineRoute.ts';
import { normalizePhoneNumber } from '../../src/utils/phoneNumbers.ts';
import type { FakeAdapters } from '../../test/fakes/fakeAdapters.ts';

const OutboundDeliverySchema = z.object({
  /** For an email, its Message-ID. */
  id: z.string(),
  channel: z.enum(['sms', 'mms', 'email', 'call']),
  from: z.string(),
  to: z.string(),
  body: z.string().default(''),
  subject: z.string().nullable().default(null),
  photoUrls: z.array(z.string()).default([]),
  callId: z.string().nullable().default(null),
  callState: z.enum(['ringing', 'answered', 'ended']).optional(),
  sentAt: z.date().optional(),
});

const DeliveryParamsSchema = z.object({ id: z.string() });

/** Shows what the server handed to the fake gateways, as the recipient would see it. */
export function createOutboundDeliveryRoutes(adapters: FakeAdapters): Route[] {
  const { sms, mms, email } = adapters.gateways;
  return [
    defineRoute({
      operationId: 'listOutboundDeliveries',
      summary: 'Returns the texts, emails and calls sent to a number or an address',
      method: 'get',
      path: '/dev/outbound-deliveries',
      access: 'public',
      query: z.object({ to: z.string().transform(normalizeRecipient).optional() }),
      response: z.object({ items: z.array(OutboundDeliverySchema) }),
      handler: ({ query }) => ({
        items: listDeliveries(adapters).filter(({ to }) => query.to === undefined || to === query.to),
      }),
    }),
    defineRoute({
      operationId: 'getOutboundPhoto',
      summary: 'Returns a photo of an MMS or an email as it was sent',
      method: 'get',
      path: '/dev/outbound-deliveries/:id/photos/:index',
      access: 'public',
      params: DeliveryParamsSchema.extend({ index: z.coerce.number() }),
      responseContentType: 'image/jpeg',
      handler: ({ params, response }) => {
        const message = [...mms.sentMessages, ...email.sentMessages].find(
          ({ messageId }) => messageId === params.id,
        );
        const photo = message?.attachments?.[params.index];
        if (!photo) throw new NotFoundError('Photo');
        response.type(photo.contentType).send(photo.content);
      },
    }),
    defineRoute({
      operationId: 'simulateReceipt',
      summary: "Delivers the carrier's receipt for an SMS or an MMS",
      method: 'post',
      path: '/dev/outbound-deliveries/:id/receipt',
      access: 'public',
      params: DeliveryParamsSchema,
      body: z.object({
        failureReason: z
          .enum(['invalid_destination', 'destination_unreachable', 'rejected'])
          .nullable()
          .default(null),
      }),
      handler: async ({ params, body }) => {
        const text = sms.sentMessages.findLast(({ messageId }) => messageId === params.id);
        if (!text) return mms.receiveReceipt({ ...body, carrierMessageId: params.id });
        for (const carrierMessageId of text.carrierMessageIds)
          await sms.receiveReceipt({ ...body, carrierMessageId });
      },
    }),
  ];
}

/** An unencoded "+" in a query string arrives as a space. */
function normalizeRecipient(input: string): string {
  const recipient = input.replace(/^ /, '+').toLowerCase();
  return recipient.includes('@') ? recipient : (normalizePhoneNumber(recipient) ?? recipient);
}

function listDeliveries({ gateways, callGateways }: FakeAdapters): z.input<typeof OutboundDeliverySchema>[] {
  const messages = [
    ...gateways.sms.sentMessages.map((sms) => ({ ...sms, id: sms.messageId, channel: 'sms' as const })),
    ...gateways.mms.sentMessages.map((mms) => ({
      ...mms,
      id: mms.messageId,
      channel: 'mms' as const,
      photoUrls: getPhotoUrls(mms),
    })),
    ...gateways.email.sentMessages.map((email) => ({
      ...email,
      id: email.messageId,
      channel: 'email' as const,
      from: email.from.address,
      body: email.text,
      photoUrls: getPhotoUrls(email),
    })),
  ];
  const calls = callGateways.trunk.dialedCalls.map(({ leg, callerId, to }) => ({
    id: leg.id,
    channel: 'call' as const,
    from: callerId,
    to,
    callId: leg.id,
    callState: leg.state,
  }));
  return [...sortBy(messages, ['sentAt']), ...calls];
}

function getPhotoUrls({
  messageId,
  attachments = [],
}: {
  messageId: string;
  attachments?: Attachment[];
}): string[] {
  return attachments.map(
    (_photo, index) => `/dev/outbound-deliveries/${encodeURIComponent(messageId)}/photos/${index}`,
  );
}
