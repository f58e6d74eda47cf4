import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { ModalLayer } from '@/components/overlay/ModalLayer';
import { DURATION_MS, GUTTER, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const MAX_WIDTH = 380;

interface DrawerProps {
  title: string;
  onDismiss(): void;
  /** Rendered in a portal, as the children of a `Sheet` are. */
  children: ReactNode;
}

/** A full-height panel at the right edge. It is open for as long as it is mounted. */
export function Drawer(props: DrawerProps): ReactElement {
  return (
    <ModalLayer title={props.title} alignment="flex-end" onDismiss={props.onDismiss}>
      <DrawerPanel {...props} />
    </ModalLayer>
  );
}

function DrawerPanel({ title, onDismiss, children }: DrawerProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(MAX_WIDTH);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: DURATION_MS.normal })), [offset]);

  return (
    <Animated.View style={[styles.panel, { paddingBottom: bottom }, slideStyle]}>
      <Row style={styles.header}>
        <Text role="heading" variant="title" isCompact style={styles.title}>
          {title}
        </Text>
        <IconButton label="Close" icon={X} variant="plain" onPress={onDismiss} />
      </Row>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flex: 1,
    width: '88%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'flex-end',
    borderTopLeftRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  header: { padding: SPACING.xs, paddingTop: SPACING.sm, paddingLeft: GUTTER },
  title: { flex: 1 },
}));
