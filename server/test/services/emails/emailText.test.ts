import { describe, expect, it } from 'vitest';
import { convertHtmlToText, splitQuotedText } from '../../../src/services/emails/emailText.ts';

describe('convertHtmlToText', () => {
  it.each([
    [
      'drops styles, scripts and images',
      '<style>p{}</style><script>x()</script><img src="a.gif"><p>Hi</p>',
      'Hi',
    ],
    [
      'keeps the target of a link',
      '<a href="https://example.com/a">Quote</a>',
      'Quote (https://example.com/a)',
    ],
    [
      'puts each table row on a line',
      '<table><tr><td>Name</td><td>Owen</td></tr><tr><td>Car</td><td>Civic</td></tr></table>',
      'Name Owen \nCar Civic ',
    ],
    ['does not wrap a long paragraph', `<p>${'word '.repeat(40)}end</p>`, `${'word '.repeat(40)}end`],
  ])('%s', (_description, html, expectedText) => {
    expect(convertHtmlToText(html)).toBe(expectedText);
  });
});

describe('splitQuotedText', () => {
  it.each([
    ['Gmail', 'On Fri, Jan 8, 2027 at 9:00 AM Sam <sam@example.com> wrote:\n> It is covered.'],
    ['Outlook', 'From: Sam <sam@example.com>\nSent: Friday\nSubject: Battery\n\nIt is covered.'],
    ['Spanish', 'El vie, 8 ene 2027 a las 9:00, Sam <sam@example.com> escribió:\n> It is covered.'],
  ])('splits off %s history', (_client, quotedText) => {
    expect(splitQuotedText(`Tuesday works.\n\n${quotedText}`)).toEqual({
      body: 'Tuesday works.',
      quotedText,
    });
  });

  it('keeps a signature, which often holds a phone number', () => {
    const text = 'Tuesday works.\n\nRegards,\nPriya\n312-555-0142';

    expect(splitQuotedText(`${text}\n\n> It is covered.`).body).toContain('312-555-0142');
  });

  it('keeps answers between quoted lines together with those lines', () => {
    const text = '> Which day?\nTuesday.\n\n> Which car?\nThe Civic.';

    expect(splitQuotedText(text)).toEqual({ body: text, quotedText: null });
  });

  it('returns the whole text when the parser would backtrack without end', () => {
    const text = `From: ${'1234 from < on at '.repeat(5000)}end`;

    expect(splitQuotedText(text)).toEqual({ body: text, quotedText: null });
  });
});
