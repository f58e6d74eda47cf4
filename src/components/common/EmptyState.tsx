import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RunnerDrawing } from '@/components/kit/RunnerDrawing';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { ScrollContent } from './ScrollContent';
import { Text } from './Text';

const MAX_ILLUSTRATION_SIZE = 196;
const ILLUSTRATION_HEIGHT_FRACTION = 0.23;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the drawing of a runner. */
  icon?: LucideIcon;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, and says what to do next. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      {icon ? (
        <View style={[styles.circle, styles.iconCircle]}>
          <Icon icon={icon} color="accentText" size={40} strokeWidth={1.75} />
        </View>
      ) : (
        <RunnerIllustration seed={title} />
      )}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollContent>
  );
}

function RunnerIllustration({ seed }: { seed: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_ILLUSTRATION_SIZE, height * ILLUSTRATION_HEIGHT_FRACTION);
  const parts = [colors.paper, colors.accent, colors.textSecondary] as const;
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <RunnerDrawing seed={seed} size={size * 0.84} palette={{ frame: colors.tintStrong, parts }} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.base,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.base,
    borderRadius: RADIUS.full,
    backgroundColor: colors.tint,
  },
  iconCircle: { width: 96, height: 96 },
  message: { maxWidth: 320 },
  actions: { maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.base },
}));
