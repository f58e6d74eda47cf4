import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

interface ScreenProps {
  /** A tab screen leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  children: ReactNode;
}

/** The root of every screen. It keeps its children clear of the system bars and the keyboard. */
export function Screen({ isTab, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <View style={[styles.screen, padding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Docks controls below a screen's scrolling content. */
export function ScreenFooter({
  isRow,
  children,
}: {
  isRow?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.footer, isRow && styles.row]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
}));
