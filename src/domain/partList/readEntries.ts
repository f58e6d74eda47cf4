import { shortenText } from '@/domain/kitFields';
import { LIMITS } from '@/domain/limits';
import { getRunnerKey } from '@/domain/runnerCodes';

import type { Token } from './tokenize';
import type { Entry, ProblemEntry, RunnerIndex } from './types';

const QUOTED_TEXT_LENGTH = 40;
const LETTER_CODE = /^[A-Z]\d?$/;
/** Keeps words such as `BODY` or `STEP` from becoming runners. */
const NEW_RUNNER_CODE = /^[A-Z]{1,3}(-?\d[A-Z\d]*)?$/;
const NUMBERS = /^(\d+)(?:[-~](\d+))?$/;
const LABEL = /^(.+)-(\d{1,2})(?:~(\d+))?$/;
const HYPHENATED_RANGE_LABEL = /^(.+)-([1-9]\d?)-(\d+)$/;
const OVERSIZED_LABEL = /^(.+)-([1-9]\d{2,})$/;
const JOINED_LABEL = /^[A-Z][A-Z\d]*\d$/;

export function createProblem(lineNumber: number, text: string, cause: string): ProblemEntry {
  const message = `“${shortenText(text, QUOTED_TEXT_LENGTH)}” ${cause}`;
  return { kind: 'problem', lineNumber, message };
}

export function isNumberToken(token: Token | undefined): boolean {
  return token !== undefined && NUMBERS.test(token.text);
}

/** True for text that can only be a runner: a letter code, or a runner that the kit has. */
export function isEvidentRunner(text: string, runners: RunnerIndex): boolean {
  return LETTER_CODE.test(text) || runners.has(getRunnerKey(text));
}

function isPossibleRunner(text: string, runners: RunnerIndex): boolean {
  return NEW_RUNNER_CODE.test(text) || runners.has(getRunnerKey(text));
}

function createRange(token: Token, runnerText: string, first: string, last = first): Entry {
  const { text, lineNumber, quantity } = token;
  const firstNumber = Number(first);
  const lastNumber = Number(last);
  if (runnerText.length > LIMITS.printedCodeLength) {
    const cause = `is too long. A runner code has up to ${LIMITS.printedCodeLength} characters.`;
    return createProblem(lineNumber, runnerText, cause);
  }
  if (firstNumber > lastNumber) {
    return createProblem(lineNumber, text, 'is a range that runs backwards.');
  }
  if (firstNumber < 1 || lastNumber > LIMITS.partNumber) {
    return createProblem(lineNumber, text, `needs a part number from 1 to ${LIMITS.partNumber}.`);
  }
  return { kind: 'range', lineNumber, runnerText, firstNumber, lastNumber, quantity };
}

/** `A-1-4` is a range on runner A, whereas `SB-1-4` is part 4 of SB-1 unless the kit has an SB. */
function matchLabel(text: string, runners: RunnerIndex): RegExpExecArray | null {
  const range = HYPHENATED_RANGE_LABEL.exec(text);
  if (range?.[1] && isEvidentRunner(range[1], runners)) {
    const printedCode = `${range[1]}-${range[2]}`;
    if (runners.get(getRunnerKey(printedCode))?.printedCode !== printedCode) return range;
  }
  return LABEL.exec(text) ?? OVERSIZED_LABEL.exec(text);
}

function readEntry(token: Token, currentRunner: string | null, runners: RunnerIndex): Entry {
  const { text, lineNumber, quantity } = token;
  if (quantity < 1 || quantity > LIMITS.sectionPartQuantity) {
    const cause = `needs a quantity from 1 to ${LIMITS.sectionPartQuantity}.`;
    return createProblem(lineNumber, text, cause);
  }
  const numbers = NUMBERS.exec(text);
  if (numbers?.[1]) {
    if (currentRunner !== null) return createRange(token, currentRunner, numbers[1], numbers[2]);
    return createProblem(lineNumber, text, 'has no runner. Write it like A-3 or A: 3, 4.');
  }
  const [, runnerText, first, last] = matchLabel(text, runners) ?? [];
  if (runnerText && first && isPossibleRunner(runnerText, runners)) {
    return createRange(token, runnerText, first, last);
  }
  if (JOINED_LABEL.test(text)) return { kind: 'joined', lineNumber, label: text, quantity };
  return createProblem(lineNumber, text, 'is not a part. Write it like A-3 or B-14 x2.');
}

/** Returns the runner that `token` names for the numbers after it: `A:`, or `A` as in `A 3`. */
function readRunnerPrefix({ text }: Token, runners: RunnerIndex): string | null {
  if (text.endsWith(':')) {
    const runnerText = text.slice(0, -1);
    return isPossibleRunner(runnerText, runners) ? runnerText : null;
  }
  const runner = runners.get(getRunnerKey(text));
  const isRunner = /^[A-Z]$/.test(text) || text === runner?.code || text === runner?.printedCode;
  return isRunner ? text : null;
}

/** Reads tokens in order. A number alone belongs to the last runner named, or `initialRunner`. */
export function readEntries(
  tokens: readonly Token[],
  runners: RunnerIndex,
  initialRunner: string | null = null,
): Entry[] {
  const entries: Entry[] = [];
  let currentRunner = initialRunner;
  tokens.forEach((token, index) => {
    const precedesNumber = isNumberToken(tokens[index + 1]);
    const runnerPrefix = precedesNumber ? readRunnerPrefix(token, runners) : null;
    if (runnerPrefix !== null) {
      currentRunner = runnerPrefix;
    } else if (precedesNumber && LETTER_CODE.test(token.text)) {
      currentRunner = null;
      const cause = 'could be a runner or a part. Write a runner like B1: and a part like B-1.';
      entries.push(createProblem(token.lineNumber, token.text, cause));
    } else {
      const entry = readEntry(token, currentRunner, runners);
      if (!isNumberToken(token)) currentRunner = entry.kind === 'range' ? entry.runnerText : null;
      entries.push(entry);
    }
  });
  return entries;
}
