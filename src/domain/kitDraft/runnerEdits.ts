import { v7 as createId } from 'uuid';

import type { Runner } from '@/domain/kit';
import { assignRunnerCodes } from '@/domain/runnerCodes';

import { getCodeText, type RunnerForm } from './fieldSchemas';
import { type KitDraft, sortRunners } from './kitDraft';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Returns the first letter that no runner uses, alone or with a digit as in B1. */
export function suggestRunnerCode(runners: readonly Runner[]): string {
  const usedLetters = new Set(runners.map(runner => runner.code.replace(/\d+$/, '')));
  return LETTERS.find(letter => !usedLetters.has(letter)) ?? '';
}

/** Adds a runner, or changes the one with `runnerId`. `createRunnerFormSchema` validates `form`. */
export function putRunner(
  draft: KitDraft,
  { codeText, colour }: RunnerForm,
  runnerId = createId(),
): KitDraft {
  const previous = draft.runners.find(runner => runner.id === runnerId);
  const otherRunners = draft.runners.filter(runner => runner !== previous);
  const keepsCode = previous !== undefined && getCodeText(previous) === codeText;
  const codes = keepsCode ? [previous] : assignRunnerCodes([codeText], otherRunners);
  const changed = codes.map(({ code, printedCode }) => ({
    id: runnerId,
    code,
    printedCode,
    colour,
  }));
  return { ...draft, runners: sortRunners([...otherRunners, ...changed]) };
}

/** Also removes the runner's parts from every section. */
export function removeRunner(draft: KitDraft, runnerId: string): KitDraft {
  return {
    ...draft,
    runners: draft.runners.filter(runner => runner.id !== runnerId),
    sections: draft.sections.map(section => ({
      ...section,
      parts: section.parts.filter(part => part.runnerId !== runnerId),
    })),
  };
}
