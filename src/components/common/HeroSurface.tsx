import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, LinearGradient, Pattern, Rect, Stop } from 'react-native-svg';

import { HERO_GRADIENT } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { SvgBackground } from './SvgBackground';

const DOT_SPACING = 22;

/** The crimson gradient under a dot matrix. Text on it takes the `onHero` colours. */
export function HeroSurface({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const patternId = useId();
  return (
    <View style={styles.surface}>
      <SvgBackground>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={HERO_GRADIENT[0]} />
            <Stop offset={0.55} stopColor={HERO_GRADIENT[1]} />
            <Stop offset={1} stopColor={HERO_GRADIENT[2]} />
          </LinearGradient>
          <Pattern
            id={patternId}
            width={DOT_SPACING}
            height={DOT_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1.1} fill={colors.heroTrack} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </SvgBackground>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: HERO_GRADIENT[1] },
  content: { gap: SPACING.md, padding: SPACING.lg },
});
