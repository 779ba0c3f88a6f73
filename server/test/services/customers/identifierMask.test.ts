import { expect, it } from 'vitest';
import { buildIdentifierPatterns, createMask } from '../../../src/services/customers/identifierMask.ts';

const IDENTIFIERS = {
  name: 'Lucía de la Peña',
  phones: ['+13125550117', '+442079460018'],
  emails: ['lucia.pena+car@example.com'],
  vins: ['1HGCM82633A004352'],
  roNumbers: ['R10442'],
};

function maskText(text, identifiers = {}) {
  return createMask(buildIdentifierPatterns({ ...IDENTIFIERS, ...identifiers }))(text);
}

it.each([
  'Lucía de la Peña',
  'LUCIA',
  'pena',
  '+13125550117',
  '(312) 555-0117',
  '1-312-555-0117',
  '3 1 2, 5 5 5, 0 1 1 7',
  '555.0117',
  '020 7946 0018',
  'Lucia.Pena+car@example.com',
  '1hg cm826 33a004352',
  '3A004352',
  'r10442',
])('masks "%s"', (identifier) => {
  expect(maskText(`About ${identifier}, thanks`)).toBe('About [removed], thanks');
});

it.each([
  'Luciana is here',
  'el cambio de la batería',
  'Call (312) 555-0118',
  'Order R104421',
  'A penalty 👍',
])('leaves "%s" unchanged', (text) => {
  expect(maskText(text)).toBe(text);
});

it('masks an order number that is joined to its label', () => {
  expect(maskText('About RO10442', { roNumbers: ['10442'] })).toBe('About RO[removed]');
});

it('masks an order number that starts with another', () => {
  expect(maskText('R104421 and R10442', { roNumbers: ['R10442', 'R104421'] })).toBe(
    '[removed] and [removed]',
  );
});

it('masks a name in a script without spaces', () => {
  expect(maskText('我是王伟谢谢', { name: '王伟' })).toBe('我是[removed]谢谢');
});

it('reads the punctuation of a name as text', () => {
  expect(maskText('Ask Mary-Jo (Fleet) *', { name: 'Mary-Jo (Fleet) *' })).toBe('Ask [removed]');
});

it('changes nothing for a customer without identifiers', () => {
  expect(maskText('Hello', { name: null, phones: [], emails: [], vins: [], roNumbers: [] })).toBe('Hello');
});
