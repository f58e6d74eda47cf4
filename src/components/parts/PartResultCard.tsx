import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { joinDetails } from '@/domain/formatText';
import type { ManualStep } from '@/domain/kit';
import { DEFECT_LABELS, type DefectKind } from '@/domain/partDefect';
import type { PartGroup } from '@/domain/runnerGroups';
import { SPACING } from '@/theme/metrics';

import { PartTitle } from './PartTitle';
import { PartUsageRow } from './PartUsageRow';

interface PartResultCardProps {
  buildId: string;
  part: PartGroup;
  steps: readonly ManualStep[];
  defectKind: DefectKind | undefined;
  onFlag(part: PartGroup): void;
}

export const PartResultCard = memo(function PartResultCard({
  buildId,
  part,
  steps,
  defectKind,
  onFlag,
}: PartResultCardProps): ReactElement {
  const navigation = useNavigation();
  const { label, runner, entries, totalQuantity } = part;
  return (
    <View style={styles.card}>
      <CardRow isFirst isLast={false} style={styles.header}>
        <Touchable
          aria-label={joinDetails(
            `${label} ×${totalQuantity}`,
            `Runner ${runner.code}`,
            defectKind && DEFECT_LABELS[defectKind],
          )}
          style={styles.title}
          onPress={() => navigation.navigate('Runners', { buildId, runnerId: runner.id })}
        >
          <PartTitle part={part} defectKind={defectKind} />
        </Touchable>
        <IconButton
          label={`Flag ${label}`}
          icon={Flag}
          variant="plain"
          onPress={() => onFlag(part)}
        />
      </CardRow>
      {entries.map((entry, index) => (
        // The index as key lets a recycled card reuse its rows.
        <PartUsageRow
          key={index}
          buildId={buildId}
          entry={entry}
          steps={steps}
          isLast={index === entries.length - 1}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  title: { flex: 1, padding: SPACING.md, paddingRight: 0 },
});
