import type { Grade } from './kit';
import { LIMITS } from './limits';

/** Matched at the start, so that product lines such as HGUC, MGEX and SDCS keep their grade. */
const GRADE_PATTERNS: [Grade, RegExp][] = [
  ['HG', /^(hg|highgrade)/],
  ['RG', /^(rg|realgrade)/],
  ['MG', /^(mg|mastergrade)/],
  ['PG', /^(pg|perfectgrade)/],
  ['SD', /^(sd|superdeformed)/],
];
const NO_SCALE = /^(-*$|(no|non|none|nonscale|n\/a)\b)/i;
const SCALE_RATIO = /^(\d+) ?[:/⁄] ?(\d+)$/;

export function parseGrade(text: string): Grade {
  const letters = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\d/:._-]/g, '');
  return GRADE_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? 'Other';
}

/** Returns null for a kit without scale. The caller checks `LIMITS.scaleLength`. */
export function parseScale(text: string): string | null {
  const scale = collapseWhitespace(text.normalize('NFKC'));
  return NO_SCALE.test(scale) ? null : scale.replace(SCALE_RATIO, '$1/$2');
}

/** Trims `text`, and turns each run of whitespace and control characters into one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}\u200B]+/gu, ' ').trim();
}

/** Returns `text` unchanged if it fits `maxLength` code points, and otherwise its start with an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  const codePoints = [...text];
  if (codePoints.length <= maxLength) return text;
  return `${codePoints
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

export function shortenKitName(text: string): { name: string; isShortened: boolean } {
  const fullName = collapseWhitespace(text);
  const name = shortenText(fullName, LIMITS.kitNameLength);
  return { name, isShortened: name !== fullName };
}
