import { describe, expect, it } from 'vitest';
import { findBestMatch, findUnmatchedClauses } from '../../../src/services/search/findBestMatch.ts';
import { allowNameTypos, parseSearchQuery } from '../../../src/services/search/searchQuery.ts';

/** Returns the excerpt with each highlight in brackets. */
function highlightMatch(text, query) {
  const { excerpt, highlights } = findBestMatch([{ field: 'message', text }], parseSearchQuery(query)).match;
  return highlights.reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
    excerpt,
  );
}

function matchesWithTypos(field, text, query) {
  return findUnmatchedClauses([{ field, text }], allowNameTypos(parseSearchQuery(query))).length === 0;
}

describe('findBestMatch', () => {
  it.each([
    ['Lucía Herrera', 'LUCIA', '[Lucía] Herrera'],
    ['Lucia Herrera', 'lucía', '[Lucia] Herrera'],
    ['Rene\u0301e', 'rene', '[Rene\u0301]e'],
    ['Søren Łukasz', 'soren luk', '[Søren] [Łuk]asz'],
    ['Nguyễn Đức', 'nguyen duc', '[Nguyễn] [Đức]'],
  ])('ignores case and accents: %s by %s', (text, query, expected) => {
    expect(highlightMatch(text, query)).toBe(expected);
  });

  it.each([
    ['Pat O’Brien', "o'brien", 'Pat [O’Brien]'],
    ['Pat O’Brien', 'obrien', 'Pat [O’Brien]'],
    ['Pat O’Brien', 'brien', 'Pat O’[Brien]'],
    ['my CRV', 'cr-v', 'my [CRV]'],
    ['pads, rotors', 'pads/rotors', '[pads], [rotors]'],
  ])('ignores punctuation: %s by %s', (text, query, expected) => {
    expect(highlightMatch(text, query)).toBe(expected);
  });

  it.each([
    ['Замена масла', 'МАСЛ', 'Замена [масл]а'],
    ['أريد تغيير الزيت', 'تغيير', 'أريد [تغيير] الزيت'],
    ['我想预约换机油服务', '换机油', '我想预约[换机油]服务'],
    ['我想换油', '油', '我想换[油]'],
    ['ブレーキを点検して', 'ブレーキ', '[ブレーキ]を点検して'],
    ['อยากเปลี่ยนยางรถ', 'ยาง', 'อยากเปลี่ยน[ยาง]รถ'],
    ['브레이크가 이상해요', '브레이크', '[브레이크]가 이상해요'],
    ['Thanks 👍', '👍', 'Thanks [👍]'],
  ])('matches in any script: %s by %s', (text, query, expected) => {
    expect(highlightMatch(text, query)).toBe(expected);
  });

  it.each([
    '+13125550117',
    '1 (312) 555-0117',
    '312.555.0117',
    '312 555 0117',
    '\u202a+1 312‑555‑0117\u202c',
  ])('matches a phone number typed as %s', (query) => {
    expect(highlightMatch('(312) 555-0117', query)).toBe('([312) 555-0117]');
  });

  it.each([
    ['(312) 555-0117', '0117', '(312) 555-[0117]'],
    ['1HGCM82633A004352', '4352', '1HGCM82633A00[4352]'],
    ['1HGCM82633A004352', '3a004352', '1HGCM8263[3A004352]'],
    ['R10442', '#10442', 'R[10442]'],
  ])('matches the ending of %s by %s', (text, query, expected) => {
    expect(highlightMatch(text, query)).toBe(expected);
  });

  it.each(['RO 10442', 'ro#10442', 'RO10442', 'RO: R10442'])('ignores the label in %s', (query) => {
    expect(matchesWithTypos('repairOrder', 'R10442', query)).toBe(true);
  });

  it('matches a number with a country code after a name', () => {
    expect(matchesWithTypos('message', 'Marcus, (312) 555-0117', 'marcus +13125550117')).toBe(true);
  });

  it.each([
    ['credit voucher', 'CR-V'],
    ['for 150 dollars', 'F-150'],
  ])('does not treat the words before a hyphen as prefixes: %s by %s', (text, query) => {
    expect(matchesWithTypos('message', text, query)).toBe(false);
  });

  it('starts the excerpt of a long text shortly before the match', () => {
    const text = 'Hello,\n\nthe insurer told me that my claim number is 4352-118, thanks';

    expect(highlightMatch(text, '4352')).toBe('…my claim number is [4352]-118, thanks');
  });

  it('prefers the text that matches the most words', () => {
    const texts = [
      { field: 'message', text: 'The pads are in stock', messageId: 'newer' },
      { field: 'message', text: 'Pads and rotors are worn', messageId: 'older' },
    ];

    expect(findBestMatch(texts, parseSearchQuery('pads rotors')).match.messageId).toBe('older');
  });
});

describe('allowNameTypos', () => {
  it.each(['markus', 'marcs', 'marccus', 'mracus', 'narcus', 'marcuss', 'marcsu bell'])(
    'matches Marcus Bell by %s',
    (query) => {
      expect(matchesWithTypos('name', 'Marcus Bell', query)).toBe(true);
    },
  );

  it('does not match a name two edits away', () => {
    expect(matchesWithTypos('name', 'Marcus Bell', 'markos')).toBe(false);
  });

  it('does not apply to message text', () => {
    expect(matchesWithTypos('message', 'rotors', 'rotars')).toBe(false);
  });
});
