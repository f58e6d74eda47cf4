import { type ColumnAliases, type ColumnMapping, findTable } from '@/domain/table/findTable';
import {
  detectDelimiter,
  getCell,
  QUOTE_ERROR_MESSAGE,
  readRows,
  type TableRow,
} from '@/domain/table/readRows';
import { UserFacingError } from '@/domain/UserFacingError';

export const COLLECTION_FIELDS = [
  'name',
  'grade',
  'scale',
  'status',
  'notes',
  'startedAt',
  'completedAt',
] as const;
export type CollectionField = (typeof COLLECTION_FIELDS)[number];
export type CollectionMapping = ColumnMapping<CollectionField>;

export interface CollectionTable {
  /** The header if `isHeaderRecognized`. Otherwise the user says whether it is a header or a kit. */
  firstRow: TableRow;
  isHeaderRecognized: boolean;
  /** The rows after `firstRow`. */
  rows: TableRow[];
  mapping: CollectionMapping;
}

const COLUMN_ALIASES: ColumnAliases<CollectionField> = {
  name: [
    'kitname',
    'name',
    'title',
    'modelname',
    'productname',
    'itemname',
    'kit',
    'modelkit',
    'model',
    'gunpla',
    'product',
    'item',
    'キット名',
    '商品名',
    '名前',
  ],
  grade: ['grade', 'kitgrade', 'グレード'],
  scale: ['scale', 'スケール'],
  status: ['status', 'buildstatus', 'state', 'built', 'built?', '状態'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks', 'memo', 'メモ'],
  startedAt: ['startdate', 'datestarted', 'startedon', 'startedat', 'started', 'start', '開始日'],
  completedAt: [
    'completiondate',
    'datecompleted',
    'completeddate',
    'completedon',
    'completedat',
    'finishdate',
    'datefinished',
    'finishedon',
    'datebuilt',
    'builddate',
    'enddate',
    'completed',
    'finished',
    '完成日',
  ],
};

/** 5 MB of one-letter lines would be millions of kits, which exhaust the memory. */
const MAX_FILLED_LINE_COUNT = 300_000;
const FILLED_LINE = /[^\s,;|"].*/g;
/** Surrounds a table that was copied from a chat or a Markdown page. */
const MARKDOWN_FENCE_LINE = /^```\w*$/;

/** Reads a Scalemates export or a spreadsheet's CSV, or throws a `UserFacingError`. */
export function readCollectionTable(text: string): CollectionTable {
  if ((text.match(FILLED_LINE)?.length ?? 0) > MAX_FILLED_LINE_COUNT) {
    const limit = MAX_FILLED_LINE_COUNT.toLocaleString('en');
    throw new UserFacingError(`A CSV file can have up to ${limit} filled lines.`);
  }
  const table = findTable(text, COLUMN_ALIASES, 'name');
  const allRows = table ? [table.header, ...table.rows] : readRows(text, detectDelimiter(text));
  const [firstRow, ...rows] = allRows.filter(row => !MARKDOWN_FENCE_LINE.test(getCell(row, 0)));
  if (!firstRow) throw new UserFacingError('This file is empty.');
  const damagedRow = allRows.find(row => row.hasQuoteError);
  if (damagedRow)
    throw new UserFacingError(`Line ${damagedRow.lineNumber}: ${QUOTE_ERROR_MESSAGE}`);
  return { firstRow, isHeaderRecognized: table !== null, rows, mapping: table?.mapping ?? {} };
}
