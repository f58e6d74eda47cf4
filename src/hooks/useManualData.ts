import { useMemo } from 'react';

import { createManualIndex, type ManualIndex } from '@/domain/manual/manualIndex';
import type { PartIndex } from '@/domain/partIndex';

import type { LoadState } from './useBuild';
import { useManual, usePartIndex } from './useKit';

export interface ManualData {
  kitId: string;
  manual: ManualIndex;
  partIndex: PartIndex;
}

/** Loads a kit's manual, with the parts that its steps refer to. */
export function useManualData(kitId: string): LoadState<ManualData> {
  const manualQuery = useManual(kitId);
  const partIndexQuery = usePartIndex(kitId);

  const manual = manualQuery.data;
  const partIndex = partIndexQuery.data;
  const data = useMemo(
    () => manual && partIndex && { kitId, partIndex, manual: createManualIndex(manual, partIndex) },
    [kitId, manual, partIndex],
  );
  const failedQuery = [manualQuery, partIndexQuery].find(query => query.error);
  return { data, error: failedQuery?.error ?? null, refetch: () => failedQuery?.refetch() };
}
