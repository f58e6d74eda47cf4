import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { debounce, isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { isPartGroupDone } from '@/domain/checklist';
import type { BuildProgress } from '@/domain/progress';
import type { PartGroup } from '@/domain/runnerGroups';

import { buildKeys, useProgressReader } from './useBuild';

/** Rows stay where they are until no tick has come for this long. */
const HIDE_DELAY_MS = 1_500;

/** About one reaction time: a tap this soon after rows moved was aimed at the earlier layout. */
const TAP_LOCK_MS = 350;

interface HiddenParts {
  hiddenPartIds: ReadonlySet<string>;
  isTapLocked: boolean;
}

/** Tracks which of `hideableParts` are done. A tick does not render the caller again. */
export function useHiddenParts(buildId: string, hideableParts: readonly PartGroup[]): HiddenParts {
  const queryClient = useQueryClient();
  const readProgress = useProgressReader(buildId);
  const [hiddenPartIds, setHiddenPartIds] = useState(() =>
    getDonePartIds(readProgress(), hideableParts),
  );
  const [isTapLocked, setIsTapLocked] = useState(false);

  useEffect(() => {
    const scheduleUpdate = debounce(() => {
      const donePartIds = getDonePartIds(readProgress(), hideableParts);
      if (isEqual([...donePartIds], [...hiddenPartIds])) return;
      setHiddenPartIds(donePartIds);
      setIsTapLocked(true);
    }, HIDE_DELAY_MS);
    const filter = { queryKey: buildKeys.progress(buildId) };
    const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'updated' && matchQuery(filter, query)) scheduleUpdate();
    });
    scheduleUpdate();
    return () => {
      unsubscribe();
      scheduleUpdate.cancel();
    };
  }, [queryClient, buildId, readProgress, hideableParts, hiddenPartIds]);

  useEffect(() => {
    if (!isTapLocked) return undefined;
    const timer = setTimeout(() => setIsTapLocked(false), TAP_LOCK_MS);
    return () => clearTimeout(timer);
  }, [isTapLocked]);

  return { hiddenPartIds, isTapLocked };
}

function getDonePartIds(progress: BuildProgress, parts: readonly PartGroup[]): Set<string> {
  return new Set(parts.filter(part => isPartGroupDone(progress, part)).map(part => part.partId));
}
