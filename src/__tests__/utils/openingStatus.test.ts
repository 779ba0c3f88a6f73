import { formatOpeningStatus } from '../../utils/openingStatus';
import { buildDealership } from '../support/factories';

describe('formatOpeningStatus', () => {
  it.each([
    ['2027-01-08T07:29-06:00', 'Opens at 7:30\u00a0AM'],
    ['2027-01-08T07:30-06:00', 'Open until 6\u00a0PM'],
    ['2027-01-08T18:00-06:00', 'Opens Mon 7:30\u00a0AM'],
  ])('at %s in Chicago gives "%s"', (instant, expected) => {
    expect(formatOpeningStatus(buildDealership(), Date.parse(instant))).toBe(expected);
  });

  it('skips a holiday', () => {
    const dealership = buildDealership({ holidays: [{ date: '2027-01-11', name: 'Inventory day' }] });

    expect(formatOpeningStatus(dealership, Date.parse('2027-01-11T10:00-06:00'))).toBe(
      'Opens Tue 7:30\u00a0AM',
    );
  });
});
