import { useEffect, useRef, useState, type ReactElement } from 'react';
import { formatPhoneNumber } from '../../src/utils/phoneNumbers';
import { Composer } from './Composer';
import { ContactHeader, EmptyState } from './controls';
import { sendReceipt, sendText } from './simulatorApi';
import type { TabProps } from './tabProps';
import { convertDelivery, Timeline, type TimelineItem } from './Timeline';

const SUGGESTIONS = ['Is my car ready?', 'YES', 'STOP', 'START'];

export function TextTab({ dealership, customer, deliveries }: TabProps): ReactElement {
  const [ownTexts, setOwnTexts] = useState<TimelineItem[]>([]);
  const acknowledgedIds = useRef(new Set<string>());

  // As with a real handset, a text counts as delivered once this phone has it.
  useEffect(() => {
    const ids = acknowledgedIds.current;
    for (const { id } of deliveries.filter((delivery) => !ids.has(delivery.id))) {
      ids.add(id);
      sendReceipt(id).catch(() => ids.delete(id));
    }
  }, [deliveries]);

  async function sendOwnText(body: string, file?: File): Promise<void> {
    const sortKey = Date.now();
    await sendText({ from: customer.phone, to: dealership.dealershipNumber, body }, file);
    const content = file?.type.startsWith('image/')
      ? { body, photoUrls: [URL.createObjectURL(file)] }
      : { body: [file?.name, body].filter(Boolean).join('\n') };
    setOwnTexts((texts) => [...texts, { ...content, isOwn: true, sortKey }]);
  }

  return (
    <>
      <ContactHeader name={dealership.name} address={formatPhoneNumber(dealership.dealershipNumber)} />
      <Timeline
        items={[...ownTexts, ...deliveries.map(convertDelivery)]}
        emptyState={
          <EmptyState icon="message-text" title="Text the dealership">
            Your text or photo shows in the staff inbox at once, and replies come back here.
          </EmptyState>
        }
      />
      <Composer label="Text message" suggestions={SUGGESTIONS} canAttach onSend={sendOwnText} />
    </>
  );
}
