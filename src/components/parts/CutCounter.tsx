import type { ReactElement, ReactNode } from 'react';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { getProgressPercent } from '@/domain/build';
import type { BuildProgress } from '@/domain/progress';
import { useProgress } from '@/hooks/useBuild';

interface CutCounterProps {
  buildId: string;
  selectCutQuantity(progress: BuildProgress): number;
  totalQuantity: number;
  /** Follows the bar. */
  children?: ReactNode;
}

export function CutCounter({
  buildId,
  selectCutQuantity,
  totalQuantity,
  children,
}: CutCounterProps): ReactElement {
  const cutQuantity = useProgress(buildId, selectCutQuantity);
  return (
    <Row>
      <Text variant="title" isCompact>
        {cutQuantity}
        <Text color="textSecondary" isCompact>{`/${totalQuantity} cut`}</Text>
      </Text>
      <ProgressBar label="Parts cut" percent={getProgressPercent(cutQuantity, totalQuantity)} />
      {children}
    </Row>
  );
}
