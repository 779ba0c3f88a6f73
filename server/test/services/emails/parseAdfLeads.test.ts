import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAdfLeads } from '../../../src/services/emails/parseAdfLeads.ts';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };
const EMAIL_ELEMENT = '<email>dana@example.com</email>';

function createProspect(contact, comments = '') {
  return `<prospect><customer><contact>${contact}</contact><comments>${comments}</comments></customer></prospect>`;
}

function parseProspect(contact, comments) {
  return parseAdfLeads(`<adf>${createProspect(contact, comments)}</adf>`)[0];
}

describe('parseAdfLeads', () => {
  it('returns one lead per prospect', () => {
    const prospects = [createProspect(EMAIL_ELEMENT), createProspect('<phone>3125550188</phone>')];

    expect(parseAdfLeads(`<ADF>${prospects.join('')}</ADF>`)).toMatchObject([
      { email: 'dana@example.com' },
      { phone: '+13125550188' },
    ]);
  });

  it('prefers the mobile number', () => {
    const lead = parseProspect(
      '<phone type="voice">3125550101</phone><phone type="cellphone">3125550102</phone>',
    );

    expect(lead.phone).toBe('+13125550102');
  });

  it.each([
    ['an unescaped "<"', 'Budget < $30k', 'Budget < $30k'],
    ['CDATA', '<![CDATA[Budget < $30k & up]]>', 'Budget < $30k & up'],
    ['only digits', '004352', '004352'],
  ])('reads a comment with %s', (_description, comments, expectedComments) => {
    expect(parseProspect(EMAIL_ELEMENT, comments).comments).toBe(expectedComments);
  });

  it.each([
    ['ordinary text', 'Do you accept <adf> leads?'],
    ['a prospect with no way to reply', `<adf>${createProspect('<name>Dana</name>')}</adf>`],
  ])('returns no lead for %s', (_description, text) => {
    expect(parseAdfLeads(text)).toEqual([]);
  });

  it('returns any escaped comment unchanged', () => {
    const comments = fc.string({
      unit: fc.oneof(
        fc.constantFrom('<', '>', '&', '&amp;', '\n', '0'),
        fc.string({ unit: 'grapheme', maxLength: 2 }),
      ),
    });

    fc.assert(
      fc.property(comments, (comment) => {
        const escapedComment = comment.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

        expect(parseProspect(EMAIL_ELEMENT, escapedComment).comments).toBe(comment.trim());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns only leads with a contact, however the document is damaged', () => {
    const document = `<adf>${createProspect(`<name part="first">Dana</name>${EMAIL_ELEMENT}`, 'Hello')}</adf>`;
    const insertions = fc.oneof(
      fc.string(),
      fc.constantFrom('<', '</', '<!--', '<![CDATA[', '<?', '<__proto__>', '<!DOCTYPE a [', '&#0;', '"'),
    );
    const edits = fc.array(fc.tuple(fc.nat(document.length), fc.nat(12), insertions), { maxLength: 5 });

    fc.assert(
      fc.property(edits, (editList) => {
        const damagedDocument = editList.reduce(
          (text, [index, deleteCount, insertion]) =>
            text.slice(0, index) + insertion + text.slice(index + deleteCount),
          document,
        );

        expect(parseAdfLeads(damagedDocument).filter((lead) => !lead.email && !lead.phone)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
