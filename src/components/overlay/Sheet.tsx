import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { DURATION_MS, GUTTER, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { ModalLayer } from './ModalLayer';

const ENTRY_OFFSET = 240;
const DISMISS_OFFSET = 80;
const SPRING = { duration: DURATION_MS.normal, dampingRatio: 1 };

interface SheetProps {
  title: string;
  onDismiss(): void;
  /** Gives the whole height to `children`, which then scroll by themselves, as a FlashList does. */
  isFullHeight?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /**
   * Rendered in a portal, outside the screen's route. Keep a text field's state inside the
   * children, because state that passes through the portal arrives a render late.
   */
  children: ReactNode;
}

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  onDismiss,
  isFullHeight,
  footer,
  children,
}: SheetProps): ReactElement {
  return (
    <ModalLayer title={title} alignment="flex-end" onDismiss={onDismiss}>
      <SheetPanel title={title} onDismiss={onDismiss} isFullHeight={isFullHeight} footer={footer}>
        {children}
      </SheetPanel>
    </ModalLayer>
  );
}

function SheetPanel({
  title,
  onDismiss,
  isFullHeight,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withSpring(0, SPRING));
      if (translationY > DISMISS_OFFSET) onDismiss();
    });

  return (
    <Animated.View
      style={[styles.panel, isFullHeight && styles.fill, { paddingBottom: bottom }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <SheetHandle />
          <Row style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} isCompact style={styles.fill}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} variant="plain" onPress={onDismiss} />
          </Row>
        </View>
      </GestureDetector>
      {isFullHeight ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.content}>{footer}</View>}
    </Animated.View>
  );
}

export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.swatchBorder,
  },
  header: { paddingLeft: GUTTER, paddingRight: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.base },
}));
