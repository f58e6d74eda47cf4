import { without } from 'es-toolkit';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { css } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useOverlayStore } from '@/stores/useOverlayStore';
import { DURATION_MS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const FADE_IN = {
  animationName: css.keyframes({ from: { opacity: 0 } }),
  animationDuration: DURATION_MS.fast,
};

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

  const isCovered = useModalStack();
  useAndroidBack(onDismiss, !isCovered);

  const insetStyle = { paddingTop: top + SPACING.base, paddingLeft: left, paddingRight: right };
  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={[styles.scrim, FADE_IN]}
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

/** Puts the caller on top of the open modals, and returns whether a later one covers it. */
function useModalStack(): boolean {
  const modalId = useId();
  useEffect(() => {
    Keyboard.dismiss();
    useOverlayStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () =>
      useOverlayStore.setState(({ modalIds }) => ({ modalIds: without(modalIds, modalId) }));
  }, [modalId]);
  return useOverlayStore(({ modalIds }) => modalIds.slice(0, -1).includes(modalId));
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
}));
