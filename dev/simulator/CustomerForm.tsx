import type { ReactElement } from 'react';
import { Icon } from './controls';
import type { Customer } from './simulatorApi';

/** A seeded customer with a vehicle and an open repair order. */
export const KNOWN_CUSTOMER: Customer = {
  name: 'Marcus Bell',
  phone: '(312) 555-0117',
  email: 'marcus.bell@example.com',
};

const FIELDS = [
  { key: 'name', label: 'Customer name', icon: 'account-outline' },
  { key: 'phone', label: 'Customer number', icon: 'cellphone' },
  { key: 'email', label: 'Customer email', icon: 'email-outline' },
] as const;

interface Props {
  customer: Customer;
  onChange: (customer: Customer) => void;
}

export function CustomerForm({ customer, onChange }: Props): ReactElement {
  const isKnown = customer === KNOWN_CUSTOMER;
  return (
    <section>
      <div className="section-title">
        <h2>Customer</h2>
        <button onClick={() => onChange(isKnown ? createNewCustomer() : KNOWN_CUSTOMER)}>
          {isKnown ? 'Be someone new' : `Be ${KNOWN_CUSTOMER.name}`}
        </button>
      </div>
      <div className="panel">
        {FIELDS.map(({ key, label, icon }) => (
          <label key={key} className="panel-row">
            <Icon name={icon} />
            <input
              aria-label={label}
              placeholder={label}
              value={customer[key]}
              onChange={(event) => onChange({ ...customer, [key]: event.target.value })}
            />
          </label>
        ))}
      </div>
    </section>
  );
}

/** 555-0100 to 555-0199 are reserved for fiction. */
function createNewCustomer(): Customer {
  const suffix = String(Math.floor(Math.random() * 100)).padStart(2, '0');
  return { name: 'Riley Avery', phone: `(872) 555-01${suffix}`, email: `riley.avery${suffix}@example.com` };
}
