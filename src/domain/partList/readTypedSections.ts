import { normalizeRunnerCode } from '@/domain/runnerCodes';
import { normalizeLineBreaks } from '@/domain/table/readRows';

import { createProblem, isEvidentRunner, isNumberToken, readEntries } from './readEntries';
import { type Token, tokenize } from './tokenize';
import type { ProblemEntry, RunnerIndex, SourceSection } from './types';

interface TokenizedSection extends Omit<SourceSection, 'entries'> {
  tokens: Token[];
  problems: ProblemEntry[];
}

const COLON = /[:：]/;
const LIST_BULLET = /^\s*[-•*]\s/;
const LONG_RUNNER_CODE = /^[A-Z]{1,2}-\d[A-Z\d]*$/;

function isRunnerHeading(heading: string, rest: Token[], runners: RunnerIndex): boolean {
  if (rest.length > 0) return isNumberToken(rest[0]);
  const code = normalizeRunnerCode(heading).replace(/^RUNNER /, '');
  return isEvidentRunner(code, runners) || LONG_RUNNER_CODE.test(code);
}

/** `Right Leg: A-3` starts a section. `A: 3` does not, because numbers follow a runner. */
function splitLine(
  line: string,
  lineNumber: number,
  runners: RunnerIndex,
): { sectionName: string | null; tokens: Token[] } {
  const colonIndex = line.search(COLON);
  const heading = line.slice(0, Math.max(colonIndex, 0)).replace(LIST_BULLET, '').trim();
  if (heading) {
    const tokens = tokenize(line.slice(colonIndex + 1), lineNumber);
    if (!isRunnerHeading(heading, tokens, runners)) return { sectionName: heading, tokens };
  }
  return { sectionName: null, tokens: tokenize(line, lineNumber) };
}

export function readTypedSections(text: string, runners: RunnerIndex): SourceSection[] {
  let section: TokenizedSection = { name: null, lineNumber: 1, tokens: [], problems: [] };
  const sections = [section];
  for (const [index, line] of normalizeLineBreaks(text).split('\n').entries()) {
    if (!line.trim()) continue;
    const lineNumber = index + 1;
    const { sectionName, tokens } = splitLine(line, lineNumber, runners);
    if (sectionName !== null && sectionName.toUpperCase() !== section.name?.toUpperCase()) {
      section = { name: sectionName, lineNumber, tokens: [], problems: [] };
      sections.push(section);
    }
    if (sectionName !== null || tokens.some(token => /[\d:]/.test(token.text))) {
      for (const token of tokens) section.tokens.push(token);
    } else {
      const cause = 'has no parts. To start a section, put a colon after its name.';
      section.problems.push(createProblem(lineNumber, line.trim(), cause));
    }
  }
  return sections.map(({ name, lineNumber, tokens, problems }) => ({
    name,
    lineNumber,
    entries: [...readEntries(tokens, runners), ...problems],
  }));
}
