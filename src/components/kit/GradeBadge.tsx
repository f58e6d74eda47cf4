import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { Grade } from '@/domain/kit';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

export function GradeBadge({
  grade,
  isOnHero,
}: {
  grade: Grade;
  isOnHero?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isOnHero && styles.onHero]}>
      <Text variant="badge" color={isOnHero ? 'heroText' : 'onInverse'} isCompact>
        {grade}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.xs,
    backgroundColor: colors.inverse,
  },
  onHero: { backgroundColor: colors.onHero },
}));
