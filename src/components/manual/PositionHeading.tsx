import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';

interface PositionHeadingProps {
  title: string;
  /** Follows the title, as in "Step 18 of 46". */
  totalCount?: number;
  detail: string;
  /** One button. */
  children: ReactNode;
}

export function PositionHeading({
  title,
  totalCount,
  detail,
  children,
}: PositionHeadingProps): ReactElement {
  return (
    <Row isWrapping>
      <View style={styles.texts}>
        <Text role="heading" aria-live="polite" variant="title" numberOfLines={1} isCompact>
          {title}
          {totalCount !== undefined && (
            <Text color="textSecondary" isCompact>{` of ${totalCount}`}</Text>
          )}
        </Text>
        <Text color="textSecondary" numberOfLines={1} isCompact>
          {detail}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 148 },
});
