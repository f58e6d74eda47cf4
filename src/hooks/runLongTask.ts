import type { LongTask } from '@/services/LongTask';
import { useOverlayStore } from '@/stores/useOverlayStore';

/** Shows the progress dialog until `operation` settles. */
export async function runLongTask<Result>(
  { title, isCancellable }: { title: string; isCancellable: boolean },
  operation: (task: LongTask) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const onCancel = isCancellable ? () => controller.abort() : undefined;
  let isRunning = true;

  function reportProgress(completedFraction: number, detail?: string): void {
    // A native module can deliver its last progress event after its promise has settled.
    if (!isRunning) return;
    useOverlayStore.setState({ taskProgress: { title, completedFraction, detail, onCancel } });
  }

  reportProgress(0);
  try {
    return await operation({ signal: controller.signal, reportProgress });
  } finally {
    isRunning = false;
    useOverlayStore.setState({ taskProgress: null });
  }
}
