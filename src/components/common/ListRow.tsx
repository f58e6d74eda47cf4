import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Shown at the end of the row, in place of the chevron. */
  accessory?: ReactNode;
  onPress(): void;
}

export function ListRow({
  label,
  description,
  icon,
  isDestructive,
  accessory = <Icon icon={ChevronRight} color="textSecondary" />,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'accentText' : 'text';
  return (
    <Touchable aria-label={label} accessibilityHint={description} style={styles.row} {...props}>
      {icon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
          <Icon icon={icon} color={color} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="subheading" color={color}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which makes a larger target than the platform's control. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={
        <View style={[styles.switchTrack, isOn && styles.switchOn]}>
          <View style={styles.switchThumb} />
        </View>
      }
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  iconTile: { padding: 10, borderRadius: RADIUS.md, backgroundColor: colors.surfaceMuted },
  destructiveTile: { backgroundColor: colors.tint },
  texts: { flex: 1 },
  switchTrack: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.controlBorder,
  },
  switchOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  switchThumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.full,
    backgroundColor: colors.checkMark,
  },
}));
