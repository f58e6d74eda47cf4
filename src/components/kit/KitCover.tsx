import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Grade } from '@/domain/kit';
import { useServices } from '@/hooks/useServices';
import { COVER_PALETTES } from '@/theme/coverPalettes';
import { RADIUS } from '@/theme/metrics';

import { RunnerDrawing } from './RunnerDrawing';
import { hashText } from './runnerShapes';

interface KitCoverProps {
  name: string;
  grade: Grade;
  coverUri?: string | null;
  size: number;
}

/** The builder's photo covers the drawing, which therefore shows if the file is missing. */
export const KitCover = memo(function KitCover({
  name,
  grade,
  coverUri,
  size,
}: KitCoverProps): ReactElement {
  const { fileStore } = useServices();
  const seed = `${grade} ${name}`;
  const palette = COVER_PALETTES[hashText(seed) % COVER_PALETTES.length] ?? COVER_PALETTES[0];
  return (
    <View
      aria-hidden
      style={[styles.cover, { width: size, height: size, backgroundColor: palette.background }]}
    >
      <RunnerDrawing seed={seed} palette={palette} size={size} isCropped />
      {coverUri ? (
        <Image source={{ uri: fileStore.getFileUri(coverUri) }} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', borderRadius: RADIUS.md },
});
