import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import { type Grade, GRADES } from '@/domain/kit';
import { SPACING } from '@/theme/metrics';

interface GradeChipsProps {
  label: string;
  selectedGrade?: Grade;
  onSelect(grade: Grade): void;
}

export function GradeChips({ label, selectedGrade, onSelect }: GradeChipsProps): ReactElement {
  return (
    <Row isWrapping role="radiogroup" aria-label={label} style={styles.chips}>
      {GRADES.map(grade => (
        <Chip
          key={grade}
          role="radio"
          label={grade}
          isSelected={grade === selectedGrade}
          onPress={() => onSelect(grade)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: SPACING.xs, rowGap: 0 } });
