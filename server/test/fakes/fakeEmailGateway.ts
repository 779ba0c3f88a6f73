import type { EmailGateway, EmailHandlers, OutboundEmail } from '../../src/channels/email/emailGateway.ts';
import { createFakeGateway, type FakeGateway } from './fakeGateway.ts';

export interface FakeEmailGateway extends EmailGateway, FakeGateway<EmailHandlers, OutboundEmail> {
  /** Resolves to false when `recipient` is refused, as the SMTP listener would refuse it. */
  receiveEmail(recipient: string, source: Buffer | string): Promise<boolean>;
}

export function createFakeEmailGateway(): FakeEmailGateway {
  const { gateway, getHandlers, recordSend } = createFakeGateway<EmailHandlers, OutboundEmail>();
  return {
    ...gateway,
    domain: 'mail.lanebell.test',
    sendEmail: recordSend,
    async receiveEmail(address, source) {
      const recipient = address.toLowerCase();
      if (!(await getHandlers().isKnownRecipient(recipient))) return false;
      await getHandlers().onEmail({ recipient, source: Buffer.from(source) });
      return true;
    },
  };
}
