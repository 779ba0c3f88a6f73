import { z } from 'zod';
import { InstantSchema } from './common.ts';

const ConnectionStatusSchema = z
  .enum(['connected', 'connecting', 'disconnected', 'notConfigured'])
  .meta({ id: 'ConnectionStatus' });

const ChannelStateSchema = z
  .object({
    status: ConnectionStatusSchema,
    lastReceivedAt: InstantSchema.nullable().describe('Null when no recent conversation has such a contact.'),
  })
  .meta({ id: 'ChannelState' });

export const ChannelOverviewSchema = z
  .object({
    calls: ChannelStateSchema,
    texts: ChannelStateSchema,
    photos: z.object({ status: ConnectionStatusSchema }),
    email: ChannelStateSchema,
    chat: ChannelStateSchema,
    inboundEmailAddress: z.string().nullable(),
    widgetSnippet: z.string(),
    chatOrigins: z.array(z.string()),
    lastImport: z
      .object({
        createdAt: InstantSchema,
        fileName: z.string(),
        orderCount: z.int32(),
        rejectedCount: z.int32(),
        failureMessage: z.string().nullable().describe('Why the whole file was refused.'),
      })
      .nullable(),
  })
  .meta({ id: 'ChannelOverview' });

export const SpeechStatusSchema = z
  .object({
    recognition: z.enum(['connected', 'failing', 'notConfigured']),
    synthesis: z.enum(['connected', 'fallback', 'failing']),
  })
  .meta({ id: 'SpeechStatus' });

export const ChatOriginSchema = z.object({
  origin: z
    .string()
    .trim()
    .max(2000)
    .describe('A website address as people type or paste it. Without a scheme it is HTTPS.')
    .transform((address) => (/^[a-z]+:\/\//i.test(address) ? address : `https://${address}`))
    .pipe(
      z.url({
        protocol: /^https?$/,
        hostname: /^(?=.{1,253}$)(?:localhost|[a-z\d-]+(?:\.[a-z\d-]+)+)$/,
        error: 'Enter a website address, such as www.example.com.',
      }),
    )
    .transform((url) => new URL(url).origin),
});

export type ChannelOverview = z.infer<typeof ChannelOverviewSchema>;
