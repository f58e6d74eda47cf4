import { range } from 'es-toolkit';

import { collapseWhitespace, shortenText } from '@/domain/kitFields';
import { getCell } from '@/domain/table/readRows';

import type { CollectionField, CollectionTable } from './readCollectionTable';

export const FIELD_LABELS: Record<CollectionField, string> = {
  name: 'Name',
  grade: 'Grade',
  scale: 'Scale',
  status: 'Status',
  notes: 'Notes',
  startedAt: 'Start date',
  completedAt: 'Completion date',
};

export interface ColumnDescription {
  index: number;
  title: string;
  /** The column's first value, or an empty text. */
  example: string;
}

const EXAMPLE_ROW_COUNT = 50;
/** A spreadsheet can save thousands of empty columns. */
const MAX_COLUMN_COUNT = 100;
const MAX_TEXT_LENGTH = 60;

function formatCell(cell: string): string {
  return shortenText(collapseWhitespace(cell), MAX_TEXT_LENGTH);
}

export function getColumnTitle(table: CollectionTable, hasHeader: boolean, index: number): string {
  return (hasHeader && formatCell(getCell(table.firstRow, index))) || `Column ${index + 1}`;
}

/** Describes each column of `table`, in order, so that the builder can tell which is which. */
export function describeColumns(table: CollectionTable, hasHeader: boolean): ColumnDescription[] {
  const leadingRows = [table.firstRow, ...table.rows.slice(0, EXAMPLE_ROW_COUNT)];
  const exampleRows = hasHeader ? leadingRows.slice(1) : leadingRows;
  const columnCount = Math.max(...leadingRows.map(row => row.cells.length));
  return range(Math.min(columnCount, MAX_COLUMN_COUNT)).map(index => ({
    index,
    title: getColumnTitle(table, hasHeader, index),
    example: formatCell(exampleRows.map(row => getCell(row, index)).find(Boolean) ?? ''),
  }));
}
