import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayHost } from '@/components/overlay/OverlayHost';
import { BUILD_SCREENS } from '@/screens/build';
import { CATALOG_SCREENS } from '@/screens/catalog';
import { COLLECTION_SCREENS } from '@/screens/collection';
import { EDITOR_SCREENS } from '@/screens/editor';
import { MANUAL_SCREENS } from '@/screens/manual';
import { SETTINGS_SCREENS } from '@/screens/settings';
import { TRANSFER_SCREENS } from '@/screens/transfer';
import { useTheme } from '@/theme/ThemeContext';

import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <OverlayHost>{children}</OverlayHost>,
  screens: {
    Tabs: TabNavigator,
    ...BUILD_SCREENS,
    ...CATALOG_SCREENS,
    ...COLLECTION_SCREENS,
    ...EDITOR_SCREENS,
    ...MANUAL_SCREENS,
    ...SETTINGS_SCREENS,
    ...TRANSFER_SCREENS,
  },
}).with(function StackWithOptions({ Navigator }) {
  const animation = useReducedMotion() ? 'fade' : 'slide_from_right';
  return (
    <Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true, orientation: 'portrait', animation }}
    />
  );
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [isDark, colors]);
  return <Navigation theme={navigationTheme} />;
}
