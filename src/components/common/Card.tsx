import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.row, styles.first, styles.last, style]} {...props} />;
}

/** One row of a card that a virtualized list draws row by row. */
export function CardRow({
  isFirst,
  isLast,
  style,
  ...props
}: ViewProps & { isFirst: boolean; isLast: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last, style]} {...props} />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  last: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
