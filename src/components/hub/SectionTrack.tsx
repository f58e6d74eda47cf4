import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Section } from '@/domain/kit';
import { isSectionDone } from '@/domain/progress';
import { useProgress } from '@/hooks/useBuild';
import { createThemedStyles } from '@/theme/ThemeContext';

/** Above this count the gaps would be wider than the segments. */
const MAX_SEPARATED_SEGMENT_COUNT = 32;

interface SectionTrackProps {
  buildId: string;
  sections: readonly Section[] | undefined;
  currentSectionId: string | null;
}

/** One segment for each section. The percentage beside it says the same to a screen reader. */
export function SectionTrack({
  buildId,
  sections = [],
  currentSectionId,
}: SectionTrackProps): ReactElement {
  const styles = useStyles();
  const doneFlags = useProgress(buildId, progress =>
    sections.map(section => isSectionDone(progress, section.id)),
  );
  const isSeparated = sections.length <= MAX_SEPARATED_SEGMENT_COUNT;
  return (
    <View aria-hidden style={[styles.track, isSeparated && styles.separated]}>
      {sections.length === 0 && <View style={styles.segment} />}
      {sections.map(({ id }, index) => (
        <View
          key={id}
          style={[
            styles.segment,
            isSeparated && styles.rounded,
            id === currentSectionId && styles.current,
            doneFlags[index] && styles.done,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flex: 1, height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: 3 },
  separated: { gap: 3 },
  segment: { flex: 1, backgroundColor: colors.heroTrack },
  rounded: { borderRadius: 3 },
  current: { backgroundColor: colors.heroCurrent },
  done: { backgroundColor: colors.onHero },
}));
