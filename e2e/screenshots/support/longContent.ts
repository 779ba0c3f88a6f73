import type { Customer } from '../../../src/api/generated';
import { scene } from './scene';

/** 60 characters. */
export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Barca';
export const LONG_NAME_PHONE = '+13125550191';
export const LONG_TEXT = 'The noise starts at about 40 mph and gets louder when I turn left. '
  .repeat(25)
  .slice(0, 1600);
const EMOJI_NAME = 'Zoë 🚗💨 O’Neil';

/** A scene with a long dealership name, and customers with a long name, an emoji name and no name. */
export const longContentScene = scene.extend<{ longNameCustomer: Customer }>({
  dealershipFields: { name: 'Lakeside Chrysler Dodge Jeep Ram Fiat of North Chicagoland' },

  longNameCustomer: [
    async ({ requestAsManager, simulator }, provide) => {
      const customer = await requestAsManager<Customer>('POST', '/customers', {
        name: LONG_NAME,
        phones: [LONG_NAME_PHONE, '+442079460958'],
        emails: ['maximiliana.wolfeschlegelsteinhausen@bergerdorff-logistics.example'],
      });
      await requestAsManager('POST', `/customers/${customer.id}/vehicles`, {
        year: 2024,
        make: 'Mercedes-Benz',
        model: 'Sprinter 3500XD High Roof Extended Cargo',
        mileage: 1_999_999,
      });
      await requestAsManager('POST', '/customers', { name: EMOJI_NAME, phones: ['+13125550192'] });
      await simulator.sendText('+13125550193', `https://example.com/${'tracking'.repeat(12)}`);
      await simulator.sendText('+13125550192', '👍🏽🎉🚗');
      await simulator.sendText(LONG_NAME_PHONE, LONG_TEXT);
      await provide(customer);
    },
    { auto: true },
  ],
});
