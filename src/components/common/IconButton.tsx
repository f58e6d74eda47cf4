import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'text',
  filled: 'onInverse',
  tinted: 'accentText',
  accent: 'onAccent',
  plain: 'textSecondary',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  label,
  icon,
  variant = 'outlined',
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon icon={icon} color={ICON_COLORS[variant]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 2 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  filled: { backgroundColor: colors.inverse },
  tinted: { backgroundColor: colors.tint },
  accent: { backgroundColor: colors.accent },
  plain: {},
}));
