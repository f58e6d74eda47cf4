import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { ignoreStrayTap } from './ignoreStrayTap';
import type { ButtonProps } from './PrimaryButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  outlined: 'text',
  /** Stands beside a `PrimaryButton`. */
  pill: 'text',
  filled: 'onInverse',
  destructive: 'onAccent',
  link: 'accentText',
} as const satisfies Record<string, ColorName>;

export function Button({
  label,
  icon,
  variant = 'outlined',
  style,
  onPress,
  ...props
}: ButtonProps & { variant?: keyof typeof CONTENT_COLORS }): ReactElement {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      onPress={ignoreStrayTap(label, onPress)}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} size={17} />}
      <Text
        variant={variant === 'pill' ? 'subheading' : 'label'}
        color={color}
        isCentered
        isCompact
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => {
  const outlined = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface };
  return {
    button: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.md,
    },
    outlined,
    pill: { ...outlined, minHeight: 56, borderRadius: RADIUS.full },
    filled: { backgroundColor: colors.inverse },
    destructive: { backgroundColor: colors.accent },
    link: {},
    label: { flexShrink: 1 },
  };
});
