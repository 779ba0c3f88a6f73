import { useState, type ReactElement } from 'react';
import { Composer } from './Composer';
import { ContactHeader, EmptyState, ErrorMessage, Suggestions } from './controls';
import { createAdfDocument, createEmailSource } from './emailSource';
import { useRequest } from './hooks';
import { sendEmail } from './simulatorApi';
import type { TabProps } from './tabProps';
import { convertDelivery, Timeline, type TimelineItem } from './Timeline';

const LEAD_PROVIDER = { name: 'Lead provider', email: 'leads@provider.example' };

export function EmailTab({ dealership, customer, deliveries }: TabProps): ReactElement {
  const [subject, setSubject] = useState('Question about my car');
  const [ownEmails, setOwnEmails] = useState<(TimelineItem & { messageId: string })[]>([]);
  const { errorMessage, runRequest } = useRequest();

  async function deliverEmail(
    createSource: (messageId: string) => string,
    summary: { subject: string; body: string },
  ): Promise<void> {
    const email = {
      ...summary,
      isOwn: true,
      messageId: `<${crypto.randomUUID()}@example.com>`,
      sortKey: Date.now(),
    };
    await sendEmail(dealership.inboundEmailAddress, createSource(email.messageId));
    setOwnEmails((emails) => [...emails, email]);
  }

  /** Keeping the subject continues its thread. */
  function sendOwnEmail(body: string, extraHeaders: string[] = []): Promise<void> {
    const references = ownEmails.filter((email) => email.subject === subject).map((email) => email.messageId);
    const headers = [`References: ${references.join(' ')}`, ...extraHeaders];
    return deliverEmail((messageId) => createEmailSource(customer, messageId, { subject, body, headers }), {
      subject,
      body,
    });
  }

  function sendSalesLead(): Promise<void> {
    const draft = { subject: 'New prospect', body: createAdfDocument(customer) };
    const body = 'A lead provider sent your request for a test drive as an ADF document.';
    return deliverEmail((messageId) => createEmailSource(LEAD_PROVIDER, messageId, draft), {
      ...draft,
      body,
    });
  }

  function sendSample(label: string): Promise<void> {
    return label === 'Sales lead'
      ? sendSalesLead()
      : sendOwnEmail('I am away until Monday.', ['Auto-Submitted: auto-replied']);
  }

  return (
    <>
      <ContactHeader name={dealership.name} address={dealership.inboundEmailAddress} />
      <Timeline
        items={[...ownEmails, ...deliveries.map(convertDelivery)]}
        emptyState={
          <EmptyState icon="email" title="Email the dealership">
            Keep the subject to stay in one thread, or change it to start another.
          </EmptyState>
        }
      />
      <Composer label="Write an email" onSend={(body) => sendOwnEmail(body)}>
        <ErrorMessage message={errorMessage} />
        <Suggestions
          labels={['Sales lead', 'Out of office']}
          onSelect={(label) => runRequest(() => sendSample(label))}
        />
        <label className="subject-field">
          Subject
          <input value={subject} onChange={(event) => setSubject(event.target.value)} />
        </label>
      </Composer>
    </>
  );
}
