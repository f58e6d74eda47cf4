import { sortBy, uniqBy } from 'es-toolkit';

import { collapseWhitespace } from '@/domain/kitFields';
import { getRunnerKey, normalizeRunnerCode } from '@/domain/runnerCodes';
import { EXTRA_CELLS_MESSAGE, hasExtraCells } from '@/domain/table/findTable';
import { getCell, QUOTE_ERROR_MESSAGE, type TableRow } from '@/domain/table/readRows';

import type { PartTable } from './findPartTable';
import { createProblem, readEntries } from './readEntries';
import { tokenize } from './tokenize';
import type { Entry, RunnerIndex, SourceSection } from './types';

interface BlockRow {
  row: TableRow;
  name: string;
  /** NaN if the row's own order cell is blank. */
  rowOrder: number;
  blockKey: string;
}

const QUANTITY_CELL = /^[x×]? ?(\d+) ?(?:x|×|pcs?)?$/i;
const ZERO_DECIMALS = /^(\d+)[.,]0{1,2}$/;
const RUNNER_CELL = /^[A-Z\d][A-Z\d -]*$/;

/** Returns NaN for a cell that holds no number. */
function readOrder(row: TableRow, mapping: PartTable['mapping']): number {
  return parseFloat(getCell(row, mapping.order).normalize('NFKC').replace(',', '.'));
}

function readRow(row: TableRow, { header, mapping }: PartTable, runners: RunnerIndex): Entry[] {
  const { lineNumber } = row;
  if (row.hasQuoteError) return [{ kind: 'problem', lineNumber, message: QUOTE_ERROR_MESSAGE }];
  if (hasExtraCells(row, header?.cells.length ?? Object.keys(mapping).length)) {
    return [{ kind: 'problem', lineNumber, message: EXTRA_CELLS_MESSAGE }];
  }
  const orderText = getCell(row, mapping.order);
  if (orderText && Number.isNaN(readOrder(row, mapping))) {
    return [createProblem(lineNumber, orderText, 'is not an order number.')];
  }
  const runnerText = normalizeRunnerCode(getCell(row, mapping.runner));
  const partText = getCell(row, mapping.part).replace(ZERO_DECIMALS, '$1');
  const quantityText = getCell(row, mapping.quantity)
    .normalize('NFKC')
    .replace(ZERO_DECIMALS, '$1');
  const tokens = tokenize(partText, lineNumber);
  if (tokens.length === 0) {
    const isSectionRow = !runnerText && !quantityText && getCell(row, mapping.section);
    const rowText = row.cells.filter(Boolean).join(', ');
    return isSectionRow ? [] : [createProblem(lineNumber, rowText, 'has no part number.')];
  }
  if (runnerText && !RUNNER_CELL.test(runnerText)) {
    return [createProblem(lineNumber, runnerText, 'is not a runner code.')];
  }
  const quantity = QUANTITY_CELL.exec(quantityText || '1')?.[1];
  if (!quantity) return [createProblem(lineNumber, quantityText, 'is not a quantity.')];

  const multipliedTokens = tokens.map(token => ({
    ...token,
    quantity: token.quantity * Number(quantity),
  }));
  return readEntries(multipliedTokens, runners, runnerText || null);
}

/** True when the rows of each runner are adjacent, which scatters the rows of a section. */
function isGroupedByRunner({ rows, mapping }: PartTable): boolean {
  const runnerKeys = rows
    .map(row => getCell(row, mapping.runner) || getCell(row, mapping.part).replace(/-?\d\d?$/, ''))
    .filter(Boolean)
    .map(getRunnerKey);
  const blocks = runnerKeys.filter((key, index) => key !== runnerKeys[index - 1]);
  return new Set(blocks).size === blocks.length;
}

/** Gives each row its section name and its block. A blank section cell continues the row above. */
function assignBlocks(table: PartTable): BlockRow[] {
  const mergesBlocks = isGroupedByRunner(table);
  let name = '';
  let blockIndex = 0;
  return table.rows.map(row => {
    const rowName = collapseWhitespace(getCell(row, table.mapping.section)) || name;
    if (rowName.toUpperCase() !== name.toUpperCase() && !mergesBlocks) blockIndex += 1;
    name = rowName;
    const rowOrder = name ? readOrder(row, table.mapping) : NaN;
    return { row, name, rowOrder, blockKey: `${name.toUpperCase()}\nblock ${blockIndex}` };
  });
}

/**
 * Sections that share a name are told apart by their order cell, or else by being separate blocks
 * of rows. A blank order cell takes the order above it in its block, or else the block's first.
 */
export function readTableSections(table: PartTable, runners: RunnerIndex): SourceSection[] {
  const blockRows = assignBlocks(table);
  const orderedRows = blockRows.filter(({ rowOrder }) => !Number.isNaN(rowOrder));
  const ordersByBlockKey = new Map(
    uniqBy(orderedRows, ({ blockKey }) => blockKey).map(row => [row.blockKey, row.rowOrder]),
  );
  const sectionsByKey = new Map<string, SourceSection & { order: number }>();
  for (const { row, name, rowOrder, blockKey } of blockRows) {
    if (!Number.isNaN(rowOrder)) ordersByBlockKey.set(blockKey, rowOrder);
    const order = ordersByBlockKey.get(blockKey) ?? NaN;
    const key = Number.isNaN(order) ? blockKey : `${name.toUpperCase()}\n${order}`;
    const section = sectionsByKey.get(key) ?? {
      name: name || null,
      lineNumber: row.lineNumber,
      order,
      entries: [],
    };
    sectionsByKey.set(key, section);
    for (const entry of readRow(row, table, runners)) section.entries.push(entry);
  }
  const sections = [...sectionsByKey.values()];
  return sections.some(section => Number.isNaN(section.order))
    ? sections
    : sortBy(sections, ['order']);
}
