import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusChip } from '@/components/common/StatusChip';
import type { SectionState } from '@/domain/progress';
import type { Tone } from '@/theme/tones';

export const SECTION_STATE_CHIPS: Record<SectionState, { label: string; tone: Tone }> = {
  not_started: { label: 'Not started', tone: 'neutral' },
  gathering: { label: 'Gathering', tone: 'warning' },
  done: { label: 'Done', tone: 'success' },
};

export function SectionStateChip({ state }: { state: SectionState }): ReactElement {
  return <StatusChip {...SECTION_STATE_CHIPS[state]} style={styles.chip} />;
}

const styles = StyleSheet.create({
  chip: { minWidth: 84 },
});
