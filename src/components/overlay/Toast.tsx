import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { hideToast, type ToastRequest } from '@/stores/useOverlayStore';
import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 6_000;

/** Sits at the top, clear of the keyboard. Taps pass through everything but its action. */
export function Toast({ toast }: { toast: ToastRequest }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { message, tone, action } = toast;
  const isError = tone === 'error';
  const contentColor = isError ? 'onAccent' : 'onInverse';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsTime = toast.tone === 'error' || toast.action !== undefined;
    const timer = setTimeout(hideToast, needsTime ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Portal>
      <View
        role="alert"
        style={[
          styles.toast,
          isError && styles.error,
          action && styles.betweenButtons,
          { top, left, right },
        ]}
      >
        <Row style={styles.content}>
          {!action && <Icon icon={isError ? CircleAlert : CircleCheck} color={contentColor} />}
          <Text variant="label" color={contentColor} isCompact style={styles.message}>
            {message}
          </Text>
        </Row>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="heading" color={contentColor} isCompact style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    marginTop: SPACING.xs,
    marginHorizontal: GUTTER - 2,
    minHeight: 52,
    flexDirection: 'row',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.inverse,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  // A tap that is aimed at a header button must not land on the action.
  betweenButtons: { marginHorizontal: GUTTER + TOUCH_TARGET + SPACING.xs },
  error: { backgroundColor: colors.accent },
  content: {
    flex: 1,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { minWidth: TOUCH_TARGET, justifyContent: 'center', paddingRight: SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
