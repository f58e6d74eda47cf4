import { z } from 'zod';

import type { Runner } from '@/domain/kit';
import { collapseWhitespace, parseScale } from '@/domain/kitFields';
import { LIMITS } from '@/domain/limits';
import { findRunner, normalizeRunnerCode } from '@/domain/runnerCodes';

export const DUPLICATE_RUNNER_MESSAGE = 'Runner code already used';

const RUNNER_CODE = /^[A-Z\d][A-Z\d -]*$/;

function createNameSchema(subject: string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, `Enter a ${subject} name`)
    .max(maxLength, `A ${subject} name can have up to ${maxLength} characters`);
}

export const kitDetailsSchema = z.object({
  name: createNameSchema('kit', LIMITS.kitNameLength),
  scale: z
    .string()
    .overwrite(text => parseScale(text) ?? '')
    .max(LIMITS.scaleLength, `A scale can have up to ${LIMITS.scaleLength} characters`),
});

export type KitDetails = z.infer<typeof kitDetailsSchema>;

export const sectionFormSchema = z.object({
  name: createNameSchema('section', LIMITS.sectionNameLength),
});

export interface RunnerForm {
  /** The code as it is printed on the runner. */
  codeText: string;
  colour: string | null;
}

export function getCodeText(runner: Runner): string {
  return runner.printedCode ?? runner.code;
}

function getRunnerCodeError(codeText: string, otherRunners: readonly Runner[]): string | null {
  const code = normalizeRunnerCode(codeText);
  if (code === '') return 'Enter a runner code';
  if (code.length > LIMITS.printedCodeLength) {
    return `A runner code can have up to ${LIMITS.printedCodeLength} characters`;
  }
  if (!RUNNER_CODE.test(code)) return 'Use letters and digits, like A or PC1';
  return findRunner(code, otherRunners) ? DUPLICATE_RUNNER_MESSAGE : null;
}

/** The unchanged code of `editedRunner` is always valid, because a kit file allows more. */
export function createRunnerFormSchema(
  runners: readonly Runner[],
  editedRunner?: Runner,
): z.ZodType<RunnerForm, RunnerForm> {
  const otherRunners = runners.filter(runner => runner.id !== editedRunner?.id);
  return z.object({
    codeText: z.string().superRefine((codeText, context) => {
      if (editedRunner && codeText === getCodeText(editedRunner)) return;
      const message = getRunnerCodeError(codeText, otherRunners);
      if (message !== null) context.addIssue(message);
    }),
    colour: z.string().nullable(),
  });
}
