import { formatKitDocument, parseKitDocument } from '@/domain/kitArchive/kitDocument';
import { UserFacingError } from '@/domain/UserFacingError';

import { createKitDocument } from './createKitDocument';

const KIT = createKitDocument();

function parseWith(fields: object) {
  return parseKitDocument(JSON.stringify({ formatVersion: 1, ...KIT, ...fields }));
}

test('reads back what it writes', () => {
  expect(parseKitDocument(formatKitDocument(KIT))).toEqual({ kit: KIT, notices: [] });
});

test('writes no field outside the format', () => {
  const kit = {
    ...KIT,
    notes: 'private',
    pages: KIT.pages.map(page => ({ ...page, thumbnailUri: 'private' })),
  };
  expect(formatKitDocument(kit)).not.toContain('private');
});

test('reads a name-only kit after a byte order mark', () => {
  expect(parseKitDocument('\uFEFF{"formatVersion":1,"name":"Robot"}').kit).toMatchObject({
    grade: 'Other',
    scale: null,
    runners: [],
    steps: [],
  });
});

test('understands other spellings of grade and scale', () => {
  expect(parseWith({ grade: 'Master Grade', scale: '1:100' }).kit).toMatchObject({
    grade: 'MG',
    scale: '1/100',
  });
});

test('shortens and numbers long runner codes', () => {
  const { kit } = parseWith({
    runners: [
      { id: 'r1', code: 'PC-001' },
      { id: 'r2', code: 'pc-002' },
    ],
  });
  expect(kit.runners).toMatchObject([
    { code: 'PC1', printedCode: 'PC-001' },
    { code: 'PC2', printedCode: 'PC-002' },
  ]);
});

test('shortens and reports a long name', () => {
  expect(parseWith({ name: 'n'.repeat(81) })).toMatchObject({
    kit: { name: `${'n'.repeat(79)}…` },
    notices: ['The name was shortened to 80 characters.'],
  });
});

test('leaves out and reports an empty section', () => {
  expect(parseWith({ sections: [...KIT.sections, { id: 's2', name: 'Head', order: 2 }] })).toEqual({
    kit: KIT,
    notices: ['Section “Head” has no parts and was left out.'],
  });
});

test('refuses text that is not JSON with a UserFacingError', () => {
  expect(() => parseKitDocument('{"formatVersion":')).toThrow(UserFacingError);
});

test.each([
  ['not a Sprueline kit file', { formatVersion: undefined }],
  ['newer version', { formatVersion: 2, name: null }],
  ['Check name', { name: ' ' }],
  ['Check parts[0].number', { parts: [{ id: 'p1', runnerId: 'r1', number: 100 }] }],
  ['Part “p1” refers to a missing runner “r1”', { runners: [] }],
  [
    'repeats a runner code',
    {
      runners: [
        { id: 'r1', code: 'PC-002' },
        { id: 'r2', code: 'pc-002' },
      ],
    },
  ],
  ['up to 60 runners', { runners: Array(61).fill({}) }],
])('refuses with %j', (message, fields) => {
  expect(() => parseWith(fields)).toThrow(message);
});

test.each(['../a.png', 'pages/../../a.png', '/a.png', '..\\a.png', 'file:///a.png'])(
  'refuses the image path %j',
  imageUri => {
    expect(() => parseWith({ pages: [{ id: 'g1', pageNo: 1, imageUri }] })).toThrow(
      'outside the kit file',
    );
  },
);
