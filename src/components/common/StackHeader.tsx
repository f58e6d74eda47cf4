import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING, TOUCH_TARGET } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** One or two `IconButton`s. */
  children?: ReactNode;
}

export function StackHeader({ title, subtitle, children }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton label="Go back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        <Text role="heading" variant="subheading" numberOfLines={1} isCentered isCompact>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="textSecondary" numberOfLines={1} isCentered isCompact>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER - 2,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  actions: { minWidth: TOUCH_TARGET, flexDirection: 'row' },
});
