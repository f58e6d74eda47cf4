import { parseGrade, parseScale, shortenKitName } from '@/domain/kitFields';

test.each([
  ['High Grade', 'HG'],
  ['hg', 'HG'],
  ['HGUC', 'HG'],
  ['ＨＧ', 'HG'],
  ['1/144 RG', 'RG'],
  ['MGEX', 'MG'],
  ['Perfect Grade', 'PG'],
  ['Super-Deformed', 'SD'],
  ['Entry Grade', 'Other'],
  ['1/144', 'Other'],
  ['', 'Other'],
])('parseGrade reads %j as %s', (text, expected) => {
  expect(parseGrade(text)).toBe(expected);
});

test.each([
  ['1:144', '1/144'],
  [' 1 / 100 ', '1/100'],
  ['28 mm', '28 mm'],
  ['Non', null],
  ['None', null],
  ['No', null],
  ['Non-scale (SD)', null],
  ['', null],
])('parseScale reads %j as %j', (text, expected) => {
  expect(parseScale(text)).toBe(expected);
});

describe('shortenKitName', () => {
  test('keeps a name of 80 characters', () => {
    expect(shortenKitName('a'.repeat(80))).toEqual({ name: 'a'.repeat(80), isShortened: false });
  });

  test('shortens a name of 81 characters', () => {
    expect(shortenKitName('a'.repeat(81))).toEqual({
      name: `${'a'.repeat(79)}…`,
      isShortened: true,
    });
  });

  test('collapses whitespace and control characters', () => {
    expect(shortenKitName(' Red\n Robot\u0000')).toEqual({ name: 'Red Robot', isShortened: false });
  });

  test('does not split a surrogate pair', () => {
    expect(shortenKitName('🤖'.repeat(81)).name).toBe(`${'🤖'.repeat(79)}…`);
  });
});
