import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function whose identity never changes, and which calls the latest `callback`. */
export function useLatestCallback<Argument>(
  callback: (argument: Argument) => void,
): (argument: Argument) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback(argument => latest.current(argument), []);
}
