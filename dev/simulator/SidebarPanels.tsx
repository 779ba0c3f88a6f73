import { useState, type ReactElement } from 'react';
import { formatPhoneNumber } from '../../src/utils/phoneNumbers';
import { extractAppLink } from '../fakes/links';
import { ErrorMessage, Icon } from './controls';
import { useRequest } from './hooks';
import { endCall, sendTurn, type Dealership, type Delivery } from './simulatorApi';

/** The page in the staff phone's frame, which is named `app`. */
export const APP_URL = '/?insets=44,22';

const MAILBOX_SIZE = 3;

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
        <a href={`${APP_URL}&alerts=scripted`} target="app">
          Play sample alerts
        </a>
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

/** The newest of the server's own emails: invites, sign-in links and alerts. */
export function StaffMailbox({ deliveries }: { deliveries: Delivery[] }): ReactElement | null {
  const emails = deliveries
    .filter(({ channel, from }) => channel === 'email' && from.startsWith('no-reply@'))
    .slice(-MAILBOX_SIZE)
    .reverse();
  if (emails.length === 0) return null;

  return (
    <section aria-label="Staff mailbox">
      <div className="section-title">
        <h2>Staff mailbox</h2>
      </div>
      <div className="panel">
        {emails.map(({ id, subject, to, body }) => (
          <p key={id} className="panel-note">
            <strong>{subject}</strong>
            To {to}
            <a href={`${APP_URL}#${extractAppLink(body)}`} target="app">
              Open on the staff phone
            </a>
          </p>
        ))}
      </div>
    </section>
  );
}
