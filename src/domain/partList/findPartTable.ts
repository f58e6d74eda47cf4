import {
  type ColumnAliases,
  type ColumnMapping,
  findTable,
  type Table,
} from '@/domain/table/findTable';
import { DELIMITERS, readRows, type TableRow } from '@/domain/table/readRows';

type PartField = 'order' | 'section' | 'runner' | 'part' | 'quantity';
type LayoutField = Exclude<PartField, 'quantity'>;

export interface PartTable extends Omit<Table<PartField>, 'header'> {
  header: TableRow | null;
}

const COLUMN_ALIASES: ColumnAliases<PartField> = {
  order: ['order', 'sectionorder', 'sectionno', 'sectionnumber'],
  section: ['section', 'sectionname', 'assembly', 'unit', 'bodypart', '部位'],
  runner: ['runner', 'runnercode', 'sprue', 'tree', 'ランナー'],
  part: ['partnumber', 'partno', 'part', 'parts', 'number', 'no', 'パーツ', '番号'],
  quantity: ['quantity', 'qty', 'count', 'amount', 'pieces', 'pcs', '数量', '個数'],
};

const NUMBER = /^[\d①-⑳㉑-㉟㊱-㊿]+$/;
const QUANTITY = /^[x×]?\d*$/i;
const LABEL = /^[A-Z]\d?-\d+$/i;
const CELL_PATTERNS: Record<Exclude<LayoutField, 'part'>, RegExp> = {
  order: NUMBER,
  section: /^(?![A-Z]{1,3}-?\d)\D[^:]*$/i,
  runner: /^(?![A-Z]\d?-\d+$)[A-Z]{1,3}(-?\d[A-Z\d-]*)?$/i,
};

/** The column orders that are recognised without a header. Each may end with a quantity. */
const LAYOUTS: LayoutField[][] = [
  ['runner', 'part'],
  ['section', 'runner', 'part'],
  ['order', 'section', 'runner', 'part'],
  ['part'],
  ['section', 'part'],
];

function matchesLayout({ cells }: TableRow, layout: LayoutField[]): boolean {
  const partPattern = layout.includes('runner') ? NUMBER : LABEL;
  const [quantity = '', ...extraCells] = cells.slice(layout.length);
  const hasFields = layout.every((field, index) =>
    (field === 'part' ? partPattern : CELL_PATTERNS[field]).test(cells[index] ?? ''),
  );
  return hasFields && QUANTITY.test(quantity) && !extraCells.some(Boolean);
}

function inferTable(text: string, delimiter: string): PartTable | null {
  const [firstRow] = readRows(/\S.*/.exec(text)?.[0] ?? '', delimiter);
  if (!firstRow || firstRow.cells.length < 2) return null;
  const layout = LAYOUTS.find(fields => matchesLayout(firstRow, fields));
  // Typed lists have commas too, as in `A-3, 4`, but no section in front of one.
  if (!layout || (delimiter !== '\t' && !layout.includes('section'))) return null;
  const mapping: ColumnMapping<PartField> = { quantity: layout.length };
  layout.forEach((field, index) => (mapping[field] = index));
  return { titleRows: [], header: null, mapping, rows: readRows(text, delimiter) };
}

/** Returns the table that `text` holds, with or without a header, or null for a typed list. */
export function findPartTable(text: string): PartTable | null {
  const table = findTable(text, COLUMN_ALIASES, 'part');
  if (table && Object.keys(table.mapping).length > 1) return table;
  return DELIMITERS.map(delimiter => inferTable(text, delimiter)).find(Boolean) ?? null;
}
