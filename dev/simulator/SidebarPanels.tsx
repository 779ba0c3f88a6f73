import { useState, type ReactElement } from 'react';
import { formatPhoneNumber } from '../../src/utils/phoneNumbers';
import { ErrorMessage, Icon } from './controls';
import { useRequest } from './hooks';
import { endCall, sendTurn, type Dealership, type Delivery } from './simulatorApi';

export function StaffLogins({ dealership }: { dealership: Dealership }): ReactElement {
  const [copiedLabel, setCopiedLabel] = useState<string | null>(null);
  const findEmail = (role: string): string =>
    dealership.staff.find((member) => member.role === role)?.email ?? '';
  const valuesByLabel = {
    Manager: findEmail('manager'),
    Advisor: findEmail('advisor'),
    Password: dealership.password,
  };

  return (
    <section>
      <div className="section-title">
        <h2>Test logins</h2>
      </div>
      <div className="panel">
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <button
            key={label}
            className="panel-row"
            title="Copy"
            onClick={() => void navigator.clipboard.writeText(value).then(() => setCopiedLabel(label))}
          >
            <small>{label}</small>
            <span>{value}</span>
            <Icon name={copiedLabel === label ? 'check' : 'content-copy'} />
          </button>
        ))}
      </div>
    </section>
  );
}

/** Calls to any number but the simulated customer's: a staff mobile, the desk, or another customer. */
export function OtherPhones({
  deliveries,
  customerPhone,
}: {
  deliveries: Delivery[];
  customerPhone: string;
}): ReactElement {
  const calls = deliveries.filter(
    ({ callState, to }) => callState && callState !== 'ended' && to !== customerPhone,
  );
  return (
    <section aria-label="Other phones">
      <div className="section-title">
        <h2>Other phones</h2>
      </div>
      <div className="panel" aria-live="polite">
        {calls.length === 0 && (
          <p className="panel-note">A staff mobile rings here first when you tap Call back.</p>
        )}
        {calls.map((call) => (
          <DialedCall key={call.id} call={call} />
        ))}
      </div>
    </section>
  );
}

function DialedCall({ call }: { call: Delivery }): ReactElement {
  const { errorMessage, runRequest } = useRequest();
  const isRinging = call.callState === 'ringing';
  return (
    <div className="dialed-call" data-ringing={isRinging}>
      <strong>
        {formatPhoneNumber(call.to)} is {isRinging ? 'ringing' : 'on the call'}
      </strong>
      <p>Caller ID {formatPhoneNumber(call.from)}</p>
      <div>
        {isRinging && (
          <button data-variant="accept" onClick={() => runRequest(() => sendTurn(call.id, { digit: '1' }))}>
            Answer and press 1
          </button>
        )}
        <button data-variant="end" onClick={() => runRequest(() => endCall(call.id))}>
          {isRinging ? 'Decline' : 'Hang up'}
        </button>
      </div>
      <ErrorMessage message={errorMessage} />
    </div>
  );
}

/** The latest of the server's own emails, such as an invite or a sign-in link. */
export function StaffMailbox({ deliveries }: { deliveries: Delivery[] }): ReactElement | null {
  const email = deliveries.findLast(
    ({ channel, from }) => channel === 'email' && from.startsWith('no-reply@'),
  );
  if (!email) return null;

  const linkUrl = /https?:\/\/\S+/.exec(email.body)?.[0];
  return (
    <section>
      <div className="section-title">
        <h2>Staff mailbox</h2>
        {linkUrl && (
          <a href={linkUrl} target="_blank" rel="noreferrer">
            Open link
          </a>
        )}
      </div>
      <p className="panel panel-note">
        <strong>{email.subject}</strong>
        To {email.to}
      </p>
    </section>
  );
}
