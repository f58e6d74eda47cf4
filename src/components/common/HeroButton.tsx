import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeroButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}

/** The white pill on a `HeroSurface`. */
export function HeroButton({ label, icon, onPress }: HeroButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <Icon icon={icon} color="heroButtonText" size={18} />
      <Text variant="heading" color="heroButtonText" isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onHero,
  },
}));
