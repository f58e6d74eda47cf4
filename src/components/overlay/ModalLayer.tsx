import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayStore } from '@/stores/useOverlayStore';
import { DURATION_MS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

interface ModalLayerProps {
  title: string;
  alignment: 'center' | 'flex-end';
  /** Without it, the backdrop and Android's back button do nothing. */
  onDismiss?(): void;
  children: ReactNode;
}

/** The backdrop, back button and keyboard handling that sheets and dialogs share. */
export function ModalLayer({
  title,
  alignment,
  onDismiss,
  children,
}: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: DURATION_MS.fast }));
    Keyboard.dismiss();
    addToVisibleModalCount(1);
    return () => addToVisibleModalCount(-1);
  }, [opacity]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss?.();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  const insetStyle = { paddingTop: top + SPACING.base, paddingLeft: left, paddingRight: right };
  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.scrim, fadeStyle]}
        onAccessibilityEscape={onDismiss}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          testID="modal-backdrop"
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.content, insetStyle, { justifyContent: alignment }]}
        >
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

function addToVisibleModalCount(difference: number): void {
  useOverlayStore.setState(state => ({ visibleModalCount: state.visibleModalCount + difference }));
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
}));
