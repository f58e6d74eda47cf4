import Papa from 'papaparse';

export interface TableRow {
  /** The line of the source text on which the row starts, from 1. */
  lineNumber: number;
  /** Trimmed. At least one is not empty. */
  cells: string[];
  /** A quoted cell is not closed properly, so it may have taken in the rows after it. */
  hasQuoteError: boolean;
}

export const DELIMITERS = [',', '\t', ';', '|'];
export const QUOTE_ERROR_MESSAGE = 'A quotation mark (") is not closed, or has text after it.';

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

export function detectDelimiter(text: string): string {
  return Papa.parse(text, { delimitersToGuess: DELIMITERS, skipEmptyLines: 'greedy', preview: 1 })
    .meta.delimiter;
}

/** Returns the rows that are not blank. */
export function readRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let lineNumber = 1;
  Papa.parse<string[]>(normalizeLineBreaks(text), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      const cells = data.map(cell => cell.trim());
      const hasQuoteError = errors.some(error => error.type === 'Quotes');
      if (cells.some(Boolean)) rows.push({ lineNumber, cells, hasQuoteError });
      lineNumber += data.join('').split('\n').length;
    },
  });
  return rows;
}

export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}
