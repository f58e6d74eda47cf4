import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { usePreference } from '@/hooks/usePreferences';
import { type Colors, DARK_COLORS, HERO_GRADIENT, LIGHT_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', leftColors: LIGHT_COLORS, rightColors: DARK_COLORS },
  { value: 'light', label: 'Light', leftColors: LIGHT_COLORS, rightColors: LIGHT_COLORS },
  { value: 'dark', label: 'Dark', leftColors: DARK_COLORS, rightColors: DARK_COLORS },
] as const;

export function ThemePicker(): ReactElement {
  const styles = useStyles();
  const [theme, setTheme] = usePreference('theme');
  return (
    <Row role="radiogroup" aria-label="Theme" style={styles.options}>
      {THEME_OPTIONS.map(({ value, label, leftColors, rightColors }) => {
        const isSelected = value === theme;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => setTheme(value)}
          >
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
              <View style={styles.preview}>
                <HubMiniature colors={leftColors} />
                <View style={styles.rightHalf}>
                  <View style={styles.wholeWidth}>
                    <HubMiniature colors={rightColors} />
                  </View>
                </View>
              </View>
            </View>
            <Row style={styles.caption}>
              {isSelected && <Icon icon={CircleCheck} color={color} size={15} />}
              <Text variant="label" color={color} isCompact>
                {label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

function HubMiniature({ colors }: { colors: Colors }): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 72" preserveAspectRatio="none">
      <Rect width={100} height={72} fill={colors.background} />
      <Rect x={10} y={9} width={80} height={26} rx={5} fill={HERO_GRADIENT[0]} />
      <Rect x={16} y={15} width={30} height={4} rx={2} fill={colors.onHero} />
      <Rect x={16} y={25} width={68} height={4} rx={2} fill={colors.heroTrack} />
      <Rect x={10} y={41} width={80} height={23} rx={5} fill={colors.surface} />
      <Rect x={15} y={46} width={13} height={13} rx={3} fill={colors.tintStrong} />
      <Rect x={33} y={47} width={36} height={4} rx={2} fill={colors.text} />
      <Rect x={33} y={55} width={51} height={3} rx={1.5} fill={colors.track} />
    </Svg>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { alignItems: 'flex-start', padding: SPACING.md },
  option: { flex: 1, gap: SPACING.xs },
  frame: { padding: 2, borderWidth: 2, borderColor: colors.border, borderRadius: RADIUS.md },
  selectedFrame: { borderColor: colors.accent },
  preview: { aspectRatio: 100 / 72, overflow: 'hidden', borderRadius: RADIUS.sm },
  rightHalf: { position: 'absolute', right: 0, width: '50%', height: '100%', overflow: 'hidden' },
  wholeWidth: { position: 'absolute', right: 0, width: '200%', height: '100%' },
  caption: { justifyContent: 'center', columnGap: SPACING.xs },
}));
