import { chunk } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardRow } from '@/components/common/Card';
import { PartChip } from '@/components/kit/PartChip';
import type { PartKey } from '@/domain/kitDraft/kitDraft';
import type { LabelledPart } from '@/domain/kitDraft/partEdits';
import { SPACING } from '@/theme/metrics';

const CHIPS_PER_ROW = 60;

interface PartHandler {
  onPressPart?(partKey: PartKey): void;
}

export interface PartChunk {
  parts: LabelledPart[];
  isFirst: boolean;
  isLast: boolean;
}

/** Splits a section's parts into the rows of a virtualized list. */
export function splitIntoChunks(parts: readonly LabelledPart[]): PartChunk[] {
  return chunk(parts, CHIPS_PER_ROW).map((chunkParts, index, chunks) => ({
    parts: chunkParts,
    isFirst: index === 0,
    isLast: index === chunks.length - 1,
  }));
}

export function PartChipRow({
  parts,
  isFirst,
  isLast,
  onPressPart,
}: PartChunk & PartHandler): ReactElement {
  return (
    <CardRow isFirst={isFirst} isLast={isLast} style={styles.chips}>
      {parts.map(part => (
        <DraftPartChip key={part.label} {...part} onPressPart={onPressPart} />
      ))}
    </CardRow>
  );
}

/** Takes only primitives and a stable handler, so that a tap on the grid renders one chip. */
const DraftPartChip = memo(function DraftPartChip({
  runnerId,
  number,
  onPressPart,
  ...chip
}: LabelledPart & PartHandler): ReactElement {
  return (
    <PartChip
      {...chip}
      {...(onPressPart && { onPress: () => onPressPart({ runnerId, number }) })}
    />
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
});
