import fc from 'fast-check';

import { BUILD_STATES } from '@/domain/build';
import { formatCollectionCsv } from '@/domain/collectionCsv/formatCollectionCsv';
import {
  type CollectionOptions,
  parseCollectionRows,
} from '@/domain/collectionCsv/parseCollectionRows';
import { readCollectionTable } from '@/domain/collectionCsv/readCollectionTable';
import { GRADES } from '@/domain/kit';

const EMPTY_ENTRY = {
  name: 'Robot',
  grade: null,
  scale: null,
  state: null,
  notes: '',
  startedAt: null,
  completedAt: null,
};

function parseCsv(text: string, options: Partial<CollectionOptions> = {}) {
  const table = readCollectionTable(text);
  return parseCollectionRows(table, { mapping: table.mapping, ...options });
}

function parseDates(texts: string[], options: Partial<CollectionOptions> = {}) {
  return parseCsv(['Name;Completed', ...texts.map(text => `Robot;${text}`)].join('\n'), options);
}

describe('import', () => {
  test('reads a Scalemates export, with repeated rows as copies', () => {
    const row = '"1:144","Robot","Maker","2026-01-15"';
    expect(parseCsv(`"Scale","Title","Brand","Bought on"\n${row}\n${row}`).entries).toEqual(
      [2, 3].map(lineNumber => ({ ...EMPTY_ENTRY, lineNumber, scale: '1/144' })),
    );
  });

  test('reads a personal spreadsheet', () => {
    expect(
      parseCsv('My kits\n\nKit;Grade;Status;Comments\nRobot;HGUC;WIP;Needs decals').entries,
    ).toEqual([
      { ...EMPTY_ENTRY, lineNumber: 4, grade: 'HG', state: 'in_progress', notes: 'Needs decals' },
    ]);
  });

  test('follows the mapping of the user in a file without a header', () => {
    expect(
      parseCsv('MG;Robot\nHG;Tank\n', { mapping: { grade: 0, name: 1 }, hasHeader: false }).entries,
    ).toMatchObject([
      { name: 'Robot', grade: 'MG' },
      { name: 'Tank', grade: 'HG' },
    ]);
  });

  test('ignores a Markdown fence around the table', () => {
    expect(parseCsv('```csv\nName,Grade\nRobot,HG\n```').entries).toMatchObject([
      { name: 'Robot' },
    ]);
  });

  test('takes a completion date without a status as completed', () => {
    expect(parseDates(['2026-01-31']).entries[0]?.state).toBe('completed');
  });

  test.each([
    [',HG', 'no kit name'],
    ['Robot, Red,HG', 'more cells'],
  ])('lists %j as a problem row', (row, cause) => {
    expect(parseCsv(`Name,Grade\n${row}`)).toMatchObject({
      entries: [],
      problems: [{ lineNumber: 2, message: expect.stringContaining(cause) }],
    });
  });

  test.each([
    ['name is shortened', 'n'.repeat(81)],
    ['scale is left out', `Robot,${'1'.repeat(17)}`],
    ['not a known status', 'Robot,,Sold'],
    ['notes are shortened', `Robot,,,${'n'.repeat(2001)}`],
    ['not a date', 'Robot,,,,2026-02-30'],
    ['after the completion date', 'Robot,,,,2026-02-02,2026-02-01'],
    ['completion date is left out', 'Robot,,Paused,,,2026-02-01'],
    ['start date is left out', 'Robot,,Backlog,,2026-02-01'],
  ])('imports a row with the notice %j', (notice, row) => {
    expect(parseCsv(`Name,Scale,Status,Notes,Started,Finished\n${row}`)).toMatchObject({
      entries: [{ lineNumber: 2 }],
      notices: [{ lineNumber: 2, message: expect.stringContaining(notice) }],
    });
  });

  test.each([
    ['empty', '\n,,\n'],
    ['Line 2: A quotation mark', 'Name\n"Robot\nTank'],
  ])('refuses with %j', (message, text) => {
    expect(() => readCollectionTable(text)).toThrow(message);
  });
});

describe('dates', () => {
  test.each([
    '2026-01-31',
    '2026/1/31',
    '2026年1月31日',
    '20260131',
    '46053',
    '31.01.2026',
    '1/31/26',
    '1/31/2026 0:00',
    '31-Jan-26',
    '31st January 2026',
    'Saturday, January 31, 2026',
  ])('reads %j as a day in the device’s time zone', text => {
    expect(parseDates([text]).entries[0]?.completedAt).toBe('2026-01-31T08:00:00.000Z');
  });

  test.each([
    ['13/02/2026', '2026-02-01'],
    ['02/13/2026', '2026-01-02'],
  ])('takes the order of the column from %s', (text, expected) => {
    expect(parseDates(['01/02/2026', text]).entries[0]?.completedAt).toContain(expected);
  });

  test.each([[['01/02/2026']], [['01/02/2026', '13/02/2026', '02/13/2026']]])(
    'reports that %j has no evident order',
    texts => {
      const { ambiguousDate, entries } = parseDates(texts);
      expect([ambiguousDate, entries[0]?.completedAt]).toEqual(['01/02/2026', null]);
    },
  );

  test('follows the order that the user chose', () => {
    expect(parseDates(['01/02/2026'], { dateOrder: 'monthFirst' })).toMatchObject({
      notices: [],
      entries: [{ completedAt: '2026-01-02T08:00:00.000Z' }],
    });
  });
});

describe('export', () => {
  test.each(['=1+1', '+A1', '-A1', '@SUM(A1)', '1/144', '1/12', '00'])('keeps %j as text', name => {
    expect(formatCollectionCsv([{ ...EMPTY_ENTRY, name }])).toContain(`\r\n"'${name}",`);
  });

  test('dates an evening build on its local day', () => {
    expect(
      formatCollectionCsv([{ ...EMPTY_ENTRY, completedAt: '2026-02-01T05:00:00.000Z' }]),
    ).toContain('2026-01-31T21:00');
  });

  test('imports again to the same values', () => {
    const characters = [...'a1/=\'",;-ガ'];
    const fields = fc.record({
      name: fc.string({ unit: fc.constantFrom(...characters), minLength: 1 }),
      grade: fc.constantFrom(...GRADES),
      scale: fc.constantFrom(null, '1/144', '1/12', '28 mm'),
      state: fc.constantFrom(...BUILD_STATES),
      notes: fc
        .string({ unit: fc.constantFrom(...characters, '\n', ' ') })
        .map(text => text.trim()),
      startedAt: fc.constantFrom(null, '2025-07-01T03:04:05.678Z'),
      completedAt: fc.constantFrom(null, '2026-02-01T05:00:00.000Z'),
    });
    const entry = fields.map(({ startedAt, completedAt, ...kit }) => ({
      ...kit,
      startedAt: kit.state === 'backlog' ? null : startedAt,
      completedAt: kit.state === 'completed' ? completedAt : null,
    }));
    fc.assert(
      fc.property(fc.array(entry), entries => {
        expect(parseCsv(formatCollectionCsv(entries))).toMatchObject({
          entries,
          problems: [],
          notices: [],
        });
      }),
    );
  });
});
