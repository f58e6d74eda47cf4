import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { joinDetails } from '@/domain/formatText';
import { type DefectGroup, type DefectivePart, formatDefect } from '@/domain/partDefect';
import { SPACING } from '@/theme/metrics';

import { DefectChip } from './DefectChip';
import { RunnerTitleRow } from './RunnerTitleRow';

interface DefectCardProps {
  group: DefectGroup;
  onEdit(defect: DefectivePart): void;
}

export function DefectCard({
  group: { runner, defectiveParts },
  onEdit,
}: DefectCardProps): ReactElement {
  return (
    <View>
      <RunnerTitleRow runner={runner} detail={`${defectiveParts.length} flagged`} />
      {defectiveParts.map((defect, index) => (
        <CardRow
          key={defect.part.partId}
          isFirst={false}
          isLast={index === defectiveParts.length - 1}
        >
          <Touchable
            aria-label={joinDetails(defect.part.label, formatDefect(defect))}
            accessibilityHint="Edits or removes the flag"
            style={styles.row}
            onPress={() => onEdit(defect)}
          >
            <View style={styles.texts}>
              <Row isWrapping>
                <Text variant="partLabel" isCompact>
                  {defect.part.label}
                </Text>
                <DefectChip kind={defect.kind} />
              </Row>
              {defect.note !== '' && (
                <Text color="textSecondary" numberOfLines={4}>
                  {defect.note}
                </Text>
              )}
            </View>
            <Icon icon={Pencil} color="textSecondary" size={18} />
          </Touchable>
        </CardRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md + 2 },
  texts: { flex: 1, gap: 2 },
});
