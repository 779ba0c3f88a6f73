import { describe, expect, it } from 'vitest';
import { parseMime } from '../../../src/channels/smtp/mime.ts';

describe('the text of an HTML message', () => {
  it.each([
    [
      'drops the title, styles, scripts and images',
      '<title>Page</title><style>p{}</style><script>x()</script><img src="a.gif"><p>Hi</p>',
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
  ])('%s', async (_description, html, expectedText) => {
    const mail = await parseMime(Buffer.from(`Content-Type: text/html\n\n${html}`));

    expect(mail.text).toBe(expectedText);
  });
});
