import * as fc from 'fast-check';
import { foldForSearch, matchesSearch, nameKey, tidyLine, tidyText } from '@/shared/lib/text';
import { SEEDED } from '../support/seeded';

test.each([
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['ΚΑΦΈΣ', 'καφεσ'],
  ['İstanbul halı', 'istanbul HALI'],
  ['Ёлка', 'елка'],
  ['Bàn ghế đẹp', 'dep ghe'],
  ['كِتَاب', 'كتاب'],
  ['Ｌａｍｐ', 'lamp'],
  ['책상', '채'],
])('%s is found by %s', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
  expect(matchesSearch(text, `${query} zzz`)).toBe(false);
});

test('space names are the same whatever their case, spacing or Unicode form, but accents count', () => {
  expect(nameKey('  Cafe\u0301   CORNER ')).toBe(nameKey('café corner'));
  expect(nameKey('café')).not.toBe(nameKey('cafe'));
});

test('pasted text loses what cannot be stored or seen', () => {
  expect(tidyLine(' Old\0\tblender\r\n2 \ud83d')).toBe('Old blender 2');
  expect(tidyText('one\r\ntwo 👩‍👧')).toBe('one\ntwo 👩‍👧');
  expect(tidyLine('\u200b \u00a0')).toBe('');
});

test('tidying is stable, and any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const tidy = tidyLine(text);
      expect(tidyLine(tidy)).toBe(tidy);
      expect(matchesSearch(tidy, tidy)).toBe(true);
      expect(foldForSearch(tidy)).not.toContain('\n');
    }),
    { ...SEEDED, numRuns: 500 },
  );
});
