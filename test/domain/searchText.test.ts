import fc from 'fast-check';

import { createSearchMatcher, normalizeSearchText } from '@/domain/searchText';

function isMatch(query: string, name: string) {
  return createSearchMatcher(query)(normalizeSearchText(name));
}

test.each([
  ["char's", 'Char’s Zaku'],
  ['chars', "Char's Zaku"],
  ['ＺＡＫＵ', 'Zaku'],
  ['lfrith', 'Lfríth'],
  ['custom zaku', 'Zaku Custom'],
  ['nu', 'ν Gundam'],
  ['hi-ν', 'Hi-Nu Gundam'],
  ['zz', 'ΖΖ Gundam'],
  ['zaku 2', 'Zaku Ⅱ'],
  ['zaku ii', 'Zaku 2'],
  ['mk2', 'Mk-II'],
  ['vi', 'Vidar'],
  ['rx782', 'RX-78-2'],
  ['rx-78-2', 'RX782'],
  ['cannon', 'Guncannon'],
  ['バエル', 'ガンダムバエル'],
  ['ｶﾞﾝﾀﾞﾑ', 'ガンダム'],
  ['がんだむ', 'HGガンダム'],
  ['', 'Zaku'],
])('%j finds %j', (query, name) => {
  expect(isMatch(query, name)).toBe(true);
});

test.each([
  ['zaku red', 'Zaku Custom'],
  ['nu', 'Unicorn Unit'],
  ['zaku 3', 'Zaku II'],
  ['rx783', 'RX-78-2'],
  ['ザク', 'ガンダム'],
])('%j does not find %j', (query, name) => {
  expect(isMatch(query, name)).toBe(false);
});

test('every name finds itself', () => {
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), name => isMatch(name, name)));
});
