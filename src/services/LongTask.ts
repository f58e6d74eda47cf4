/** Connects a slow operation to the progress dialog. */
export interface LongTask {
  /** Aborts when the builder taps Cancel. */
  signal: AbortSignal;
  reportProgress(completedFraction: number, detail?: string): void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled');
    this.name = 'TaskCancelledError';
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new TaskCancelledError();
}
