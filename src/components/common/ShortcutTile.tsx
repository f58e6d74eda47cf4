import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ShortcutTileProps {
  label: string;
  icon: LucideIcon;
  disabled?: boolean;
  onPress(): void;
}

export function ShortcutTile({ label, icon, ...props }: ShortcutTileProps): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <Card style={styles.tile}>
        <Icon icon={icon} color="accentText" size={22} />
      </Card>
      <Text variant="caption" isCentered isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: SPACING.xs },
  tile: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
