const DIGIT_RUN = /\d+/g;
const PADDED_DIGIT_COUNT = 10;

/** Returns a key whose plain string order is the natural order of `text`. */
export function getNaturalSortKey(text: string): string {
  return text.toUpperCase().replace(DIGIT_RUN, digits => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

/**
 * Orders A, A1, A2, A10, B. `Intl.Collator` is avoided because Hermes on Android crosses into
 * Java for every comparison.
 */
export function compareNaturally(left: string, right: string): number {
  const leftKey = getNaturalSortKey(left);
  const rightKey = getNaturalSortKey(right);
  if (leftKey === rightKey) return 0;
  return leftKey < rightKey ? -1 : 1;
}
