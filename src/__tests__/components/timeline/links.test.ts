import { splitAtLinks } from '../../../components/timeline/links';

it.each([
  ['See https://lakeside.example.com/ro?id=4.', ['https://lakeside.example.com/ro?id=4']],
  ['Go to example.com/hours', ['https://example.com/hours']],
  ['Write to sam@example.com', ['mailto:sam@example.com']],
  ['file:///private/photo.jpg and lanebell://sign-in', []],
  ['Both come to $486.50.', []],
])('finds the links in %j', (text, expectedUrls) => {
  expect(splitAtLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

it('keeps every character of the text', () => {
  const text = '¡Hola! 👋🏽\n\nexample.com, (sam@example.com) <b>';

  const segments = splitAtLinks(text);

  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});
