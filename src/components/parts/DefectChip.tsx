import type { ReactElement } from 'react';

import { StatusChip } from '@/components/common/StatusChip';
import { DEFECT_LABELS, type DefectKind } from '@/domain/partDefect';

export function DefectChip({ kind }: { kind: DefectKind }): ReactElement {
  return <StatusChip label={DEFECT_LABELS[kind]} tone="warning" />;
}
