import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Sheet } from '@/components/overlay/Sheet';
import type { Crop } from '@/domain/kit';
import { CROP_PRESETS } from '@/domain/manual/crop';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { getCropStyle } from './CropOverlay';

interface CropPresetSheetProps {
  onSelect(crop: Crop): void;
  onDismiss(): void;
}

/** The alternative to dragging, which also works with a screen reader. */
export function CropPresetSheet({ onSelect, onDismiss }: CropPresetSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Sheet title="Choose an area" onDismiss={onDismiss}>
      <View style={styles.grid}>
        {CROP_PRESETS.map(({ label, crop }) => (
          <Touchable
            key={label}
            aria-label={label}
            style={styles.tile}
            onPress={() => {
              onDismiss();
              onSelect(crop);
            }}
          >
            <View style={styles.page}>
              <View style={[styles.area, getCropStyle(crop)]} />
            </View>
            <Text variant="caption" isCentered isCompact>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
  page: {
    width: 38,
    height: 50,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.xs,
    backgroundColor: colors.surface,
  },
  area: { backgroundColor: colors.accent },
}));
