import { useState, type ReactElement } from 'react';
import { formatPhoneNumber } from '../../src/utils/phoneNumbers';
import { CallButton, ErrorMessage, Icon } from './controls';
import { useRequest } from './hooks';
import { startCall } from './simulatorApi';
import type { TabProps } from './tabProps';

interface Props extends Omit<TabProps, 'deliveries'> {
  onCallStarted: (callId: string) => void;
}

export function CallTab({ dealership, customer, onCallStarted }: Props): ReactElement {
  const [isNumberHidden, setIsNumberHidden] = useState(false);
  const { errorMessage, runRequest } = useRequest();

  async function callDealership(): Promise<void> {
    onCallStarted(await startCall(isNumberHidden ? null : customer.phone, dealership.dealershipNumber));
  }

  return (
    <div className="dialer">
      <div className="callee">
        <span className="tile">
          <Icon name="car" />
        </span>
        <h3>{dealership.name}</h3>
        <p>{formatPhoneNumber(dealership.dealershipNumber)}</p>
      </div>
      <div className="card">
        <p className="card-row">
          <span className="tile">
            <Icon name="creation" />
          </span>
          In business hours the staff phone rings first. The AI answers overflow and after-hours calls.
        </p>
        <label className="card-row">
          <span className="tile">
            <Icon name="incognito" />
          </span>
          Hide my number
          <input
            type="checkbox"
            role="switch"
            checked={isNumberHidden}
            onChange={(event) => setIsNumberHidden(event.target.checked)}
          />
        </label>
      </div>
      <ErrorMessage message={errorMessage} />
      <CallButton icon="phone" label="Call" variant="accept" onPress={() => runRequest(callDealership)} />
    </div>
  );
}
