import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { formatCount } from '@/domain/formatText';
import { groupDefects } from '@/domain/partDefect';
import type { BuildData } from '@/hooks/useBuild';
import { useDefects } from '@/hooks/useDefects';

const MAX_LABEL_COUNT = 3;

export function DefectSummaryRow({ build, partIndex }: BuildData): ReactElement | null {
  const navigation = useNavigation();
  const { buildId } = build;
  const labels = groupDefects(partIndex, useDefects(buildId).data ?? {})
    .flatMap(group => group.defectiveParts)
    .map(defect => defect.part.label);

  if (labels.length === 0) return null;
  return (
    <Card>
      <ListRow
        label="Missing or broken"
        description={
          labels.length > MAX_LABEL_COUNT ? formatCount(labels.length, 'part') : labels.join(', ')
        }
        icon={Flag}
        onPress={() => navigation.navigate('Defects', { buildId })}
      />
    </Card>
  );
}
