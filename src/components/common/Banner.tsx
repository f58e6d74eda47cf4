import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { type Tone, TONES } from '@/theme/tones';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon: LucideIcon;
  tone: Tone;
  action?: { label: string; onPress(): void };
}

export function Banner({ message, icon, tone, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <Row aria-live="polite" style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} color={text} />
      <Text color={text} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <Text variant="label" color={text} isCompact style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { columnGap: SPACING.md, paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
  message: { flex: 1, paddingVertical: SPACING.md, fontSize: 14, lineHeight: 20 },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
