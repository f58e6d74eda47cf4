import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER, SPACING } from '@/theme/metrics';

const SIDE_PANEL_WIDTH = 260;
const MIN_DETAILS_HEIGHT = 142;
const DETAILS_HEIGHT_FRACTION = 0.19;

interface ReaderLayoutProps {
  header: ReactNode;
  modeSelector: ReactNode;
  canvas: ReactNode;
  details: ReactNode;
  footer: ReactNode;
}

/** In landscape the controls move into a side panel, and the page gets the whole height. */
export function ReaderLayout({
  header,
  modeSelector,
  canvas,
  details,
  footer,
}: ReaderLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  if (width > height) {
    return (
      <View style={styles.landscape}>
        <View style={styles.landscapeCanvas}>{canvas}</View>
        <View style={styles.sidePanel}>
          {header}
          <View style={styles.body}>
            {modeSelector}
            {details}
          </View>
          {footer}
        </View>
      </View>
    );
  }

  // A fixed height keeps the canvas still between steps that have different part counts.
  const detailsHeight = Math.max(MIN_DETAILS_HEIGHT, height * DETAILS_HEIGHT_FRACTION);
  return (
    <>
      {header}
      <View style={[styles.body, styles.portraitBody]}>
        {modeSelector}
        {canvas}
        <View style={[styles.details, { height: detailsHeight }]}>{details}</View>
      </View>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  landscape: { flex: 1, flexDirection: 'row' },
  landscapeCanvas: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.sm },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  body: { flex: 1, gap: SPACING.xs, paddingHorizontal: GUTTER },
  portraitBody: { gap: SPACING.md - 2 },
  details: { gap: SPACING.sm },
});
