import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '@/theme/metrics';

/** The content padding of a screen's list, for `contentContainerStyle`. */
export const LIST_PADDING = { paddingHorizontal: GUTTER, paddingBottom: SPACING.base } as const;

/** Scrolls a screen's short content. Content that grows with the data belongs in a FlashList. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_PADDING, flexGrow: 1, gap: SPACING.md },
});
