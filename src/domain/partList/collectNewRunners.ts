import { assertKitLimits } from '@/domain/kitLimits';
import {
  assignRunnerCodes,
  getRunnerKey,
  indexRunners,
  type RunnerCodes,
} from '@/domain/runnerCodes';

import { splitJoinedLabel } from './parsePartLabel';
import type { Entry } from './types';

/** A lone `X2` is more likely a stray quantity than the first part of a runner X. */
const LETTERS_AND_NUMBER = /^(?!X\d)([A-Z]{1,2})(?:0?[1-9]|[1-9]\d)$/;

/** Returns the runners that `entries` need and `kitRunners` lacks. */
export function collectNewRunners(
  entries: readonly Entry[],
  kitRunners: readonly RunnerCodes[],
): RunnerCodes[] {
  const keys = new Set(indexRunners(kitRunners).keys());
  const texts: string[] = [];
  function addRunner(text: string): void {
    const key = getRunnerKey(text);
    if (!keys.has(key)) texts.push(text);
    keys.add(key);
  }

  for (const entry of entries) {
    if (entry.kind === 'range') addRunner(entry.runnerText);
  }
  // A joined label creates a runner only if it fits none that the kit or the text names.
  for (const entry of entries) {
    if (entry.kind !== 'joined' || keys.has(entry.label)) continue;
    const letters = LETTERS_AND_NUMBER.exec(entry.label)?.[1];
    const fitsRunner = splitJoinedLabel(entry.label).some(({ runnerCode }) => keys.has(runnerCode));
    if (letters && !fitsRunner) addRunner(letters);
  }

  assertKitLimits({ runnerCount: kitRunners.length + texts.length });
  return assignRunnerCodes(texts, kitRunners);
}
