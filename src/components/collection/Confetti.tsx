import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { CONFETTI_COLORS } from '@/theme/confettiColors';
import { DURATION_MS, RADIUS } from '@/theme/metrics';

const INITIAL_SCALE = 0.4;

/** Each piece's left and top in percent, and its rotation in degrees. */
const PIECES: [number, number, number][] = [
  [1, 10, 25],
  [9, -2, -40],
  [7, 30, 70],
  [-1, 48, -20],
  [8, 64, 35],
  [3, 82, -60],
  [88, 2, 50],
  [96, 20, -30],
  [90, 38, -65],
  [97, 56, 20],
  [90, 72, 60],
  [95, 90, -35],
];

/** Bursts once from the centre of its parent, after the screen has slid in. */
export function Confetti(): ReactElement {
  const scale = useSharedValue(INITIAL_SCALE);
  const burstStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () => scale.set(withDelay(DURATION_MS.normal, withTiming(1, { duration: DURATION_MS.slow }))),
    [scale],
  );
  return (
    <Animated.View style={[StyleSheet.absoluteFill, burstStyle]}>
      {PIECES.map(([left, top, rotation], index) => (
        <View
          key={index}
          style={[
            styles.piece,
            {
              left: `${left}%`,
              top: `${top}%`,
              backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
              transform: [{ rotate: `${rotation}deg` }],
            },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: 14, height: 6, borderRadius: RADIUS.xs / 2 },
});
