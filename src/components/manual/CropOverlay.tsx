import type { ReactElement } from 'react';
import { type DimensionValue, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/common/Text';
import type { Crop, ManualStep } from '@/domain/kit';
import { getCorners } from '@/domain/manual/crop';
import { MANUAL_COLORS } from '@/theme/manualColors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const HANDLE_SIZE = 20;

function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** Positions a view over `crop`, inside a parent that has the page's size. */
export function getCropStyle({ x, y, w, h }: Crop): ViewStyle {
  return {
    position: 'absolute',
    left: toPercent(x),
    top: toPercent(y),
    width: toPercent(w),
    height: toPercent(h),
  };
}

/** Marks a step that is already on the page. */
export function SavedCrop({ step }: { step: ManualStep }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.saved, getCropStyle(step.crop)]}>
      <Text variant="badge" color="onHero" isCompact style={styles.savedNumber}>
        {step.stepNo}
      </Text>
    </View>
  );
}

/** Outlines `crop` with a handle on each corner, and dims the rest of the page. */
export function SelectedCrop({ crop }: { crop: Crop }): ReactElement {
  const styles = useStyles();
  const { x, y, w, h } = crop;
  const outsideAreas: Crop[] = [
    { x: 0, y: 0, w: 1, h: y },
    { x: 0, y: y + h, w: 1, h: 1 - y - h },
    { x: 0, y, w: x, h },
    { x: x + w, y, w: 1 - x - w, h },
  ];
  return (
    <>
      {outsideAreas.map((area, index) => (
        <View key={index} style={[styles.scrim, getCropStyle(area)]} />
      ))}
      <View testID="selected-crop" style={[styles.selected, getCropStyle(crop)]} />
      {getCorners(crop).map((corner, index) => (
        <View
          key={index}
          style={[styles.handle, { left: toPercent(corner.x), top: toPercent(corner.y) }]}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  saved: {
    alignItems: 'flex-end',
    borderWidth: 1.5,
    borderColor: MANUAL_COLORS.savedCropBorder,
    backgroundColor: MANUAL_COLORS.savedCropFill,
  },
  savedNumber: { paddingHorizontal: SPACING.xs, backgroundColor: MANUAL_COLORS.savedCropBorder },
  scrim: { backgroundColor: MANUAL_COLORS.cropScrim },
  selected: { borderWidth: 2, borderColor: MANUAL_COLORS.cropBorder },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    borderWidth: 3,
    borderColor: MANUAL_COLORS.cropBorder,
    borderRadius: RADIUS.full,
    backgroundColor: colors.paper,
  },
}));
