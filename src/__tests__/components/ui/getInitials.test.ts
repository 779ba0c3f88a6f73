import { getInitials } from '../../../components/ui';

describe('getInitials', () => {
  it.each([
    ['Marcus Bell', 'MB'],
    ['maría de los Ángeles', 'MÁ'],
    ['Cher', 'C'],
    ['🚗 Sam (fleet)', 'SF'],
    [null, ''],
  ])('abbreviates %s as "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
