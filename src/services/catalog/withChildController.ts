/** Runs `operation` with a controller of its own, which also aborts when `parentSignal` does. */
export async function withChildController<Result>(
  parentSignal: AbortSignal,
  operation: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortChild = (): void => controller.abort();
  if (parentSignal.aborted) abortChild();
  parentSignal.addEventListener('abort', abortChild);
  try {
    return await operation(controller);
  } finally {
    parentSignal.removeEventListener('abort', abortChild);
  }
}
