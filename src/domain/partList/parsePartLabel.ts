import { getRunnerKey, indexRunners, type RunnerCodes } from '@/domain/runnerCodes';

import { tokenize } from './tokenize';
import type { PartReference, RunnerIndex } from './types';

const PART_NUMBER_LENGTHS = [2, 1];
const SEPARATED_LABEL = /^(.+?):?[ -](\d{1,2})$/;

/** `B17` gives B with 17, and B1 with 7. */
export function splitJoinedLabel(label: string): PartReference[] {
  return PART_NUMBER_LENGTHS.flatMap(length => {
    const runnerCode = label.slice(0, -length);
    const digits = label.slice(-length);
    const isValid = runnerCode !== '' && /^\d+$/.test(digits) && Number(digits) > 0;
    return isValid ? [{ runnerCode, number: Number(digits) }] : [];
  });
}

/** Keeps the references whose runner exists, under that runner's short code. */
export function matchRunners(references: PartReference[], runners: RunnerIndex): PartReference[] {
  return references.flatMap(({ runnerCode, number }) => {
    const runner = runners.get(getRunnerKey(runnerCode));
    return runner ? [{ runnerCode: runner.code, number }] : [];
  });
}

/** Returns what `b14`, `B-14`, `b1 17` or `B1⑰` can mean in a kit that has `runners`. */
export function parsePartLabel(text: string, runners: readonly RunnerCodes[]): PartReference[] {
  const label = tokenize(text, 1)
    .map(token => token.text)
    .join(' ');
  const [, runnerCode, digits] = SEPARATED_LABEL.exec(label) ?? [];
  const references = runnerCode
    ? [{ runnerCode, number: Number(digits) }]
    : splitJoinedLabel(label);
  return matchRunners(references, indexRunners(runners));
}
