import { parseForKit, summarize } from './summarize';

const HEADER = 'Section,Runner,Part,Quantity\n';
const ORDER_HEADER = 'Order,Section,Runner,Part\n';

test.each([
  ['a header', `${HEADER}Body,A,3,1\nBody,PC-002,2,2`],
  ['other column names and order', 'Qty;Part No.;Sprue;Section\n;3;a;Body\n2;2;pc-002;body'],
  ['a title', `My kit\n\n${HEADER}Body,A,3,1\n,,,\nBody,PC-002,2,2`],
  ['merged section cells', `${HEADER}Body,A,3,1\n,PC-002,2,2`],
  ['a section on a row of its own', `${HEADER}Body,,,\n,A,③,\n,PC-002,2.0,x2`],
  ['labels in the part column', 'Section\tParts\nBody\tA-3, PC-002-2 x2'],
  ['tabs and no header', 'Body\tA\t3\t1\nBody\tPC-002\t2\t2'],
  ['commas, an order and no header', '1,Body,A,3,1\n1,Body,PC-002,2,2'],
  ['labels and no header', 'Body\tA-3\nBody\tPC-002-2\t2'],
])('reads a table with %s', (_, text) => {
  expect(summarize(text)).toEqual(['Body: A-3 PC-2×2']);
});

test.each(['A\t3\t2', 'A-3\t2', 'Runner,Part,Qty\nA,3,2'])(
  'reads %j as one unnamed section',
  text => {
    expect(summarize(text)).toEqual(['A-3×2']);
  },
);

test('orders sections by the order column', () => {
  expect(summarize(`${ORDER_HEADER}10,Head,A,1\n2,Body,A,2\n10,Head,B,1`)).toEqual([
    'Body: A-2',
    'Head: A-1 B-1',
  ]);
});

test('tells sections of one name apart by the order column', () => {
  expect(summarize(`${ORDER_HEADER}1,Gun,A,1\n2,Gun,A,2`)).toEqual(['Gun: A-1', 'Gun: A-2']);
});

test('tells sections of one name apart as separate blocks', () => {
  expect(summarize(`${HEADER}Gun,A,1\nHead,B,1\nGun,A,2`)).toEqual([
    'Gun: A-1',
    'Head: B-1',
    'Gun: A-2',
  ]);
});

test('gathers the sections of a sheet sorted by runner', () => {
  expect(summarize(`${HEADER}Gun,A,1\nHead,A,2\nGun,B,1`)).toEqual(['Gun: A-1 B-1', 'Head: A-2']);
});

test('keeps a section whole when its first order cell is blank', () => {
  expect(summarize(`${ORDER_HEADER},Head,A,1\n2,Head,B,1\n1,Body,A,2`)).toEqual([
    'Body: A-2',
    'Head: A-1 B-1',
  ]);
});

test('reads full-width digits in the order column', () => {
  expect(summarize(`${ORDER_HEADER}１,Gun,A,1\n1,Gun,A,2`)).toEqual(['Gun: A-1 A-2']);
});

test('reports an order that is not a number', () => {
  expect(summarize(`${ORDER_HEADER}#REF!,Gun,A,1`)).toEqual(['2: “#REF!” is not an order number.']);
});

test('reports a section without parts', () => {
  expect(parseForKit(`${HEADER}Body,A,1\nJoin,,,`).emptySections).toEqual([
    { name: 'Join', lineNumber: 3 },
  ]);
});

test('reports the lines above the header', () => {
  expect(parseForKit(`My kit\n${HEADER}Body,A,1`).skippedTitles).toEqual(['My kit']);
});

test.each([
  ['Body,A,,1', 'has no part number'],
  ['Body,,3,1', 'has no runner'],
  ['Body,?,3,1', 'is not a runner code'],
  ['Body,A,3,1.5', 'is not a quantity'],
  ['Body,A,3,100', 'quantity from 1 to 99'],
  ['Body,A,3,4,1', 'more cells'],
  ['"Body,A,3,1', 'quotation mark'],
])('reports the row %j', (row, cause) => {
  expect(parseForKit(HEADER + row)).toMatchObject({
    sections: [],
    problems: [{ lineNumber: 2, message: expect.stringContaining(cause) }],
  });
});
