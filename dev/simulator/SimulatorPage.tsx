import { useState, type ReactElement } from 'react';
import { normalizePhoneNumber } from '../../src/utils/phoneNumbers';
import { ErrorMessage, Icon } from './controls';
import { CustomerForm, KNOWN_CUSTOMER } from './CustomerForm';
import { CustomerPhone } from './CustomerPhone';
import { usePolling } from './hooks';
import { PhoneFrame } from './PhoneFrame';
import { listDeliveries, type Dealership } from './simulatorApi';
import { APP_URL, OtherPhones, StaffLogins, StaffMailbox } from './SidebarPanels';

/** What the customer sent is not kept across a reload, so earlier replies are hidden too. */
const PAGE_LOADED_AT = new Date().toISOString();

export function SimulatorPage({ dealership }: { dealership: Dealership }): ReactElement {
  const [customer, setCustomer] = useState(KNOWN_CUSTOMER);
  const { data = [], hasFailed } = usePolling(listDeliveries);
  const deliveries = data.filter(({ sentAt }) => sentAt === undefined || sentAt >= PAGE_LOADED_AT);
  const phone = normalizePhoneNumber(customer.phone) ?? customer.phone;
  const email = customer.email.trim().toLowerCase();

  return (
    <div className="page">
      <aside className="sidebar">
        <header>
          <span className="tile">
            <Icon name="room-service" />
          </span>
          <div>
            <h1>Lanebell</h1>
            <p>Simulator</p>
          </div>
        </header>
        <p>
          Sign in on the staff phone, then call, text, email or chat as the customer. Nothing leaves this
          computer.
        </p>
        <ErrorMessage message={hasFailed ? 'The dev server is not responding. Reconnecting…' : null} />
        <StaffLogins dealership={dealership} />
        <OtherPhones deliveries={deliveries} customerPhone={phone} />
        <StaffMailbox deliveries={deliveries} />
        <CustomerForm customer={customer} onChange={setCustomer} />
      </aside>
      <main className="stage">
        <PhoneFrame title="Staff phone" subtitle={dealership.name}>
          <iframe title="Lanebell app" name="app" src={APP_URL} allow="microphone; clipboard-write" />
        </PhoneFrame>
        <PhoneFrame title="Customer phone" subtitle={customer.name}>
          <CustomerPhone
            key={`${phone} ${email}`}
            dealership={dealership}
            customer={{ name: customer.name, phone, email }}
            deliveries={deliveries.filter(({ to }) => to === phone || to === email)}
          />
        </PhoneFrame>
      </main>
    </div>
  );
}
