import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { ignoreStrayTap } from './ignoreStrayTap';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  icon?: LucideIcon;
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A screen's main action: a pill with an outline, a gap and a dark core. */
export function PrimaryButton({
  label,
  icon,
  style,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.outline, style]}
      onPress={ignoreStrayTap(label, onPress)}
      {...props}
    >
      <View style={styles.core}>
        {icon && <Icon icon={icon} color="onInverse" size={18} />}
        <Text
          variant="subheading"
          color="onInverse"
          numberOfLines={1}
          isCompact
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  outline: { padding: 3, borderWidth: 1, borderColor: colors.inverse, borderRadius: RADIUS.full },
  core: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.inverse,
  },
  label: { flexShrink: 1 },
}));
