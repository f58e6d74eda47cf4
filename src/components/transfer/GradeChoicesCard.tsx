import { sumBy } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { GradeBadge } from '@/components/kit/GradeBadge';
import { GradeChips } from '@/components/kit/GradeChips';
import { Sheet } from '@/components/overlay/Sheet';
import {
  getScaleGrade,
  groupUngradedByScale,
  type ScaleGroup,
} from '@/domain/collectionCsv/importChoices';
import { formatCount } from '@/domain/formatText';
import type { Grade } from '@/domain/kit';
import type { CollectionImport } from '@/hooks/useCollectionImport';
import { SPACING } from '@/theme/metrics';

import { ImportSection } from './ImportSection';

/** Kits in a rarer scale are few, and are quicker to select in the list. */
const MAX_SCALE_GROUP_COUNT = 5;

/** Sets the grade of the kits that have none in the file: of all of them, or of one scale. */
export function GradeChoicesCard({ preview }: { preview: CollectionImport }): ReactElement | null {
  const { grades, changeGrades } = preview;
  const { entries } = preview.parsed;
  const groups = useMemo(() => groupUngradedByScale(entries), [entries]);
  const [editedGroup, setEditedGroup] = useState<ScaleGroup | null>(null);
  if (groups.length === 0) return null;
  const ungradedCount = sumBy(groups, group => group.kitCount);
  const listedGroups = groups.length > 1 ? groups.slice(0, MAX_SCALE_GROUP_COUNT) : [];

  function setGroupGrade({ scale }: ScaleGroup, grade: Grade): void {
    changeGrades({ byScale: new Map(grades.byScale).set(scale, grade) });
    setEditedGroup(null);
  }

  return (
    <ImportSection
      title="Grades"
      hint={`The file gives no grade for ${formatCount(ungradedCount, 'kit')}.`}
    >
      <Card>
        <View style={styles.fallback}>
          <Text variant="label">Import them as</Text>
          <GradeChips
            label="Grade of kits without one"
            selectedGrade={grades.fallback}
            onSelect={fallback => changeGrades({ fallback })}
          />
        </View>
        {listedGroups.map(group => (
          <Fragment key={group.scale}>
            <Divider />
            <ListRow
              label={formatScale(group)}
              description={formatCount(group.kitCount, 'kit')}
              accessory={
                <Row>
                  <GradeBadge grade={getScaleGrade(grades, group.scale)} />
                  <Icon icon={ChevronDown} color="textSecondary" />
                </Row>
              }
              onPress={() => setEditedGroup(group)}
            />
          </Fragment>
        ))}
      </Card>
      {editedGroup && (
        <Sheet
          title={`${formatScale(editedGroup)} · ${formatCount(editedGroup.kitCount, 'kit')}`}
          onDismiss={() => setEditedGroup(null)}
        >
          <GradeChips
            label="Grade of this scale"
            selectedGrade={getScaleGrade(grades, editedGroup.scale)}
            onSelect={grade => setGroupGrade(editedGroup, grade)}
          />
        </Sheet>
      )}
    </ImportSection>
  );
}

function formatScale({ scale }: ScaleGroup): string {
  return scale === null ? 'No scale' : `Scale ${scale}`;
}

const styles = StyleSheet.create({
  fallback: { gap: SPACING.xs, padding: SPACING.md, paddingBottom: SPACING.sm },
});
