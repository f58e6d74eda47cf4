import { formatPartLabel, type Runner } from './kit';
import { parsePartLabel } from './partList/parsePartLabel';
import { normalizeRunnerCode } from './runnerCodes';
import type { PartGroup, RunnerGroup } from './runnerGroups';

const SEPARATOR = '-';
const SEPARATORS = /[ -]+/g;

/**
 * Finds the parts that `text` names, and those whose label begins with it. A number alone
 * names that part on every runner.
 */
export function searchParts(groups: readonly RunnerGroup[], text: string): PartGroup[] {
  const prefix = normalizeLabel(text);
  if (prefix === '') return [];

  const runners = groups.map(group => group.runner);
  const labels = parsePartLabel(text, runners).map(({ runnerCode, number }) =>
    formatPartLabel(runnerCode, number),
  );
  const isExactMatch = (part: PartGroup): boolean =>
    labels.includes(part.label) || String(part.number) === prefix;

  return groups.flatMap(({ runner, parts }) => {
    const labelStarts = getLabelStarts(runner, prefix.includes(SEPARATOR));
    return parts.filter(
      part =>
        isExactMatch(part) ||
        labelStarts.some(start => `${start}${part.number}`.startsWith(prefix)),
    );
  });
}

function normalizeLabel(text: string): string {
  return normalizeRunnerCode(text).replace(SEPARATORS, SEPARATOR);
}

/** Returns what can precede a part's number: `PC-` and `PC-002-`, or else `PC` and `PC002`. */
function getLabelStarts({ code, printedCode }: Runner, hasSeparator: boolean): string[] {
  return [code, printedCode ?? code]
    .map(normalizeLabel)
    .map(start => (hasSeparator ? start + SEPARATOR : start.replace(SEPARATORS, '')));
}
