import { describe, expect, it } from 'vitest';
import { MessagingEnvironmentSchema } from '../../src/channels/messagingGateways.ts';

describe('MessagingEnvironmentSchema', () => {
  it('leaves a channel unconfigured when its URL is absent', () => {
    expect(MessagingEnvironmentSchema.parse({})).toEqual({ sms: null, mms: null, email: null });
  });

  it('names the variables that a configured channel lacks', () => {
    const { error } = MessagingEnvironmentSchema.safeParse({ SMPP_URL: 'smpp://127.0.0.1:2775' });

    expect(error.issues.map((issue) => issue.path[0])).toEqual(['SMPP_SYSTEM_ID', 'SMPP_PASSWORD']);
  });
});
