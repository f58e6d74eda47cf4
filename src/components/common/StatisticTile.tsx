import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';
import { type Tone, TONES } from '@/theme/tones';

import { Icon } from './Icon';
import { SvgBackground } from './SvgBackground';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatisticTileProps {
  value: string | number;
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress?(): void;
}

/** A bevelled tile that fades to pastel. Tiles share the width of a `Row`. */
export function StatisticTile({
  value,
  label,
  icon,
  tone,
  onPress,
}: StatisticTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const { fill, text } = TONES[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible style={styles.tile} {...(onPress && { onPress })}>
      <SvgBackground>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0.3} stopColor={colors.surface} />
            <Stop offset={1} stopColor={colors[fill]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" rx={RADIUS.xs} fill={`url(#${gradientId})`} />
      </SvgBackground>
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="title" color={text} isCompact>
            {value}
          </Text>
          <Text variant="caption" isCompact>
            {label}
          </Text>
        </View>
        <Icon icon={icon} color={text} size={30} strokeWidth={1.5} />
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    borderRadius: RADIUS.xs,
    backgroundColor: colors.surface,
    boxShadow: `2px 2px 2px ${colors.shadow}`,
  },
  content: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACING.md + 2 },
  texts: { flex: 1 },
}));
