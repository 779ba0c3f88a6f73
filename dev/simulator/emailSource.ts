import type { Customer } from './simulatorApi';

interface EmailDraft {
  subject: string;
  body: string;
  headers?: string[];
}

export function createEmailSource(
  from: Pick<Customer, 'name' | 'email'>,
  messageId: string,
  draft: EmailDraft,
): string {
  return [
    `From: ${JSON.stringify(from.name)} <${from.email}>`,
    `Subject: ${draft.subject}`,
    `Message-ID: ${messageId}`,
    'Content-Type: text/plain; charset=utf-8',
    ...(draft.headers ?? []),
    '',
    draft.body,
  ].join('\r\n');
}

export function createAdfDocument({ name, email, phone }: Customer): string {
  return `<adf><prospect>
  <vehicle interest="buy"><year>2027</year><make>Honda</make><model>Pilot</model></vehicle>
  <customer>
    <contact><name><![CDATA[${name}]]></name><email>${email}</email><phone>${phone}</phone></contact>
    <comments>Do you have one in stock for a test drive on Saturday?</comments>
  </customer>
</prospect></adf>`;
}
