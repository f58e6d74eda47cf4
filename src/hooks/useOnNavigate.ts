import { useState } from 'react';

/**
 * Lets a mounted tab apply its route's params to its own state. Each navigation brings a new
 * `params` object, even when the values are the same.
 */
export function useOnNavigate<Params>(
  params: Params | undefined,
  applyParams: (params: Params) => void,
): void {
  const [appliedParams, setAppliedParams] = useState<Params>();
  if (params === appliedParams) return;
  setAppliedParams(params);
  if (params !== undefined) applyParams(params);
}
