/**
 * Cells that a spreadsheet would run as a formula, or turn into a number or a date as it does with
 * 1/144. They are written after an apostrophe, and so are cells that start with one.
 */
export const NEEDS_TEXT_MARKER = /^['=+\-@\t\r]|^\d[\d\s/:.,%e-]*$/i;

export function removeTextMarker(cell: string): string {
  const text = cell.slice(1);
  return cell.startsWith("'") && NEEDS_TEXT_MARKER.test(text) ? text : cell;
}
