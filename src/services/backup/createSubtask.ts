import type { LongTask } from '@/services/LongTask';

/**
 * Maps one phase's progress onto the range from `startPercent` to `endPercent` of `task`. Only a
 * change of a whole percent is passed on, so that thousands of photos cause few renders.
 */
export function createSubtask(
  task: LongTask,
  [startPercent, endPercent]: [number, number],
  phaseDetail?: string,
): LongTask {
  let reportedPercent: number | undefined;
  return {
    signal: task.signal,
    reportProgress(completedFraction, detail) {
      const percent = Math.floor(startPercent + (endPercent - startPercent) * completedFraction);
      if (percent !== reportedPercent) task.reportProgress(percent / 100, phaseDetail ?? detail);
      reportedPercent = percent;
    },
  };
}
