import type { ReactElement, ReactNode } from 'react';

import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import type { BuildDefects } from '@/domain/partDefect';
import { type BuildData, useBuildData } from '@/hooks/useBuild';
import { useDefects } from '@/hooks/useDefects';
import { useKeepAwake } from '@/hooks/useKeepAwake';

export interface BuildToolData extends BuildData {
  defects: BuildDefects;
}

interface BuildToolScreenProps {
  buildId: string;
  title: string;
  children(data: BuildToolData): ReactNode;
}

/** The header, loading state and error state of a screen that looks into a build's parts. */
export function BuildToolScreen({ buildId, title, children }: BuildToolScreenProps): ReactElement {
  const buildQuery = useBuildData(buildId);
  const defectsQuery = useDefects(buildId);
  useKeepAwake();
  return (
    <Screen>
      <StackHeader title={title} subtitle={buildQuery.data?.build.name} />
      <QueryContent query={buildQuery}>
        {data => (
          <QueryContent query={defectsQuery}>
            {defects => children({ ...data, defects })}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
