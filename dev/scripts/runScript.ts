import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_ROOT } from './settings';

/** A failure whose message is sufficient, so that a stack trace would add nothing. */
export class ScriptError extends Error {}

interface CommandOptions {
  cwd?: string;
  /** Added to this process's environment. */
  env?: Record<string, string>;
}

/** Runs `executable` with this process's output streams, and rejects if it fails. */
export async function runCommand(
  executable: string,
  args: string[],
  { cwd = PROJECT_ROOT, env }: CommandOptions = {},
): Promise<void> {
  const child = spawn(executable, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new ScriptError(`${executable} ${args.join(' ')} exited with ${exitCode ?? signal}.`);
  }
}

/** Runs a script's entry point, and turns a failure into a message and an exit code. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  });
}
