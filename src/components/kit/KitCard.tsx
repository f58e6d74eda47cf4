import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Grade } from '@/domain/kit';
import { SPACING } from '@/theme/metrics';

import { GradeBadge } from './GradeBadge';
import { KitCover } from './KitCover';

interface KitCardProps {
  kit: { name: string; grade: Grade; coverUri?: string | null };
  /** Follows the grade. */
  details: string;
  /** A `StatusChip` that follows the details. */
  status?: ReactNode;
  /** A line below the details. */
  footer?: ReactNode;
  /** A control at the end of the card, outside its own touch target. */
  accessory?: ReactNode;
  onPress(): void;
}

export function KitCard({
  kit,
  details,
  status,
  footer,
  accessory,
  onPress,
}: KitCardProps): ReactElement {
  return (
    <Card testID="kit-card" style={styles.card}>
      <Touchable style={[styles.body, !accessory && styles.bodyEnd]} onPress={onPress}>
        <KitCover name={kit.name} grade={kit.grade} coverUri={kit.coverUri} size={62} />
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={2}>
            {kit.name}
          </Text>
          <Row isWrapping>
            <GradeBadge grade={kit.grade} />
            {details !== '' && (
              <Text variant="detail" color="textSecondary" style={styles.details}>
                {details}
              </Text>
            )}
            {status}
          </Row>
          {footer}
        </View>
      </Touchable>
      {accessory}
    </Card>
  );
}

export function KitCardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  bodyEnd: { paddingRight: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  details: { flexShrink: 1 },
  separator: { height: SPACING.md },
});
