import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { type Grade, GRADES } from '@/domain/kit';
import { SPACING } from '@/theme/metrics';

interface GradeFilterProps {
  /** Null selects every grade. */
  selectedGrade: Grade | null;
  onSelect(grade: Grade | null): void;
}

export function GradeFilter({ selectedGrade, onSelect }: GradeFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Grade filter"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.chips}
    >
      {[null, ...GRADES].map(grade => (
        <Chip
          key={grade}
          role="radio"
          label={grade ?? 'All'}
          isSelected={grade === selectedGrade}
          onPress={() => onSelect(grade)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  chips: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs },
});
