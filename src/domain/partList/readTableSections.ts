import { sortBy } from 'es-toolkit';

import { collapseWhitespace } from '@/domain/kitFields';
import { getRunnerKey, normalizeRunnerCode } from '@/domain/runnerCodes';
import { EXTRA_CELLS_MESSAGE, hasExtraCells } from '@/domain/table/findTable';
import { getCell, QUOTE_ERROR_MESSAGE, type TableRow } from '@/domain/table/readRows';

import type { PartTable } from './findPartTable';
import { createProblem, readEntries } from './readEntries';
import { tokenize } from './tokenize';
import type { Entry, RunnerIndex, SourceSection } from './types';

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

/**
 * Sections that share a name are told apart by their order cell, or else by being separate blocks
 * of rows. Blank section and order cells, as merged cells leave them, continue the row above.
 */
export function readTableSections(table: PartTable, runners: RunnerIndex): SourceSection[] {
  const { rows, mapping } = table;
  const mergesBlocks = isGroupedByRunner(table);
  const sectionsByKey = new Map<string, SourceSection & { order: number }>();
  let name = '';
  let order = NaN;
  let blockIndex = 0;
  for (const row of rows) {
    const rowName = collapseWhitespace(getCell(row, mapping.section)) || name;
    const startsBlock = rowName.toUpperCase() !== name.toUpperCase();
    if (startsBlock && !mergesBlocks) blockIndex += 1;
    name = rowName;
    const rowOrder = readOrder(row, mapping);
    if (startsBlock || (name && !Number.isNaN(rowOrder))) order = rowOrder;
    const key = `${name.toUpperCase()}\n${Number.isNaN(order) ? `block ${blockIndex}` : order}`;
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
