import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { GUTTER, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';
import { FONTS } from '@/theme/typography';

export function Wordmark(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.underline}>
      <Text role="heading" aria-label="Sprueline" variant="heading" isCompact style={styles.name}>
        SPRUELINE
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  underline: {
    alignSelf: 'flex-start',
    margin: GUTTER,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.accent,
  },
  name: { marginRight: -4, fontFamily: FONTS.extraBold, letterSpacing: 4 },
}));
