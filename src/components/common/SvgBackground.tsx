import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';

/**
 * Fills its parent with a drawing. The size is measured, because react-native-svg keeps the shapes
 * of an `Svg` with a percentage size as they were at the first layout.
 */
export function SvgBackground({ children }: { children: ReactNode }): ReactElement {
  const [size, updateSize] = useLayoutSize();
  return (
    <View aria-hidden style={styles.background} onLayout={updateSize}>
      {size && <Svg {...size}>{children}</Svg>}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
