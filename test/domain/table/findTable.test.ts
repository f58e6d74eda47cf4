import { exceedsByteCount } from '@/domain/table/exceedsByteCount';
import { findTable } from '@/domain/table/findTable';

const ALIASES = { name: ['kitname', 'name'], grade: ['grade'] };

test.each([',', ';', '\t', '|'])(
  'finds a header below a title, with the delimiter %j',
  delimiter => {
    const table = findTable(
      `Kits, 2026\n\nGRADE${delimiter}Kit Name\nHG${delimiter}Zaku`,
      ALIASES,
      'name',
    );
    expect(table).toMatchObject({
      mapping: { name: 1, grade: 0 },
      rows: [{ cells: ['HG', 'Zaku'] }],
    });
  },
);

test('keeps source line numbers across blank lines and multi-line cells', () => {
  const table = findTable(
    '\uFEFFName,Grade\r\n\r\n"Two\nlines",HG\r\n,\r\nZaku,MG',
    ALIASES,
    'name',
  );
  expect(table?.rows.map(row => row.lineNumber)).toEqual([3, 6]);
});

test('skips a repeated header', () => {
  expect(findTable('Name\nZaku\nName\nGouf', ALIASES, 'name')?.rows).toHaveLength(2);
});

test('marks a row with an unclosed quotation mark', () => {
  expect(findTable('Name\n"Zaku\nGouf', ALIASES, 'name')?.rows[0]?.hasQuoteError).toBe(true);
});

test('returns null without the required column', () => {
  expect(findTable('Grade,Price\nHG,20', ALIASES, 'name')).toBeNull();
});

test('exceedsByteCount counts UTF-8 bytes', () => {
  expect([9, 10].map(maxByteCount => exceedsByteCount('aé⑰🤖', maxByteCount))).toEqual([
    true,
    false,
  ]);
});
