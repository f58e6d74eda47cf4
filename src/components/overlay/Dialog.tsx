import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { ModalLayer } from './ModalLayer';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss?(): void;
  /** The controls, which stay visible while a long message scrolls. */
  children: ReactNode;
}

export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <ModalLayer title={title} alignment="center" onDismiss={onDismiss}>
      <View style={styles.dialog}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.group}>
          <Text role="heading" variant="title" isCompact>
            {title}
          </Text>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
        </ScrollView>
        <View style={styles.group}>{children}</View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    width: '88%',
    maxWidth: 380,
    flexShrink: 1,
    gap: SPACING.lg,
    marginBottom: SPACING.xxl,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  group: { gap: SPACING.sm },
}));
