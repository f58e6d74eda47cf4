import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from '@/components/common/Card';
import { CheckMark } from '@/components/common/Checkbox';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { GradeBadge } from '@/components/kit/GradeBadge';
import { KitCover } from '@/components/kit/KitCover';
import { STATUS_LABELS } from '@/domain/collectionCsv/buildStates';
import type { CollectionKit } from '@/domain/collectionCsv/importChoices';
import { formatDate, joinDetails } from '@/domain/formatText';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

interface ImportKitRowProps {
  kit: CollectionKit;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function ImportKitRow({
  kit,
  isFirst,
  isLast,
  isSelected,
  onPress,
}: ImportKitRowProps): ReactElement {
  const styles = useStyles();
  const date = kit.state === 'completed' ? kit.completedAt : kit.startedAt;
  return (
    <CardRow isFirst={isFirst} isLast={isLast} style={isSelected && styles.selected}>
      <Touchable role="checkbox" aria-checked={isSelected} style={styles.row} onPress={onPress}>
        <KitCover name={kit.name} grade={kit.grade} size={44} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {kit.name}
          </Text>
          <Row isWrapping>
            <GradeBadge grade={kit.grade} />
            <Text variant="detail" color="textSecondary" style={styles.details}>
              {joinDetails(kit.scale, STATUS_LABELS[kit.state], date && formatDate(date))}
            </Text>
          </Row>
        </View>
        <CheckMark checked={isSelected} />
      </Touchable>
    </CardRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  selected: { backgroundColor: colors.tintMuted },
  texts: { flex: 1, gap: SPACING.xs },
  details: { flexShrink: 1 },
}));
