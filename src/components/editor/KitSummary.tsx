import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { HeroSurface } from '@/components/common/HeroSurface';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { KitCover } from '@/components/kit/KitCover';
import { formatCount, joinDetails } from '@/domain/formatText';
import { getTotalQuantity } from '@/domain/kitDraft/kitDraft';
import { useDraft } from '@/stores/useKitDraftStore';
import { DURATION_MS, SPACING } from '@/theme/metrics';

/** A non-breaking space keeps the count with its noun when the line wraps. */
function formatTotal(count: number, noun: string): string {
  return formatCount(count, noun).replace(' ', '\u00A0');
}

/** The kit as it stands, with the cover that its name and grade give it. */
export function KitSummary(): ReactElement {
  const name = useDraft(draft => draft.name.trim());
  const grade = useDraft(draft => draft.grade);
  const [coverName] = useDebounce(name, DURATION_MS.slow);
  const totals = useDraft(({ runners, sections }) =>
    joinDetails(
      formatTotal(runners.length, 'runner'),
      formatTotal(sections.length, 'section'),
      formatTotal(getTotalQuantity(sections), 'piece'),
    ),
  );
  return (
    <HeroSurface>
      <Row style={styles.row}>
        <KitCover name={coverName} grade={grade} size={56} />
        <View style={styles.texts}>
          <Text variant="title" color="onHero" numberOfLines={1} isCompact>
            {name || 'Your kit'}
          </Text>
          <Text variant="detail" color="onHeroSecondary" isCompact>
            {totals}
          </Text>
        </View>
      </Row>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md, margin: -SPACING.xs },
  texts: { flex: 1, gap: 2 },
});
