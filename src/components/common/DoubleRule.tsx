import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';

export function DoubleRule(): ReactElement {
  return <View style={useStyles().rule} />;
}

const useStyles = createThemedStyles(colors => ({
  rule: { height: 10, borderTopWidth: 4, borderBottomWidth: 1, borderColor: colors.accent },
}));
