import { memoize } from 'es-toolkit';

import type { BuildState } from '@/domain/build';
import type { Grade } from '@/domain/kit';
import {
  collapseWhitespace,
  parseGrade,
  parseScale,
  shortenKitName,
  shortenText,
} from '@/domain/kitFields';
import { LIMITS } from '@/domain/limits';
import { EXTRA_CELLS_MESSAGE, hasExtraCells } from '@/domain/table/findTable';
import { getCell, type TableRow } from '@/domain/table/readRows';

import { parseBuildState, STATUS_LABELS } from './buildStates';
import {
  type DateOrder,
  type DateReadings,
  detectDateOrder,
  isAmbiguousDate,
  parseDate,
} from './parseDate';
import type { CollectionField, CollectionMapping, CollectionTable } from './readCollectionTable';
import { removeTextMarker } from './textCells';

export interface CollectionEntry {
  name: string;
  /** Null where the file gives none, as is `state`, so that the user can set them in bulk. */
  grade: Grade | null;
  scale: string | null;
  state: BuildState | null;
  notes: string;
  startedAt: string | null;
  completedAt: string | null;
}

export interface NumberedEntry extends CollectionEntry {
  lineNumber: number;
}

export interface RowMessage {
  lineNumber: number;
  message: string;
}

export interface ParsedCollection {
  /** One for each row, so repeated rows are separate copies. */
  entries: NumberedEntry[];
  /** Rows that are not imported. */
  problems: RowMessage[];
  /** Rows that are imported with a cell shortened or left out. */
  notices: RowMessage[];
  /** A date such as 01/02/2026 whose order the file leaves open. `dateOrder` settles it. */
  ambiguousDate: string | null;
}

export interface CollectionOptions {
  mapping: CollectionMapping;
  /** False when the table's `firstRow` is a kit. */
  hasHeader?: boolean;
  /** Applies only where the file's own dates leave the order open. */
  dateOrder?: DateOrder;
}

interface RowReader {
  getText: (field: CollectionField) => string;
  addNotice: (message: string) => void;
}

interface DateParser {
  parseDate: (text: string) => DateReadings;
  dateOrder: DateOrder | null;
}

function readName({ getText, addNotice }: RowReader): string {
  const { name, isShortened } = shortenKitName(getText('name'));
  if (isShortened) addNotice(`The name is shortened to ${LIMITS.kitNameLength} characters.`);
  return name;
}

function readScale({ getText, addNotice }: RowReader): string | null {
  const scale = parseScale(getText('scale'));
  if (scale === null || scale.length <= LIMITS.scaleLength) return scale;
  addNotice(`The scale is left out, because it is over ${LIMITS.scaleLength} characters.`);
  return null;
}

function readNotes({ getText, addNotice }: RowReader): string {
  const notes = getText('notes');
  if (notes.length > LIMITS.noteLength)
    addNotice(`The notes are shortened to ${LIMITS.noteLength} characters.`);
  return shortenText(notes, LIMITS.noteLength);
}

function readState({ getText, addNotice }: RowReader): BuildState | null {
  const text = getText('status');
  if (!text) return null;
  const state = parseBuildState(text);
  if (state === null) addNotice(`“${text}” is not a known status, and is left out.`);
  return state;
}

function readDate(
  field: CollectionField,
  { getText, addNotice }: RowReader,
  dateParser: DateParser,
): string | null {
  const text = getText(field);
  if (!text) return null;
  const readings = dateParser.parseDate(text);
  if (!dateParser.dateOrder && isAmbiguousDate(readings)) {
    addNotice(`“${text}” could have the day or the month first, and is left out until you choose.`);
    return null;
  }
  const timestamp = dateParser.dateOrder
    ? readings[dateParser.dateOrder]
    : (readings.dayFirst ?? readings.monthFirst);
  if (timestamp === null) addNotice(`“${text}” is not a date like 2026-01-31, and is left out.`);
  return timestamp;
}

function readBuild(
  reader: RowReader,
  dateParser: DateParser,
): Pick<CollectionEntry, 'state' | 'startedAt' | 'completedAt'> {
  let startedAt = readDate('startedAt', reader, dateParser);
  let completedAt = readDate('completedAt', reader, dateParser);
  const impliedState = completedAt ? 'completed' : startedAt ? 'in_progress' : null;
  const state = readState(reader) ?? impliedState;
  if (completedAt && state && state !== 'completed') {
    reader.addNotice(`The completion date is left out: the status is ${STATUS_LABELS[state]}.`);
    completedAt = null;
  }
  if (startedAt && state === 'backlog') {
    reader.addNotice(`The start date is left out: the status is ${STATUS_LABELS[state]}.`);
    startedAt = null;
  }
  if (startedAt && completedAt && startedAt > completedAt) {
    reader.addNotice('The start date is after the completion date, and is left out.');
    startedAt = null;
  }
  return { state, startedAt, completedAt };
}

function readEntry(reader: RowReader, dateParser: DateParser): CollectionEntry {
  const gradeText = reader.getText('grade');
  return {
    name: readName(reader),
    grade: gradeText ? parseGrade(gradeText) : null,
    scale: readScale(reader),
    notes: readNotes(reader),
    ...readBuild(reader, dateParser),
  };
}

function listDateTexts(rows: readonly TableRow[], mapping: CollectionMapping): string[] {
  const texts = new Set<string>();
  for (const row of rows) {
    texts.add(removeTextMarker(getCell(row, mapping.startedAt)));
    texts.add(removeTextMarker(getCell(row, mapping.completedAt)));
  }
  return [...texts];
}

/** Reads the kits of `table` under a mapping, which the user may have changed. */
export function parseCollectionRows(
  table: CollectionTable,
  options: CollectionOptions,
): ParsedCollection {
  const { mapping, hasHeader = true } = options;
  const rows = hasHeader ? table.rows : [table.firstRow, ...table.rows];
  const parseDateOnce = memoize(parseDate);
  const dateTexts = listDateTexts(rows, mapping);
  const detectedOrder = detectDateOrder(dateTexts.map(parseDateOnce));
  const dateOrder = detectedOrder ?? options.dateOrder ?? null;
  const ambiguousDate = detectedOrder
    ? null
    : (dateTexts.find(text => isAmbiguousDate(parseDateOnce(text))) ?? null);

  const result: ParsedCollection = { entries: [], problems: [], notices: [], ambiguousDate };
  for (const row of rows) {
    const { lineNumber } = row;
    const reader: RowReader = {
      getText: field => removeTextMarker(getCell(row, mapping[field])),
      addNotice: message => result.notices.push({ lineNumber, message }),
    };
    if (table.isHeaderRecognized && hasExtraCells(row, table.firstRow.cells.length)) {
      result.problems.push({ lineNumber, message: EXTRA_CELLS_MESSAGE });
    } else if (!collapseWhitespace(reader.getText('name'))) {
      result.problems.push({ lineNumber, message: 'This row has no kit name.' });
    } else {
      result.entries.push({
        lineNumber,
        ...readEntry(reader, { parseDate: parseDateOnce, dateOrder }),
      });
    }
  }
  return result;
}
