import { type ReactElement, useReducer } from 'react';
import { View } from 'react-native';

import type { Crop, ManualPage } from '@/domain/kit';
import type { ManualIndex } from '@/domain/manual/manualIndex';
import { getPagination, type ManualPosition } from '@/domain/manual/position';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { PageCrop } from './PageCrop';
import { PagePill } from './PagePill';
import { ZoomPager } from './ZoomPager';

interface ManualCanvasProps {
  manual: ManualIndex;
  position: ManualPosition;
  onSelectIndex(index: number): void;
}

/** Shows the current page or step, with a page counter that a tap hides if it covers a label. */
export function ManualCanvas({ manual, position, onSelectIndex }: ManualCanvasProps): ReactElement {
  const styles = useStyles();
  const [size, onLayout] = useLayoutSize();
  const [isCounterVisible, toggleCounter] = useReducer((isVisible: boolean) => !isVisible, true);
  const { mode, page } = position;
  const { index } = getPagination(manual, position);
  const items: { page: ManualPage; crop?: Crop }[] =
    mode === 'steps' ? manual.steps : manual.pages.map(item => ({ page: item }));

  return (
    <View testID="manual-canvas" style={[styles.canvas, styles[mode]]} onLayout={onLayout}>
      {size && (
        <ZoomPager
          key={mode}
          items={items}
          index={index}
          renderItem={(item, itemIndex) => (
            <View
              testID={itemIndex === index ? 'current-item' : undefined}
              aria-hidden={itemIndex !== index}
            >
              <PageCrop page={item.page} crop={item.crop} maxSize={size} />
            </View>
          )}
          onSwipe={onSelectIndex}
          onTap={toggleCounter}
        />
      )}
      {isCounterVisible && (
        <PagePill label={`Page ${page.pageNo} of ${manual.pages.length}`} style={styles.counter} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  canvas: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.md },
  steps: { backgroundColor: colors.paper },
  pages: { backgroundColor: colors.track },
  counter: { right: SPACING.md - 2, bottom: SPACING.md - 2 },
}));
