import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { GradeChips } from '@/components/kit/GradeChips';
import { formatCount } from '@/domain/formatText';
import type { Grade } from '@/domain/kit';
import { SPACING } from '@/theme/metrics';

interface SelectionBarProps {
  kitCount: number;
  onSelectGrade(grade: Grade): void;
  onClear(): void;
}

export function SelectionBar({
  kitCount,
  onSelectGrade,
  onClear,
}: SelectionBarProps): ReactElement {
  return (
    <Card style={styles.bar}>
      <Row>
        <Text variant="heading" aria-live="polite" isCompact style={styles.title}>
          {`Set the grade of ${formatCount(kitCount, 'kit')}`}
        </Text>
        <IconButton label="Clear selection" icon={X} variant="plain" onPress={onClear} />
      </Row>
      <GradeChips label="Grade of the selected kits" onSelect={onSelectGrade} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: SPACING.md, paddingBottom: SPACING.sm },
  title: { flex: 1 },
});
