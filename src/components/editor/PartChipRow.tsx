import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardRow } from '@/components/common/Card';
import { PartChip } from '@/components/kit/PartChip';
import type { LabelledPart } from '@/domain/kitDraft/partEdits';
import { SPACING } from '@/theme/metrics';

const CHIPS_PER_ROW = 60;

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
}: PartChunk & { onPressPart?(part: LabelledPart): void }): ReactElement {
  return (
    <CardRow isFirst={isFirst} isLast={isLast} style={styles.chips}>
      {parts.map(part => (
        <PartChip
          key={part.label}
          label={part.label}
          quantity={part.quantity}
          runnerColour={part.runnerColour}
          {...(onPressPart && { onPress: () => onPressPart(part) })}
        />
      ))}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
});
