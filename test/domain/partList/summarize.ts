import { formatPartLabel } from '@/domain/kit';
import { parsePartList } from '@/domain/partList/parsePartList';
import { shortenRunnerCode } from '@/domain/runnerCodes';

export function parseForKit(text: string, runnerCodes: string[] = [], answers = {}) {
  return parsePartList(text, { runners: runnerCodes.map(shortenRunnerCode), answers });
}

/** Returns one line for each section, such as `Body: A-3 B-14×2`, then one for each problem. */
export function summarize(text: string, runnerCodes: string[] = [], answers = {}) {
  const { sections, problems } = parseForKit(text, runnerCodes, answers);
  const sectionLines = sections.map(({ name, parts }) => {
    const labels = parts.map(
      ({ runnerCode, number, quantity }) =>
        formatPartLabel(runnerCode, number) + (quantity > 1 ? `×${quantity}` : ''),
    );
    return (name === null ? labels : [`${name}:`, ...labels]).join(' ');
  });
  return [
    ...sectionLines,
    ...problems.map(({ lineNumber, message }) => `${lineNumber}: ${message}`),
  ];
}
