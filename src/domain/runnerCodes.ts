import { countBy } from 'es-toolkit';

import type { Runner } from './kit';
import { LIMITS } from './limits';

export type RunnerCodes = Pick<Runner, 'code' | 'printedCode'>;

const DASHES = /[‐-―−]/g;
const LEADING_LETTERS = /^[A-Z]+/;

export function normalizeRunnerCode(text: string): string {
  return text.normalize('NFKC').replace(DASHES, '-').replace(/\s+/g, ' ').trim().toUpperCase();
}

/** Returns the form in which codes are compared: `sb-9a` and `SB 9A` are the same code. */
export function getRunnerKey(text: string): string {
  return normalizeRunnerCode(text).replace(/[ -]/g, '');
}

/** Maps the key of each short code and printed code to its runner. */
export function indexRunners<T extends RunnerCodes>(runners: readonly T[]): Map<string, T> {
  const runnersByKey = new Map<string, T>();
  for (const runner of runners) {
    if (runner.printedCode) runnersByKey.set(getRunnerKey(runner.printedCode), runner);
  }
  for (const runner of runners) runnersByKey.set(getRunnerKey(runner.code), runner);
  return runnersByKey;
}

/** Returns the runner whose short or printed code is `text`. */
export function findRunner<T extends RunnerCodes>(
  text: string,
  runners: readonly T[],
): T | undefined {
  return indexRunners(runners).get(getRunnerKey(text));
}

/** `SB-9A` gives `SB9A` and `PC-002` gives `PC`. `printedCode` is null if nothing was dropped. */
export function shortenRunnerCode(text: string): RunnerCodes {
  const printedCode = normalizeRunnerCode(text);
  const key = getRunnerKey(text);
  const abbreviation = LEADING_LETTERS.exec(printedCode)?.[0] ?? key;
  const code =
    key.length <= LIMITS.runnerCodeLength ? key : abbreviation.slice(0, LIMITS.runnerCodeLength);
  return { code, printedCode: code === printedCode ? null : printedCode };
}

/**
 * Returns the codes of new runners, in the order of `texts`. Printed codes that shorten alike are
 * numbered, and `existingRunners` keep their codes. The caller rules out repeats with `findRunner`.
 */
export function assignRunnerCodes(
  texts: readonly string[],
  existingRunners: readonly RunnerCodes[] = [],
): RunnerCodes[] {
  const newRunners = texts.map(shortenRunnerCode);
  const codes = [...existingRunners, ...newRunners].map(runner => runner.code);
  const printedCodes = existingRunners.flatMap(runner => runner.printedCode ?? []);
  // An existing PC1 that is printed PC-001 still shortens like a new PC-002.
  const codeCounts = countBy(
    [...codes, ...printedCodes.map(text => shortenRunnerCode(text).code)],
    code => code,
  );
  const usedCodes = new Set(codes);
  return newRunners.map(runner => {
    if (runner.printedCode === null || codeCounts[runner.code] === 1) return runner;
    const code = findFreeNumberedCode(runner.code, usedCodes);
    usedCodes.add(code);
    return { ...runner, code };
  });
}

function findFreeNumberedCode(baseCode: string, usedCodes: ReadonlySet<string>): string {
  for (let number = 1; ; number += 1) {
    const suffix = String(number);
    const code = baseCode.slice(0, LIMITS.runnerCodeLength - suffix.length) + suffix;
    if (!usedCodes.has(code)) return code;
  }
}
