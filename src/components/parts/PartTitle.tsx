import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { RunnerBadge } from '@/components/kit/RunnerBadge';
import { joinDetails } from '@/domain/formatText';
import type { DefectKind } from '@/domain/partDefect';
import type { PartGroup } from '@/domain/runnerGroups';
import { SPACING } from '@/theme/metrics';

import { DefectChip } from './DefectChip';
import { QuantityChip } from './QuantityChip';

interface PartTitleProps {
  part: Pick<PartGroup, 'label' | 'runner' | 'totalQuantity'>;
  defectKind?: DefectKind;
}

export function PartTitle({
  part: { label, runner, totalQuantity },
  defectKind,
}: PartTitleProps): ReactElement {
  return (
    <Row style={styles.title}>
      <RunnerBadge runner={runner} size={44} />
      <View style={styles.texts}>
        <Row isWrapping>
          <Text variant="partLabel" isCompact>
            {label}
          </Text>
          <QuantityChip quantity={totalQuantity} />
          {defectKind && <DefectChip kind={defectKind} />}
        </Row>
        <Text variant="detail" color="textSecondary" isCompact>
          {joinDetails(`Runner ${runner.code}`, runner.printedCode, runner.colour)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { columnGap: SPACING.md },
  texts: { flex: 1 },
});
