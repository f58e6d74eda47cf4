import { UserFacingError } from '@/domain/UserFacingError';
import type { FileLogger } from '@/services/FileLogger';
import { TaskCancelledError } from '@/services/LongTask';
import { showDialog, showToast } from '@/stores/useOverlayStore';

/**
 * Shows a failed action to the builder. A refusal explains itself in a dialog, and an unexpected
 * error is logged. `failureTitle` reads like "Couldn't delete the kit".
 */
export function reportFailure(logger: FileLogger, failureTitle: string, error: unknown): void {
  if (error instanceof TaskCancelledError) return;
  void logger.logProblem(failureTitle, error);
  if (error instanceof UserFacingError) {
    void showDialog({ title: failureTitle, message: error.message });
  } else {
    showToast({ tone: 'error', message: `${failureTitle}. Check your storage and try again.` });
  }
}
