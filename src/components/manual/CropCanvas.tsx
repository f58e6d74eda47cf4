import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { fitContainer } from 'react-native-zoom-toolkit';

import type { Crop, ManualPage, ManualStep } from '@/domain/kit';
import { dragCrop, isCropLargeEnough, type Point } from '@/domain/manual/crop';
import { type Size, useLayoutSize } from '@/hooks/useLayoutSize';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { SavedCrop, SelectedCrop } from './CropOverlay';
import { PageCrop } from './PageCrop';
import { PagePill } from './PagePill';

/** Leaves room for the handles of a crop that touches the edge of the page. */
const PAGE_MARGIN = SPACING.md;

interface CropCanvasProps {
  page: ManualPage;
  crop: Crop | null;
  otherSteps: ManualStep[];
  onChange(crop: Crop): void;
}

/** Shows a page on which a rectangle is drawn, moved, and resized by its corners. */
export function CropCanvas(props: CropCanvasProps): ReactElement {
  const styles = useStyles();
  const [size, onLayout] = useLayoutSize();
  return (
    <View testID="crop-canvas" style={styles.canvas} onLayout={onLayout}>
      {size && <DragArea {...props} size={size} />}
    </View>
  );
}

function DragArea({
  page,
  crop,
  otherSteps,
  onChange,
  size,
}: CropCanvasProps & { size: Size }): ReactElement {
  const styles = useStyles();
  const [draggedCrop, setDraggedCrop] = useState<Crop | null>(null);
  const start = useRef<Point>({ x: 0, y: 0 });
  const pageSize = fitContainer(page.width / page.height, {
    width: size.width - 2 * PAGE_MARGIN,
    height: size.height - 2 * PAGE_MARGIN,
  });

  function toPagePoint({ x, y }: Point): Point {
    return {
      x: 0.5 + (x - size.width / 2) / pageSize.width,
      y: 0.5 + (y - size.height / 2) / pageSize.height,
    };
  }

  function getDraggedCrop(touch: Point): Crop {
    const radius = TOUCH_TARGET / 2;
    const cornerTolerance = { x: radius / pageSize.width, y: radius / pageSize.height };
    return dragCrop(crop, { start: start.current, end: toPagePoint(touch), cornerTolerance });
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(SPACING.xs)
    .maxPointers(1)
    .onBegin(event => {
      start.current = toPagePoint(event);
    })
    .onUpdate(event => setDraggedCrop(getDraggedCrop(event)))
    .onEnd((event, isCompleted) => {
      const result = getDraggedCrop(event);
      if (isCompleted && isCropLargeEnough(result)) onChange(result);
    })
    .onFinalize(() => setDraggedCrop(null));

  const visibleCrop = draggedCrop ?? crop;
  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.dragArea}>
        <View style={[styles.page, pageSize]}>
          <PageCrop page={page} maxSize={pageSize} />
          {otherSteps.map(step => (
            <SavedCrop key={step.id} step={step} />
          ))}
          {visibleCrop && <SelectedCrop crop={visibleCrop} />}
        </View>
        {visibleCrop === null && (
          <PagePill label="Drag a rectangle around a step" style={styles.hint} />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  canvas: { flex: 1, borderRadius: RADIUS.md, backgroundColor: colors.track },
  dragArea: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  page: { pointerEvents: 'none' },
  hint: { bottom: SPACING.md - 2, alignSelf: 'center' },
}));
