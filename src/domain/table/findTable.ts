import { isEqual, maxBy } from 'es-toolkit';

import { DELIMITERS, readRows, type TableRow } from './readRows';

/** The names that a header may give each field, best first, in lower case without punctuation. */
export type ColumnAliases<Field extends string> = Record<Field, readonly string[]>;
/** The column index of each field that has a column. */
export type ColumnMapping<Field extends string> = Partial<Record<Field, number>>;

export interface Table<Field extends string> {
  titleRows: TableRow[];
  header: TableRow;
  mapping: ColumnMapping<Field>;
  /** The rows below the header, without repeats of the header. */
  rows: TableRow[];
}

const HEADER_SEARCH_LENGTH = 10_000;
const HEADER_SEARCH_ROW_COUNT = 20;
const IGNORED_IN_COLUMN_NAME = /\([^()]*\)|[\s_.,:#*/-]/g;

function mapColumns<Field extends string>(
  row: TableRow,
  aliases: ColumnAliases<Field>,
): ColumnMapping<Field> {
  const names = row.cells.map(cell =>
    cell.normalize('NFKC').toLowerCase().replace(IGNORED_IN_COLUMN_NAME, ''),
  );
  const mapping: ColumnMapping<Field> = {};
  for (const field of Object.keys(aliases) as Field[]) {
    const alias = aliases[field].find(name => names.includes(name));
    if (alias !== undefined) mapping[field] = names.indexOf(alias);
  }
  return mapping;
}

/**
 * Reads CSV or TSV text whose header names `requiredField`, or returns null. The header is the row
 * that names the most fields under any delimiter, since a title above it misleads papaparse's own
 * delimiter detection.
 */
export function findTable<Field extends string>(
  text: string,
  aliases: ColumnAliases<Field>,
  requiredField: NoInfer<Field>,
): Table<Field> | null {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap(delimiter =>
    readRows(start, delimiter)
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((header, index) => ({ delimiter, header, index, mapping: mapColumns(header, aliases) })),
  ).filter(({ mapping }) => mapping[requiredField] !== undefined);
  const best = maxBy(candidates, ({ mapping }) => Object.keys(mapping).length);
  if (!best) return null;

  const { delimiter, header, index, mapping } = best;
  const rows = readRows(text, delimiter);
  return {
    titleRows: rows.slice(0, index),
    header,
    mapping,
    rows: rows.slice(index + 1).filter(row => !isEqual(row.cells, header.cells)),
  };
}

export const EXTRA_CELLS_MESSAGE =
  'This row has more cells than there are columns. Put text that contains a separator in quotation marks.';

export function hasExtraCells(row: TableRow, columnCount: number): boolean {
  return row.cells.slice(columnCount).some(Boolean);
}
